import {deleteDevice, receiveLevels} from '../redux/actions';
import {selectBattery} from '../redux/selectors/battery';
import {selectConnectedDevices, selectDevice} from '../redux/selectors/devices';
import {selectCanNotify} from '../redux/selectors/monitoring';
import {selectAlertSettings} from '../redux/selectors/settings';
import {armAlert, disarmAlert} from '../redux/slices/alertStates';
import {updateAlertSettings} from '../redux/slices/settings';
import {INITIAL_ALERT_STATE, evaluateAlerts} from '../rules/alerts';
import {getAlertText} from '../text/notificationText';
import {cancelNotifications, showNotification} from './notifications';

/** Sends the low battery, full case and low case alerts. */
export function startAlertMonitor({services, dispatch, getState, onAction}) {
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
      alerts.forEach(alert => sendAlert(alert, selectDevice(state, deviceId), battery, time));
    }
  }

  onAction(receiveLevels, ({deviceId}) => checkAlerts(deviceId));
  onAction(updateAlertSettings, () => selectConnectedDevices(getState()).forEach(device => checkAlerts(device.id)));
  onAction(deleteDevice, deviceId => dispatch(cancelNotifications(deviceId)));
}
