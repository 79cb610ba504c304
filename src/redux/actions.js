import {createAction} from '@reduxjs/toolkit';

// Actions that concern several slices, or that only the monitor listens to.

/** `{tableName: {rowId: value}}` as read from storage. It can arrive after the same rows have changed in memory. */
export const mergeStoredTables = createAction('storage/mergeStoredTables');

/** `{time, is24HourFormat, batteries}`, once a minute. `batteries` carries the ages of unchanged levels. */
export const advanceTime = createAction('clock/advanceTime');

/** The ISO time before which readings and sessions are dropped. */
export const purgeHistory = createAction('history/purgeHistory');

/** A device id. */
export const deleteDevice = createAction('devices/deleteDevice');

/** `{deviceId, isConnected, wasConnected, time}` for every change, and for a device still connected at launch. */
export const setConnection = createAction('devices/setConnection');

/** `{deviceId, isConnected, time}`, once for each change that Android reported as it happened. */
export const reportConnectionEvent = createAction('devices/reportConnectionEvent');

/** `{deviceId, battery, reading}`. `reading` is null if the levels were received again but none is due for storage. */
export const receiveLevels = createAction('batteries/receiveLevels');

/** A device id: the levels shown belong to another pair. */
export const dropSource = createAction('batteries/dropSource');

/** `{deviceId, observation}`: the user confirmed that this frame is the device's. */
export const acceptSource = createAction('batteries/acceptSource');

/** A device id: show the real popup now. */
export const requestPopup = createAction('popup/requestPopup');
