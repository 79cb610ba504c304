export const selectStorageStatus = state => state.storageStatus;

/** The part of the state that is stored, by table name. */
export const selectStoredTables = state => ({
  devices: state.devices,
  settings: state.settings,
  widgets: state.widgets,
  lastSeen: state.lastSeen.records,
  missedFixes: state.lastSeen.missedFixes,
  alertStates: state.alertStates,
  batteries: state.batteries.stored,
  sessions: state.sessions,
  readings: state.readings,
});
