import {createSlice} from '@reduxjs/toolkit';
import {toIsoString} from '../../rules/time';
import {mergeStoredTables} from '../actions';
import {disarmAlert} from './alertStates';
import {updatePhoneState} from './phone';

export const DEFAULT_SETTINGS = {
  popup: {enabled: true, style: 'full', theme: 'classic', photoPath: null, overlayGranted: false},
  alerts: {lowEnabled: true, lowThreshold: 20, caseFullEnabled: true, lowCaseEnabled: false, lastLowAlertAt: null},
  app: {isOnboarded: false, isMonitoringEnabled: true, isFinderMuted: false},
};

const createUpdateReducer =
  groupName =>
  (settings, {payload: changes}) => {
    Object.assign(settings[groupName], changes);
  };

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updatePopupSettings: createUpdateReducer('popup'),
    updateAlertSettings: createUpdateReducer('alerts'),
    updateAppSettings: createUpdateReducer('app'),
  },
  extraReducers: builder =>
    builder
      .addCase(mergeStoredTables, (settings, {payload}) => {
        Object.assign(settings, payload.settings);
      })
      .addCase(updatePhoneState, (settings, {payload: {grants}}) => {
        if (grants) {
          settings.popup.overlayGranted = grants.overlay;
        }
      })
      .addCase(disarmAlert, (settings, {payload: {kind, time}}) => {
        if (kind === 'lowBattery') {
          settings.alerts.lastLowAlertAt = toIsoString(time);
        }
      }),
});

export const {updatePopupSettings, updateAlertSettings, updateAppSettings} = slice.actions;
export default slice.reducer;
