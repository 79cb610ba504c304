import {isAdvertisingDevice} from '../../rules/device';
import {selectConnectedDevices, selectDevices} from './devices';
import {selectCanUseBluetooth, selectGrants} from './phone';
import {selectAppSettings} from './settings';

/** 'running'; 'stopped' by the user; 'refused' by Android; or 'unavailable' without a device or the permission. */
export function selectMonitoringStatus(state) {
  if (selectDevices(state).length === 0 || !selectGrants(state).bluetooth) {
    return 'unavailable';
  }
  if (!selectAppSettings(state).isMonitoringEnabled) {
    return 'stopped';
  }
  return state.monitoring.isServiceRefused ? 'refused' : 'running';
}

/** The popup, alerts and last seen work only while this is true. */
export const selectIsMonitoring = state => selectMonitoringStatus(state) === 'running';

export const selectCanNotify = state => selectIsMonitoring(state) && selectGrants(state).notifications;

export const usesAutoPause = device => device?.connected && device.autoPause && device.capabilities.earDetect;

function selectIsSearching({finder, discovery, identification, diagnosis, phone}) {
  const isSetupOpen = discovery.status === 'scanning' || identification.isRunning || diagnosis.deviceId !== null;
  return finder.status === 'running' || (isSetupOpen && phone.isAppVisible);
}

/** The conditions of getScanMode that do not depend on time. */
export const selectScanConditions = state => ({
  canUseBluetooth: selectCanUseBluetooth(state),
  isSearching: selectIsSearching(state),
  hasAdvertisingDevice: selectDevices(state).some(isAdvertisingDevice),
  hasConnectedAdvertisingDevice: selectConnectedDevices(state).some(isAdvertisingDevice),
  needsEarDetection:
    (state.phone.isPlaying || state.monitoring.isPlayPending) && selectConnectedDevices(state).some(usesAutoPause),
  isMonitoringPaused: !selectIsMonitoring(state),
  isAppVisible: state.phone.isAppVisible,
  isScreenOn: state.phone.isScreenOn,
});
