import Buttons from './Buttons';
import Choice from './Choice';
import Section from './Section';
import Slider from './Slider';
import Toggle from './Toggle';

const DEVICE_DESCRIPTIONS = {
  apple: 'Apple frames',
  fastPair: 'Fast Pair frames',
  headphones: 'System level',
  unpaired: 'Starts unpaired',
  unknownModel: 'Unknown model',
};
const LEVEL_LABELS = {left: 'Left', right: 'Right', case: 'Case', single: 'Battery'};
const SIDE_LABELS = {left: 'Left bud', right: 'Right bud'};
const POSITION_LABELS = {ear: 'In ear', hand: 'In hand', case: 'In case'};

const DeviceSection = ({devices, deviceKey, onSelect}) => {
  const device = devices[deviceKey];
  const state = device.getState();
  const hasCase = state.case !== null;

  return (
    <Section title="Earbuds" icon="earbuds" status={hasCase && (state.lidOpen ? 'Case open' : 'Case closed')}>
      <div className="device-list">
        {Object.entries(devices).map(([key, {identity, getState}]) => (
          <button
            key={key}
            aria-pressed={key === deviceKey}
            data-connected={getState().isConnected}
            onClick={() => onSelect(key)}
          >
            {identity.name} <small>{DEVICE_DESCRIPTIONS[key]}</small>
          </button>
        ))}
      </div>
      {hasCase && (
        <Buttons actions={{'Open case': device.openCase, 'Close case': device.closeCase, 'Wear both': device.wear}} />
      )}
      {Object.keys(LEVEL_LABELS)
        .filter(key => state[key] !== null)
        .map(key => (
          <Slider
            key={key}
            label={LEVEL_LABELS[key]}
            unit="%"
            value={state[key]}
            onChange={level => device.setState({[key]: level})}
          />
        ))}
      {hasCase &&
        Object.entries(SIDE_LABELS).map(([side, label]) => (
          <Choice
            key={side}
            label={label}
            options={POSITION_LABELS}
            value={state[`${side}Position`]}
            onChange={position => device.setPosition(side, position)}
          />
        ))}
      <div className="toggles">
        {state.isBonded ? (
          <Toggle
            label="Connected"
            isOn={state.isConnected}
            onChange={isOn => (isOn ? device.connect() : device.disconnect())}
          />
        ) : (
          <span className="hint">Pair it in Add device.</span>
        )}
        {hasCase && (
          <Toggle
            label="Case on charger"
            isOn={state.caseCharging}
            onChange={caseCharging => device.setState({caseCharging})}
          />
        )}
        <Toggle
          label="System level"
          isOn={state.isSystemLevelReported}
          onChange={isSystemLevelReported => device.setState({isSystemLevelReported})}
        />
      </div>
    </Section>
  );
};

export default DeviceSection;
