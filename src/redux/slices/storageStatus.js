import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageStatus',
  initialState: {
    // 'loading', 'failed' (the stored keys could not be listed) or 'ready'
    loadStatus: 'loading',
    isHistoryLoaded: false,
    hasWriteFailure: false,
    hasReadFailure: false,
    hasQuarantinedData: false,
    hasNewerVersion: false,
  },
  reducers: {
    updateStorageStatus(status, {payload}) {
      Object.assign(status, payload);
    },
  },
});

export const {updateStorageStatus} = slice.actions;
export default slice.reducer;
