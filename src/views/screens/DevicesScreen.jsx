import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {selectConnectedDevices, selectDeviceIds} from '../../redux/selectors/devices';
import {selectGrants} from '../../redux/selectors/phone';
import {selectStorageStatus} from '../../redux/selectors/storage';
import Button from '../components/Button';
import DeviceArtwork from '../components/DeviceArtwork';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import StatusBanners from '../components/StatusBanners';
import {useIsShort} from '../hooks/useIsShort';
import {usePalette} from '../hooks/usePalette';
import DeviceCard from './devices/DeviceCard';
import StorageBanners from './devices/StorageBanners';

const DevicesScreen = ({navigation}) => {
  const palette = usePalette();
  const deviceIds = useSelector(selectDeviceIds, shallowEqual);
  const connectedCount = useSelector(state => selectConnectedDevices(state).length);
  const canAddDevice = useSelector(state => selectGrants(state).bluetooth);
  const hasReadFailure = useSelector(state => selectStorageStatus(state).hasReadFailure);
  const isEmpty = deviceIds.length === 0 && !hasReadFailure;
  // In a short window it would cover the button of the empty state.
  const isAddButtonHidden = useIsShort() && isEmpty;
  const openAddDevice = () => navigation.navigate('AddDevice');

  const addButton = (
    <Button
      icon="plus"
      label="Add"
      onPress={openAddDevice}
      style={[styles.addButton, {boxShadow: `0 4px 12px ${palette.floatingShadow}`}]}
    />
  );

  return (
    <Screen
      title="Devices"
      subtitle={deviceIds.length > 0 ? `${connectedCount} of ${deviceIds.length} connected` : null}
      floatingAction={canAddDevice && !isAddButtonHidden && addButton}
    >
      <StatusBanners />
      <StorageBanners />
      {deviceIds.map(deviceId => (
        <DeviceCard key={deviceId} deviceId={deviceId} />
      ))}
      {isEmpty && (
        <EmptyState
          illustration={<DeviceArtwork size={84} />}
          title="No earbuds yet"
          message="Add your earbuds or headphones to see their battery here."
        >
          <Button label="Add device" disabled={!canAddDevice} onPress={openAddDevice} />
        </EmptyState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  addButton: {minHeight: 56, borderRadius: 18},
});

export default DevicesScreen;
