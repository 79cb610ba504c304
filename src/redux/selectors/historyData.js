import {createSelector} from '@reduxjs/toolkit';
import {getHistoryData} from '../../rules/history/historyData';
import {selectDevice} from './devices';
import {selectReadings, selectSessions} from './history';
import {selectClock} from './phone';

const selectHasSplitBattery = (state, deviceId) => selectDevice(state, deviceId)?.capabilities.splitBattery ?? false;

/** See getHistoryData. It is incomplete until `isHistoryLoaded`. */
export const selectHistoryData = createSelector(
  [selectReadings, selectSessions, selectHasSplitBattery, selectClock],
  (readings, sessions, hasSplitBattery, clock) =>
    getHistoryData({readings, sessions, hasSplitBattery, clockTime: clock.time}),
);
