import {useDispatch, useSelector} from 'react-redux';
import {selectGrants, selectIsBluetoothEnabled} from '../../redux/selectors/phone';
import {enableBluetooth, openPermissionSettings} from '../../redux/thunks/phone';
import {usePermissionRequest} from './usePermissionRequest';

/** Returns the props of a Banner or EmptyState that says why Bluetooth cannot be used, or null if it can. */
export function useBluetoothNotice() {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const isGranted = useSelector(state => selectGrants(state).bluetooth);
  const isEnabled = useSelector(selectIsBluetoothEnabled);

  if (!isGranted) {
    return {
      icon: 'shield-lock-outline',
      title: 'Nearby devices permission needed',
      message: "Without it Earmark can't add earbuds, read their battery or find them.",
      actionLabel: 'Allow',
      onAction: () => requestPermission('bluetooth', {isExplained: true}),
      secondaryLabel: 'Open settings',
      onSecondaryAction: () => dispatch(openPermissionSettings('bluetooth')),
    };
  }
  if (!isEnabled) {
    return {
      icon: 'bluetooth-off',
      title: 'Bluetooth is off',
      message: 'Turn it on to read and find your earbuds.',
      actionLabel: 'Turn on',
      onAction: () => dispatch(enableBluetooth()),
    };
  }
  return null;
}
