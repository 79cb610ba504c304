import {getAppleModel} from '../../src/protocols/appleModels';
import {DEFAULT_SETTINGS} from '../../src/redux/slices/settings';
import {createDevice, getModelFields} from '../../src/rules/device';
import {createKey} from '../../src/storage/keys';

/**
 * Returns the Device record that Add Device saves for this identity. An 'apple' `protocol` without a `modelId` stays
 * unidentified. `options` are further fields of the record, such as `autoPause`.
 */
export function createDeviceRecord(
  {id, macAddress, displayName, protocol, modelId = null, color = 0, ...options},
  time,
) {
  const bondedDevice = {macAddress, name: displayName, uuidProtocol: protocol, formFactor: 'headphones'};
  const isIdentified = protocol === 'fastPair' || getAppleModel(modelId) !== undefined;
  return {
    ...createDevice({id, displayName, bondedDevice, time}),
    ...(isIdentified && getModelFields({protocol, modelId, color, single: null, isClone: false})),
    ...options,
  };
}

/** The settings table of an install that has finished onboarding. */
export const createSettingsTable = ({popupSettings, alertSettings, appSettings} = {}) => ({
  popup: {...DEFAULT_SETTINGS.popup, ...popupSettings},
  alerts: {...DEFAULT_SETTINGS.alerts, ...alertSettings},
  app: {...DEFAULT_SETTINGS.app, isOnboarded: true, ...appSettings},
});

export const indexBy = (records, fieldName) => Object.fromEntries(records.map(record => [record[fieldName], record]));

/** Converts `{tableName: {rowId: value}}` to the Map of keys and texts that the app stores. */
export const createStoredItems = tables =>
  new Map(
    Object.entries(tables).flatMap(([tableName, rows]) =>
      Object.entries(rows).map(([rowId, value]) => [createKey(tableName, rowId), JSON.stringify(value)]),
    ),
  );
