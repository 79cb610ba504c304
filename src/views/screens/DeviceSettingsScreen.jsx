import {useDispatch, useSelector} from 'react-redux';
import {selectDevice} from '../../redux/selectors/devices';
import {removeDevice, resetIdentification} from '../../redux/thunks/devices';
import {isIdentified} from '../../rules/device';
import LinkRow from '../components/LinkRow';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import {useConfirmation} from '../hooks/useConfirmation';
import FeatureSwitches from './deviceSettings/FeatureSwitches';
import RenameCard from './deviceSettings/RenameCard';

const DeviceSettingsScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const device = useSelector(state => selectDevice(state, deviceId));
  const openIdentify = () => navigation.navigate('Identify', {deviceId});

  const rejectLevels = () => {
    dispatch(resetIdentification(deviceId));
    openIdentify();
  };

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: `Remove ${device.displayName}?`,
      message: 'Its history and last seen location are deleted from Earmark. It stays paired with your phone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeDevice(deviceId));
      navigation.popTo('Tabs', {screen: 'Devices'});
    }
  };

  return (
    <Screen title="Device Settings" subtitle={device.displayName} onBack={navigation.goBack}>
      <RenameCard device={device} />
      <SectionTitle>Features</SectionTitle>
      <FeatureSwitches device={device} />
      <SectionTitle>Battery levels</SectionTitle>
      <RowGroup>
        {isIdentified(device) ? (
          <LinkRow
            icon="swap-horizontal"
            title="These aren't my levels"
            description="Forget this signal and identify your pair again."
            onPress={rejectLevels}
          />
        ) : (
          <LinkRow
            icon="magnify"
            title="Look for left and right levels"
            description="Some models broadcast a level for each earbud."
            onPress={openIdentify}
          />
        )}
        <LinkRow
          icon="wrench-outline"
          title="Troubleshoot"
          description="Find out why a level is missing."
          onPress={() => navigation.navigate('Troubleshoot', {deviceId})}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="delete-outline" tone="error" title="Remove device" onPress={confirmRemoval} />
      </RowGroup>
    </Screen>
  );
};

export default DeviceSettingsScreen;
