import {useSelector} from 'react-redux';
import {selectDeviceIds} from '../../redux/selectors/devices';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

/** Renders `children` only while the route's device exists. A link or a screen lower in the stack can outlive it. */
const DeviceGuard = ({route, navigation, children}) => {
  const isDeviceSaved = useSelector(state => selectDeviceIds(state).includes(route.params.deviceId));
  if (isDeviceSaved) {
    return children;
  }
  return (
    <Screen title="Earmark" onBack={navigation.goBack}>
      <EmptyState
        icon="link-variant-off"
        title="Device removed"
        message="This device is no longer saved in Earmark."
        actionLabel="Go to Devices"
        onAction={() => navigation.popTo('Tabs', {screen: 'Devices'})}
      />
    </Screen>
  );
};

export default DeviceGuard;
