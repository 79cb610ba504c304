import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getDrainRate} from '../../rules/estimate';
import {getRowDeviceId} from '../../storage/keys';
import {selectDevice} from './devices';

const NO_SESSIONS = [];

/** Includes the open session, whose `end` is null. */
export const selectSessions = (state, deviceId) => state.sessions[deviceId] ?? NO_SESSIONS;

const selectReadingRows = createSelector([state => state.readings, (state, deviceId) => deviceId], (rows, deviceId) =>
  Object.keys(rows)
    .filter(rowId => getRowDeviceId(rowId) === deviceId)
    .sort()
    .map(rowId => rows[rowId]),
);

// Memoized on each row's identity, so a reading of another device keeps the result's identity.
const concatRows = weakMapMemoize((...rows) => rows.flat());

/** In the order of storage, which is time order unless the clock was set back. */
export const selectReadings = (state, deviceId) => concatRows(...selectReadingRows(state, deviceId));

/** `{sessionCount, percentPerHour}`; see getDrainRate. */
export const selectDrainRate = createSelector(
  [selectSessions, (state, deviceId) => selectDevice(state, deviceId)?.protocol === 'apple'],
  getDrainRate,
);
