import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {INITIAL_ALERT_STATE} from '../../rules/alerts';
import {deleteDevice, dropSource, mergeStoredTables, setConnection} from '../actions';
import {addMissingRows} from './rows';

function setArmed(alertStates, {deviceId, kind}, isArmed) {
  alertStates[deviceId] ??= {...INITIAL_ALERT_STATE};
  alertStates[deviceId][kind] = isArmed;
}

const slice = createSlice({
  name: 'alertStates',
  initialState: {},
  reducers: {
    armAlert: (alertStates, {payload}) => setArmed(alertStates, payload, true),
    /** `{deviceId, kind, time}` */
    disarmAlert: (alertStates, {payload}) => setArmed(alertStates, payload, false),
  },
  extraReducers: builder =>
    builder
      .addCase(mergeStoredTables, (alertStates, {payload}) => addMissingRows(alertStates, payload.alertStates))
      .addCase(setConnection, (alertStates, {payload: {deviceId, isConnected, wasConnected}}) => {
        if (isConnected && !wasConnected && alertStates[deviceId]) {
          alertStates[deviceId].lowBattery = true;
        }
      })
      .addMatcher(isAnyOf(deleteDevice, dropSource), (alertStates, {payload: deviceId}) => {
        delete alertStates[deviceId];
      }),
});

export const {armAlert, disarmAlert} = slice.actions;
export default slice.reducer;
