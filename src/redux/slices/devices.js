import {createSlice} from '@reduxjs/toolkit';
import {deleteDevice, mergeStoredTables, setConnection} from '../actions';
import {addMissingRows} from './rows';

function assignFields(devices, deviceId, fields) {
  if (devices[deviceId]) {
    Object.assign(devices[deviceId], fields);
  }
}

const slice = createSlice({
  name: 'devices',
  initialState: {},
  reducers: {
    addDevice(devices, {payload: device}) {
      devices[device.id] = device;
    },
    updateDevice: (devices, {payload}) => assignFields(devices, payload.deviceId, payload.changes),
  },
  extraReducers: builder =>
    builder
      .addCase(mergeStoredTables, (devices, {payload}) => addMissingRows(devices, payload.devices))
      .addCase(setConnection, (devices, {payload}) =>
        assignFields(devices, payload.deviceId, {connected: payload.isConnected}),
      )
      .addCase(deleteDevice, (devices, {payload: deviceId}) => {
        delete devices[deviceId];
      }),
});

export const {addDevice, updateDevice} = slice.actions;
export default slice.reducer;
