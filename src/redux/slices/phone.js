import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'phone',
  initialState: {
    grants: {
      bluetooth: false,
      notifications: false,
      location: false,
      backgroundLocation: false,
      overlay: false,
      unrestrictedBattery: false,
    },
    isBluetoothEnabled: false,
    isAppVisible: false,
    isScreenOn: true,
    isPlaying: false,
  },
  reducers: {
    updatePhoneState(phone, {payload: {grants, ...flags}}) {
      Object.assign(phone.grants, grants);
      Object.assign(phone, flags);
    },
  },
});

export const {updatePhoneState} = slice.actions;
export default slice.reducer;
