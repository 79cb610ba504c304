import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDiscovery, selectDiscoveryResults} from '../../../redux/selectors/search';
import {startDiscovery, stopDiscovery} from '../../../redux/slices/discovery';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {useBluetoothNotice} from '../../hooks/useBluetoothNotice';
import ResultRow from './ResultRow';
import ScanStatusCard from './ScanStatusCard';

const PAIRING_MODE_HINT = 'Open the case and hold its button until the light flashes.';

const EMPTY_STATES = {
  finished: {icon: 'magnify', title: 'Nothing found', message: PAIRING_MODE_HINT},
  failed: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: "The scan couldn't start",
    message: 'Turn Bluetooth off and on, then scan again.',
  },
};

const ScanStep = ({onPick}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const bluetoothNotice = useBluetoothNotice();
  const status = useSelector(state => selectDiscovery(state).status);
  const results = useSelector(selectDiscoveryResults);
  const startScan = () => dispatch(startDiscovery());

  useFocusEffect(
    useCallback(() => {
      dispatch(startDiscovery());
      return () => dispatch(stopDiscovery());
    }, [dispatch]),
  );

  const openResult = result =>
    result.savedDeviceId ? navigation.replace('DeviceDetail', {deviceId: result.savedDeviceId}) : onPick(result);

  if (bluetoothNotice) {
    return <EmptyState {...bluetoothNotice} />;
  }
  if (results.length === 0 && EMPTY_STATES[status]) {
    return <EmptyState {...EMPTY_STATES[status]} actionLabel="Rescan" onAction={startScan} />;
  }
  return (
    <>
      <ScanStatusCard onRescan={startScan} />
      {results.length > 0 && (
        <RowGroup>
          {results.map(result => (
            <ResultRow key={result.macAddress} result={result} onPress={() => openResult(result)} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow icon="help-circle-outline" tone="neutral" title="Not in the list?" description={PAIRING_MODE_HINT} />
      </RowGroup>
    </>
  );
};

export default ScanStep;
