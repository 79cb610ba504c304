import {createSlice, original} from '@reduxjs/toolkit';
import {endOpenSession, isSessionOpen} from '../../rules/sessions';
import {deleteDevice, mergeStoredTables, purgeHistory} from '../actions';
import {filterListRows, mergeListRows} from './rows';

// A stored open session was interrupted by process death, so it ends at its last reading.
const endStoredSessions = storedRows =>
  Object.fromEntries(
    Object.entries(storedRows).map(([deviceId, sessions]) => [deviceId, endOpenSession(sessions, null)]),
  );

const slice = createSlice({
  name: 'sessions',
  initialState: {},
  reducers: {
    setSessions(rows, {payload: {deviceId, sessions}}) {
      rows[deviceId] = sessions;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(mergeStoredTables, (rows, {payload}) =>
        mergeListRows(original(rows), endStoredSessions(payload.sessions)),
      )
      .addCase(purgeHistory, (rows, {payload: cutoff}) =>
        filterListRows(original(rows), session => isSessionOpen(session) || session.end >= cutoff),
      )
      .addCase(deleteDevice, (rows, {payload: deviceId}) => {
        delete rows[deviceId];
      }),
});

export const {setSessions} = slice.actions;
export default slice.reducer;
