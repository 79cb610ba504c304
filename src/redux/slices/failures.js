import {createSlice} from '@reduxjs/toolkit';

// Maps each operation whose last service call failed to the error's message. See FAILURE_MESSAGES.
const slice = createSlice({
  name: 'failures',
  initialState: {},
  reducers: {
    reportFailure(failures, {payload: {operation, reason}}) {
      failures[operation] = reason;
    },
    clearFailure(failures, {payload: operation}) {
      delete failures[operation];
    },
  },
});

export const {reportFailure, clearFailure} = slice.actions;
export default slice.reducer;
