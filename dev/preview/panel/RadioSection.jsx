import Buttons from './Buttons';
import Section from './Section';
import Slider from './Slider';
import Toggle from './Toggle';

const RadioSection = ({simulator: {devices, surroundings}, deviceKey}) => {
  const device = devices[deviceKey];
  const state = device.getState();

  return (
    <Section title="Radio" icon="access-point" status={device.getAddress()}>
      <Slider
        label="Signal"
        unit=" dBm"
        min={-100}
        max={-30}
        value={state.rssi}
        onChange={rssi => device.setState({rssi})}
      />
      <div className="toggles">
        <Toggle label="Silent" isOn={state.isSilent} onChange={isSilent => device.setState({isSilent})} />
        <Toggle label="Crowd" isOn={surroundings.hasCrowd()} onChange={surroundings.setCrowd} />
        <Toggle
          label="Similar pairs"
          isOn={surroundings.hasSimilarPairs()}
          onChange={isOn => surroundings.setSimilarPairs(isOn ? deviceKey : null)}
        />
      </div>
      <Buttons
        actions={{
          'Walk away': device.walkAway,
          'Come back': device.comeBack,
          'Switch to laptop': device.switchToLaptop,
          'New address': device.rotateAddresses,
        }}
      />
    </Section>
  );
};

export default RadioSection;
