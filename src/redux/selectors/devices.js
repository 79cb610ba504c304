import {createSelector} from '@reduxjs/toolkit';

export const selectDevice = (state, deviceId) => state.devices[deviceId];

/** Oldest first. */
export const selectDevices = createSelector([state => state.devices], devices =>
  Object.values(devices).sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
);

export const selectDeviceIds = createSelector([selectDevices], devices => devices.map(device => device.id));

export const selectConnectedDevices = createSelector([selectDevices], devices =>
  devices.filter(device => device.connected),
);

export const selectDeviceByAddress = (state, macAddress) =>
  selectDevices(state).find(device => device.macAddress === macAddress);

/** The device that a preview or an unconfigured widget shows, or undefined. */
export const selectDefaultDevice = state => selectConnectedDevices(state)[0] ?? selectDevices(state)[0];
