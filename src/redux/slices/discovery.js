import {createSlice} from '@reduxjs/toolkit';
import {SECOND_MS} from '../../rules/time';

export const DISCOVERY_DURATION_MS = 30 * SECOND_MS;

const INITIAL_STATE = {
  // 'idle', 'scanning', 'finished' or 'failed'
  status: 'idle',
  remainingSeconds: DISCOVERY_DURATION_MS / SECOND_MS,
  // By address: {macAddress, name, formFactor, uuidProtocol, rssi, isBonded, isConnected}
  results: {},
};

const UNKNOWN_RESULT = {name: null, uuidProtocol: null, rssi: null, isBonded: false, isConnected: false};

const slice = createSlice({
  name: 'discovery',
  initialState: INITIAL_STATE,
  reducers: {
    startDiscovery: () => ({...INITIAL_STATE, status: 'scanning'}),
    stopDiscovery: () => INITIAL_STATE,
    updateDiscovery(discovery, {payload}) {
      Object.assign(discovery, payload);
    },
    mergeDiscoveryResults({results}, {payload: newResults}) {
      newResults.forEach(result => {
        // A repeated discovery result can omit the name or the RSSI that an earlier one had.
        const knownFields = Object.fromEntries(Object.entries(result).filter(([, value]) => value !== null));
        results[result.macAddress] = {...UNKNOWN_RESULT, ...results[result.macAddress], ...knownFields};
      });
    },
  },
});

export const {startDiscovery, stopDiscovery, updateDiscovery, mergeDiscoveryResults} = slice.actions;
export default slice.reducer;
