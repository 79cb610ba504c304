import {reportConnectionEvent} from '../redux/actions';
import {selectDevice} from '../redux/selectors/devices';
import {selectLastSeen, selectLastSeenStatus} from '../redux/selectors/lastSeen';
import {selectCanNotify} from '../redux/selectors/monitoring';
import {selectIsBluetoothEnabled} from '../redux/selectors/phone';
import {LEFT_BEHIND_DELAY_MS, findLeftBehindBuds} from '../rules/leftBehind';
import {getAlertText} from '../text/notificationText';
import {cancelNotifications, showNotification} from './notifications';

const usesLeftBehindAlert = device => device?.leftBehindEnabled && device.capabilities.inCaseDetect;

/** Warns when the link drops while a bud is out of the case and the pair is then no longer heard. */
export function startLeftBehindMonitor({services, dispatch, getState, waitForDelay, onAction, trackTask}, batteries) {
  // By device id: its latest connection event. A later one supersedes the disconnect that is being waited on.
  const latestEvents = new Map();

  async function checkAfterDelay(event) {
    const {deviceId, time: disconnectedAt} = event;
    const delayMs = Math.max(0, disconnectedAt + LEFT_BEHIND_DELAY_MS - services.clock.getTime());
    await waitForDelay(delayMs);

    const state = getState();
    const device = selectDevice(state, deviceId);
    if (!usesLeftBehindAlert(device) || !selectCanNotify(state)) {
      return;
    }
    const componentKeys = findLeftBehindBuds({
      battery: batteries.getBattery(deviceId),
      disconnectedAt,
      hasReconnected: device.connected || latestEvents.get(deviceId) !== event,
      isBluetoothEnabled: selectIsBluetoothEnabled(state),
    });
    if (componentKeys.length > 0) {
      const hasRecord = selectLastSeenStatus(state, deviceId) === 'active' && selectLastSeen(state, deviceId) !== null;
      const text = getAlertText({kind: 'leftBehind', componentKeys}, device.displayName);
      await dispatch(
        showNotification({kind: 'leftBehind', deviceId, screen: hasRecord ? 'last-seen' : 'find', ...text}),
      );
    }
  }

  onAction(reportConnectionEvent, event => {
    latestEvents.set(event.deviceId, event);
    if (!usesLeftBehindAlert(selectDevice(getState(), event.deviceId))) {
      return;
    }
    if (event.isConnected) {
      dispatch(cancelNotifications(event.deviceId, ['leftBehind']));
    } else {
      trackTask(checkAfterDelay(event));
    }
  });
}
