import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import SignalBars from './SignalBars';

function getStatusText({savedDeviceId, isConnected, isBonded}) {
  if (savedDeviceId) {
    return 'Already saved';
  }
  if (isConnected) {
    return 'Connected';
  }
  return isBonded ? 'Paired' : 'Tap to pair';
}

const ResultRow = ({result, onPress}) => (
  <ListRow
    icon={result.formFactor === 'earbuds' ? 'earbuds' : 'headphones'}
    tone={result.savedDeviceId ? 'neutral' : 'primary'}
    title={result.name || 'Unnamed audio device'}
    description={getStatusText(result)}
    trailing={
      result.rssi === null ? <Icon name="chevron-right" tone="secondaryText" /> : <SignalBars rssi={result.rssi} />
    }
    onPress={onPress}
  />
);

export default ResultRow;
