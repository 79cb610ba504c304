import {useDispatch, useSelector} from 'react-redux';
import {selectLastSeenStatus} from '../../../redux/selectors/lastSeen';
import {selectGrants} from '../../../redux/selectors/phone';
import {setMonitoringEnabled} from '../../../redux/thunks/settings';
import {useLastSeenToggle} from '../../hooks/useLastSeenToggle';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

/** Returns Banner or EmptyState props that say why no location will be saved and offer the fix, or null if one will. */
export function useInactiveNotice(deviceId) {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const setLastSeenEnabled = useLastSeenToggle(deviceId);
  const status = useSelector(state => selectLastSeenStatus(state, deviceId));
  const grants = useSelector(selectGrants);

  const resumeAction = grants.bluetooth
    ? {actionLabel: 'Resume monitoring', onAction: () => dispatch(setMonitoringEnabled(true))}
    : {actionLabel: 'Allow nearby devices', onAction: () => requestPermission('bluetooth')};

  return {
    active: null,
    off: {
      icon: 'map-marker-outline',
      tone: 'primary',
      title: 'Last seen is off',
      message: 'Earmark can save where your phone was when this device disconnects. The location stays on your phone.',
      actionLabel: 'Enable',
      onAction: () => setLastSeenEnabled(true),
    },
    denied: {
      icon: 'map-marker-off-outline',
      tone: 'warning',
      title: 'Location is not allowed',
      message: 'Earmark needs the location permission to save where this device disconnects.',
      actionLabel: 'Allow location',
      onAction: () => requestPermission('location', {isExplained: true}),
    },
    paused: {
      icon: 'pause-circle-outline',
      tone: 'warning',
      title: 'Last seen is paused',
      message: 'Earmark is not monitoring, so it will miss the next disconnection.',
      ...resumeAction,
    },
  }[status];
}
