import {reportConnectionEvent, setConnection} from '../redux/actions';
import {selectDevice} from '../redux/selectors/devices';
import {selectLastSeen, selectLastSeenStatus} from '../redux/selectors/lastSeen';
import {finishFix, recordMissedFix, startFix} from '../redux/slices/lastSeen';
import {getBudStates} from '../rules/leftBehind';
import {SECOND_MS, toIsoString} from '../rules/time';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;

/** Saves one location fix at a disconnect. Nothing else in the app reads the location. */
export function startLastSeenMonitor({services, dispatch, getState, onAction, trackTask}, batteries) {
  const isEnabled = deviceId => selectDevice(getState(), deviceId)?.lastSeenEnabled;

  // A record that was kept while the feature is off is outdated by a disconnect too.
  function markMissedFix(deviceId, at) {
    if (isEnabled(deviceId) || selectLastSeen(getState(), deviceId) !== null) {
      dispatch(recordMissedFix({deviceId, at}));
    }
  }

  async function saveFix(deviceId, time) {
    const at = toIsoString(time);
    const budStates = getBudStates(batteries.getBattery(deviceId), time);
    dispatch(startFix({deviceId, at}));
    const fix = await services.location.getFix(FIX_TIMEOUT_MS).catch(() => null);
    const record = fix !== null && isEnabled(deviceId) ? {deviceId, ...fix, at, budStates} : null;
    dispatch(finishFix({deviceId, at, record}));
  }

  onAction(setConnection, ({deviceId, isConnected}) => {
    if (!isConnected) {
      markMissedFix(deviceId, null);
    }
  });

  onAction(reportConnectionEvent, ({deviceId, isConnected, time}) => {
    if (isConnected) {
      return;
    }
    markMissedFix(deviceId, toIsoString(time));
    if (selectLastSeenStatus(getState(), deviceId) === 'active') {
      trackTask(saveFix(deviceId, time));
    }
  });
}
