import {useSelector} from 'react-redux';
import {selectDevice} from '../../redux/selectors/devices';
import {selectStorageStatus} from '../../redux/selectors/storage';
import {HISTORY_DAY_COUNT} from '../../rules/time';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import Spinner from '../components/Spinner';
import HistoryContent from './history/HistoryContent';

const HistoryScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const device = useSelector(state => selectDevice(state, deviceId));
  const isHistoryLoaded = useSelector(state => selectStorageStatus(state).isHistoryLoaded);

  return (
    <Screen
      title="History"
      subtitle={`${device.displayName} · last ${HISTORY_DAY_COUNT} days`}
      onBack={navigation.goBack}
    >
      {isHistoryLoaded ? (
        <HistoryContent device={device} onTroubleshoot={() => navigation.navigate('Troubleshoot', {deviceId})} />
      ) : (
        <EmptyState illustration={<Spinner />} title="Loading history" message="This takes only a moment." />
      )}
    </Screen>
  );
};

export default HistoryScreen;
