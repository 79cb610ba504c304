import {setServiceRefused} from '../slices/monitoring';
import {updateAlertSettings, updateAppSettings, updatePopupSettings} from '../slices/settings';
import {saveChange} from './storage';

export const savePopupSettings = changes => saveChange(updatePopupSettings(changes));

export const saveAlertSettings = changes => saveChange(updateAlertSettings(changes));

export const finishOnboarding = () => saveChange(updateAppSettings({isOnboarded: true}));

export const setFinderMuted = isFinderMuted => saveChange(updateAppSettings({isFinderMuted}));

/** Enabling also repeats a start that Android refused. */
export const setMonitoringEnabled = isMonitoringEnabled => dispatch => {
  const saved = dispatch(saveChange(updateAppSettings({isMonitoringEnabled})));
  dispatch(setServiceRefused(false));
  return saved;
};
