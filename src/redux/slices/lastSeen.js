import {createSlice} from '@reduxjs/toolkit';
import {deleteDevice, mergeStoredTables} from '../actions';
import {addMissingRows} from './rows';

function deleteRows(lastSeen, {payload: deviceId}) {
  delete lastSeen.records[deviceId];
  delete lastSeen.missedFixes[deviceId];
  delete lastSeen.pendingFixes[deviceId];
}

// Each part is keyed by device id. A disconnect counts as missed until its fix arrives, which survives process death.
const slice = createSlice({
  name: 'lastSeen',
  initialState: {records: {}, missedFixes: {}, pendingFixes: {}},
  reducers: {
    /** `at` is the ISO time of the disconnect, or null if it was only noticed later. */
    recordMissedFix(lastSeen, {payload: {deviceId, at}}) {
      lastSeen.missedFixes[deviceId] = {at};
    },
    startFix(lastSeen, {payload: {deviceId, at}}) {
      lastSeen.pendingFixes[deviceId] = at;
    },
    /** `record` is null if no fix was obtained. */
    finishFix(lastSeen, {payload: {deviceId, at, record}}) {
      if (lastSeen.pendingFixes[deviceId] === at) {
        delete lastSeen.pendingFixes[deviceId];
      }
      if (record !== null) {
        lastSeen.records[deviceId] = record;
      }
      if (record !== null && lastSeen.missedFixes[deviceId]?.at === at) {
        delete lastSeen.missedFixes[deviceId];
      }
    },
    clearLastSeen: deleteRows,
  },
  extraReducers: builder =>
    builder
      .addCase(mergeStoredTables, (lastSeen, {payload}) => {
        addMissingRows(lastSeen.records, payload.lastSeen);
        addMissingRows(lastSeen.missedFixes, payload.missedFixes);
      })
      .addCase(deleteDevice, deleteRows),
});

export const {recordMissedFix, startFix, finishFix, clearLastSeen} = slice.actions;
export default slice.reducer;
