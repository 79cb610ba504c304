import {createReducer} from '@reduxjs/toolkit';
import {advanceTime} from '../actions';

// The time from which ages are shown. It advances once a minute.
export default createReducer({time: 0, is24HourFormat: true}, builder =>
  builder.addCase(advanceTime, (clock, {payload: {time, is24HourFormat = clock.is24HourFormat}}) => ({
    time,
    is24HourFormat,
  })),
);
