import {createSlice} from '@reduxjs/toolkit';
import {FINDER_DURATION_MS} from '../../rules/finderSource';
import {SECOND_MS} from '../../rules/time';
import {deleteDevice} from '../actions';

const INITIAL_STATE = {
  // 'idle', 'running' or 'ended' (the time ran out, or the app went to the background)
  status: 'idle',
  deviceId: null,
  remainingSeconds: FINDER_DURATION_MS / SECOND_MS,
  // A key of FINDER_BAND_LABELS
  band: 'searching',
  // 0 to 1
  strength: 0,
  // 'stronger', 'weaker', 'steady' or null
  trend: null,
  // The source matches only by model, so it may be someone else's.
  isUncertain: false,
};

const slice = createSlice({
  name: 'finder',
  initialState: INITIAL_STATE,
  reducers: {
    startFinder: (finder, {payload: deviceId}) => ({...INITIAL_STATE, status: 'running', deviceId}),
    stopFinder: () => INITIAL_STATE,
    updateFinder(finder, {payload}) {
      Object.assign(finder, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(deleteDevice, (finder, {payload: deviceId}) =>
      finder.deviceId === deviceId ? INITIAL_STATE : finder,
    ),
});

export const {startFinder, stopFinder, updateFinder} = slice.actions;
export default slice.reducer;
