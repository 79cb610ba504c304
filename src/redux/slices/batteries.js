import {createReducer, isAnyOf} from '@reduxjs/toolkit';
import {advanceTime, deleteDevice, dropSource, mergeStoredTables, receiveLevels} from '../actions';
import {addMissingRows} from './rows';

// `stored` is `current` as of the last reading, so that an age update causes no write.
export default createReducer({current: {}, stored: {}}, builder =>
  builder
    .addCase(mergeStoredTables, (batteries, {payload}) => {
      addMissingRows(batteries.current, payload.batteries);
      addMissingRows(batteries.stored, payload.batteries);
    })
    .addCase(receiveLevels, (batteries, {payload: {deviceId, battery, reading}}) => {
      batteries.current[deviceId] = battery;
      if (reading !== null) {
        batteries.stored[deviceId] = battery;
      }
    })
    .addCase(advanceTime, (batteries, {payload}) => {
      Object.assign(batteries.current, payload.batteries);
    })
    .addMatcher(isAnyOf(deleteDevice, dropSource), (batteries, {payload: deviceId}) => {
      delete batteries.current[deviceId];
      delete batteries.stored[deviceId];
    }),
);
