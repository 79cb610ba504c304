/** `{time, is24HourFormat}`; a new object once a minute. */
export const selectClock = state => state.clock;

export const selectGrants = state => state.phone.grants;

export const selectIsBluetoothEnabled = state => state.phone.isBluetoothEnabled;

export const selectIsAppVisible = state => state.phone.isAppVisible;

export const selectCanUseBluetooth = state => selectGrants(state).bluetooth && selectIsBluetoothEnabled(state);

/** Maps each failed operation, a key of FAILURE_MESSAGES, to its technical reason. */
export const selectFailures = state => state.failures;
