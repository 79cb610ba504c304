import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

/** The whole row is the switch, and `title` is its accessible name. */
const SwitchRow = ({value, onValueChange, ...rowProps}) => (
  <ListRow
    role="switch"
    aria-label={rowProps.title}
    aria-checked={value}
    accessibilityHint={rowProps.description}
    onPress={() => onValueChange(!value)}
    trailing={<SwitchIndicator isOn={value} isDisabled={rowProps.disabled} />}
    {...rowProps}
  />
);

export default SwitchRow;
