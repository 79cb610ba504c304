import {createSlice} from '@reduxjs/toolkit';
import {deleteDevice} from '../actions';

// What the radio has heard while Troubleshoot is open.
const INITIAL_STATE = {
  deviceId: null,
  // False until the scan has run for long enough that hearing nothing means something
  hasListened: false,
  hasAnyAdvertisement: false,
  hasModelAdvertisement: false,
  hasAttributedAdvertisement: false,
  similarPairCount: 0,
  // Hex header of the strongest Apple frame whose model id is not in the table, or null
  unknownHeader: null,
  systemLevel: null,
};

const slice = createSlice({
  name: 'diagnosis',
  initialState: INITIAL_STATE,
  reducers: {
    startDiagnosis: (diagnosis, {payload: deviceId}) => ({...INITIAL_STATE, deviceId}),
    stopDiagnosis: () => INITIAL_STATE,
    updateDiagnosis(diagnosis, {payload}) {
      Object.assign(diagnosis, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(deleteDevice, (diagnosis, {payload: deviceId}) =>
      diagnosis.deviceId === deviceId ? INITIAL_STATE : diagnosis,
    ),
});

export const {startDiagnosis, stopDiagnosis, updateDiagnosis} = slice.actions;
export default slice.reducer;
