import {createSelector} from '@reduxjs/toolkit';
import {selectDevices} from './devices';

export const selectFinder = state => state.finder;

export const selectIdentification = state => state.identification;

/** False while the screen that identifies is left open in the background. */
export const selectIsIdentifying = state => state.identification.isRunning && state.phone.isAppVisible;

export const selectDiagnosis = state => state.diagnosis;

export const selectDiscovery = state => state.discovery;

const getRank = result => (result.isConnected ? 0 : 1) + (result.savedDeviceId === null ? 0 : 2);

/**
 * The discovery results, each with the `savedDeviceId` of its saved device or null. Connected ones come first and
 * saved ones last. The order ignores the RSSI, so that a row does not move under the user's finger.
 */
export const selectDiscoveryResults = createSelector(
  [state => state.discovery.results, selectDevices],
  (results, devices) =>
    Object.values(results)
      .map(result => ({
        ...result,
        savedDeviceId: devices.find(device => device.macAddress === result.macAddress)?.id ?? null,
      }))
      .sort((first, second) => getRank(first) - getRank(second)),
);
