import {createSlice} from '@reduxjs/toolkit';
import {deleteDevice, setConnection} from '../actions';

const slice = createSlice({
  name: 'monitoring',
  initialState: {
    isServiceRefused: false,
    isPlayPending: false,
    // By device id: when this process first knew the device to be connected.
    connectTimes: {},
  },
  reducers: {
    setServiceRefused(monitoring, {payload}) {
      monitoring.isServiceRefused = payload;
    },
    setPlayPending(monitoring, {payload}) {
      monitoring.isPlayPending = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(setConnection, (monitoring, {payload: {deviceId, isConnected, time}}) => {
        if (isConnected) {
          monitoring.connectTimes[deviceId] = time;
        } else {
          delete monitoring.connectTimes[deviceId];
        }
      })
      .addCase(deleteDevice, (monitoring, {payload: deviceId}) => {
        delete monitoring.connectTimes[deviceId];
      }),
});

export const {setServiceRefused, setPlayPending} = slice.actions;
export default slice.reducer;
