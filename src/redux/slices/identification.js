import {createSlice} from '@reduxjs/toolkit';

const INITIAL_STATE = {
  isRunning: false,
  deviceId: null,
  protocol: null,
  // {mac, rssi, frame} of the pair held next to the phone, or null
  candidate: null,
  rejectedAddresses: [],
};

const slice = createSlice({
  name: 'identification',
  initialState: INITIAL_STATE,
  reducers: {
    /** `deviceId` is null for a device that is not saved yet. A null or 'system' `protocol` accepts both protocols. */
    startIdentification: (identification, {payload: {deviceId = null, protocol}}) => ({
      ...INITIAL_STATE,
      isRunning: true,
      deviceId,
      protocol,
    }),
    stopIdentification: () => INITIAL_STATE,
    setCandidate(identification, {payload: candidate}) {
      identification.candidate = candidate;
    },
    rejectCandidate(identification) {
      if (identification.candidate !== null) {
        identification.rejectedAddresses.push(identification.candidate.mac);
        identification.candidate = null;
      }
    },
  },
});

export const {startIdentification, stopIdentification, setCandidate, rejectCandidate} = slice.actions;
export default slice.reducer;
