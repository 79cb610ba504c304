import {useSelector} from 'react-redux';
import {selectIsReadingOverdue} from '../../redux/selectors/battery';
import {selectDevice} from '../../redux/selectors/devices';
import Banner from '../components/Banner';
import Screen from '../components/Screen';
import {useBluetoothNotice} from '../hooks/useBluetoothNotice';
import ActionGrid from './deviceDetail/ActionGrid';
import DeviceHero from './deviceDetail/DeviceHero';
import EstimateCard from './deviceDetail/EstimateCard';
import LevelsCard from './deviceDetail/LevelsCard';
import {getModelLabels} from './devices/getModelLabels';

const DeviceDetailScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const device = useSelector(state => selectDevice(state, deviceId));
  const isReadingOverdue = useSelector(state => selectIsReadingOverdue(state, deviceId));
  const bluetoothNotice = useBluetoothNotice();
  const [modelLabel] = getModelLabels(device);

  return (
    <Screen
      title={device.displayName}
      subtitle={`${modelLabel} · ${device.connected ? 'Connected' : 'Disconnected'}`}
      onBack={navigation.goBack}
      hero={<DeviceHero formFactor={device.formFactor} hasCase={device.capabilities.caseFull} />}
    >
      {bluetoothNotice && <Banner {...bluetoothNotice} />}
      <LevelsCard device={device} isWaitingExplained={isReadingOverdue || bluetoothNotice !== null} />
      {isReadingOverdue && !bluetoothNotice && (
        <Banner
          icon="wrench-outline"
          title="No reading since it connected"
          message="Earmark can check why, step by step."
          actionLabel="Troubleshoot"
          onAction={() => navigation.navigate('Troubleshoot', {deviceId})}
        />
      )}
      <EstimateCard deviceId={deviceId} />
      <ActionGrid device={device} />
    </Screen>
  );
};

export default DeviceDetailScreen;
