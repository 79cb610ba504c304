import {useDispatch, useSelector} from 'react-redux';
import {selectDevice} from '../../redux/selectors/devices';
import {identifyDevice} from '../../redux/thunks/devices';
import Screen from '../components/Screen';
import IdentifyStep from './identify/IdentifyStep';
import {useIdentification} from './identify/useIdentification';

const IdentifyScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const dispatch = useDispatch();
  const device = useSelector(state => selectDevice(state, deviceId));
  // Any protocol: the stored one may have come from confirming someone else's pair.
  useIdentification({deviceId, protocol: null});

  const confirmCandidate = candidate => {
    dispatch(identifyDevice(deviceId, candidate));
    navigation.popTo('DeviceDetail', {deviceId});
  };

  return (
    <Screen title="Identify" subtitle={device.displayName} onBack={navigation.goBack}>
      <IdentifyStep skipLabel="Cancel" onSkip={navigation.goBack} onConfirm={confirmCandidate} />
    </Screen>
  );
};

export default IdentifyScreen;
