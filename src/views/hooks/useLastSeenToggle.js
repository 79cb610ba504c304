import {useDispatch} from 'react-redux';
import {saveDeviceOptions} from '../../redux/thunks/devices';
import {usePermissionRequest} from './usePermissionRequest';

/** Returns `setLastSeenEnabled(isEnabled)`. Enabling needs the location permission and then offers background location. */
export function useLastSeenToggle(deviceId) {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();

  return async isEnabled => {
    if (isEnabled && !(await requestPermission('location'))) {
      return;
    }
    dispatch(saveDeviceOptions(deviceId, {lastSeenEnabled: isEnabled}));
    if (isEnabled) {
      await requestPermission('backgroundLocation', {isOptional: true});
    }
  };
}
