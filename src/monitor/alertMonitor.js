import {deleteDevice, receiveLevels, setConnection} from '../redux/actions';
import {selectBattery} from '../redux/selectors/battery';
import {selectConnectedDevices, selectDevice} from '../redux/selectors/devices';
import {selectCanNotify} from '../redux/selectors/monitoring';
import {selectAlertSettings} from '../redux/selectors/settings';
import {armAlert, disarmAlert} from '../redux/slices/alertStates';
import {updateAlertSettings} from '../redux/slices/settings';
import {INITIAL_ALERT_STATE, evaluateAlerts} from '../rules/alerts';
import {hasLevelSince} from '../rules/battery';
import {CONNECT_BURST_MS} from '../rules/scanMode';
import {getAlertText} from '../text/notificationText';
import {cancelNotifications, showNotification} from './notifications';

/** Sends the low battery, full case and low case alerts. */
export function startAlertMonitor({services, dispatch, getState, createTimer, onAction}) {
  const connectTimer = createTimer(checkConnectedDevices);

  // At a connect the system level can precede the first frame, and only the frame says which bud is low.
  const isAwaitingFrame = (alert, device) =>
    connectTimer.isRunning() && device.capabilities.splitBattery && alert.componentKeys.includes('single');

  async function sendAlert(alert, device, battery, time) {
    const target = {deviceId: device.id, kind: alert.kind};
    dispatch(disarmAlert({...target, time}));
    const isShown = await dispatch(showNotification({...target, ...getAlertText(alert, device.displayName, battery)}));
    if (!isShown && selectDevice(getState(), device.id)) {
      dispatch(armAlert(target));
    }
  }

  function checkAlerts(deviceId) {
    const state = getState();
    const time = services.clock.getTime();
    const battery = selectBattery(state, deviceId);
    const alertState = state.alertStates[deviceId] ?? INITIAL_ALERT_STATE;
    const {alerts, rearmedKinds} = evaluateAlerts(alertState, battery, selectAlertSettings(state), time);
    rearmedKinds.forEach(kind => {
      dispatch(armAlert({deviceId, kind}));
      dispatch(cancelNotifications(deviceId, [kind]));
    });
    if (selectCanNotify(state)) {
      const device = selectDevice(state, deviceId);
      alerts.filter(alert => !isAwaitingFrame(alert, device)).forEach(alert => sendAlert(alert, device, battery, time));
    }
  }

  function checkConnectedDevices() {
    const state = getState();
    // A level from before the connect may have been charged since.
    selectConnectedDevices(state)
      .filter(({id}) => hasLevelSince(selectBattery(state, id), state.monitoring.connectTimes[id]))
      .forEach(({id}) => checkAlerts(id));
  }

  onAction(receiveLevels, ({deviceId}) => checkAlerts(deviceId));
  onAction(setConnection, ({isConnected}) => isConnected && connectTimer.start(CONNECT_BURST_MS));
  onAction(updateAlertSettings, checkConnectedDevices);
  onAction(deleteDevice, deviceId => dispatch(cancelNotifications(deviceId)));
}
