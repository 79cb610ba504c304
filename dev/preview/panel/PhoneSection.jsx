import {POSITIONS} from '../../simulator/positions';
import Section from './Section';
import Toggle from './Toggle';

const NO_FIX_LABEL = 'No fix';

const PhoneSection = ({simulator: {phone, app}}) => {
  const {bluetooth, screen, media, clock, location} = phone;
  const positionName = Object.keys(POSITIONS).find(name => POSITIONS[name].lat === location.getFix()?.lat);

  return (
    <Section title="Phone" icon="cellphone">
      <div className="toggles">
        <Toggle label="Bluetooth" isOn={bluetooth.isEnabled()} onChange={bluetooth.setEnabled} />
        <Toggle label="Screen on" isOn={screen.isOn()} onChange={screen.setOn} />
        <Toggle label="Music playing" isOn={media.isPlaying()} onChange={media.setPlaying} />
        <Toggle
          label="24-hour clock"
          isOn={clock.is24HourFormat()}
          onChange={isOn => app.runInExternalActivity(() => clock.set24HourFormat(isOn))}
        />
      </div>
      <label className="field">
        Position
        <select
          value={positionName ?? NO_FIX_LABEL}
          onChange={event => location.setFix(POSITIONS[event.target.value] ?? null)}
        >
          {[...Object.keys(POSITIONS), NO_FIX_LABEL].map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </Section>
  );
};

export default PhoneSection;
