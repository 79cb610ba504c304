import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {enableBluetooth, openBluetoothSettings} from '../../../redux/thunks/phone';
import {setMonitoringEnabled} from '../../../redux/thunks/settings';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

/** Returns the Button props for each `action` of CONCLUSIONS. */
export function useFixActions(deviceId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestPermission = usePermissionRequest();
  const openIdentification = () => navigation.navigate('Identify', {deviceId});

  return {
    allowBluetooth: {label: 'Allow nearby devices', onPress: () => requestPermission('bluetooth')},
    enableBluetooth: {label: 'Turn on Bluetooth', onPress: () => dispatch(enableBluetooth())},
    openBluetoothSettings: {label: 'Bluetooth settings', onPress: () => dispatch(openBluetoothSettings())},
    resumeMonitoring: {label: 'Resume monitoring', onPress: () => dispatch(setMonitoringEnabled(true))},
    unrestrictBattery: {label: 'Change setting', onPress: () => requestPermission('unrestrictedBattery')},
    identify: {label: 'Identify my device', onPress: openIdentification},
    findSplitLevels: {label: 'Look for left and right levels', onPress: openIdentification},
  };
}
