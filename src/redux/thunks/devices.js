import {v4 as createUuid} from 'uuid';
import {createDevice, getModelFields, getUnidentifiedFields} from '../../rules/device';
import {parseDeviceName} from '../../rules/deviceName';
import {acceptSource, deleteDevice, dropSource} from '../actions';
import {selectDevice, selectDeviceByAddress} from '../selectors/devices';
import {addDevice, updateDevice} from '../slices/devices';
import {clearLastSeen} from '../slices/lastSeen';
import {readClassification} from './pairing';
import {saveChange} from './storage';

/** `changes` sets `autoPause`, `lastSeenEnabled` or `leftBehindEnabled`. */
export const saveDeviceOptions = (deviceId, changes) => saveChange(updateDevice({deviceId, changes}));

/** The user confirmed `candidate`, from selectIdentification, as this device. */
export const identifyDevice =
  (deviceId, candidate) =>
  (dispatch, getState, {storage}) => {
    dispatch(updateDevice({deviceId, changes: getModelFields(candidate.frame)}));
    dispatch(acceptSource({deviceId, observation: candidate}));
    return storage.flush();
  };

/** "These aren't my levels". The model goes too, since it may have come from confirming someone else's pair. */
export const resetIdentification = deviceId => async (dispatch, getState) => {
  const {macAddress, formFactor} = selectDevice(getState(), deviceId);
  const classification = (await dispatch(readClassification(macAddress))) ?? {uuidProtocol: null, formFactor};
  dispatch(dropSource(deviceId));
  return dispatch(saveChange(updateDevice({deviceId, changes: getUnidentifiedFields(classification)})));
};

/**
 * Saves a bonded discovery result under the typed `nameText`. `candidate` is null if identification was skipped.
 * Resolves to `{deviceId, error}`, where `error` is text for the user or null. A repeated call saves nothing more.
 */
export const saveDevice =
  ({bondedDevice, nameText, candidate = null}) =>
  async (dispatch, getState, {services, storage}) => {
    const {name, error} = parseDeviceName(nameText);
    const savedDevice = selectDeviceByAddress(getState(), bondedDevice.macAddress);
    if (error !== null || savedDevice) {
      return {deviceId: savedDevice?.id ?? null, error};
    }
    const deviceId = createUuid();
    dispatch(addDevice(createDevice({id: deviceId, displayName: name, bondedDevice, time: services.clock.getTime()})));
    await (candidate ? dispatch(identifyDevice(deviceId, candidate)) : storage.flush());
    return {deviceId, error: null};
  };

/** Resolves to `{error}`, which is text for the user or null. */
export const renameDevice = (deviceId, nameText) => async dispatch => {
  const {name, error} = parseDeviceName(nameText);
  if (error === null) {
    await dispatch(saveChange(updateDevice({deviceId, changes: {displayName: name}})));
  }
  return {error};
};

export const removeDevice =
  deviceId =>
  async (dispatch, getState, {storage}) => {
    dispatch(deleteDevice(deviceId));
    await storage.removeDeviceKeys(deviceId);
    return storage.flush();
  };

export const deleteLastSeen = deviceId => saveChange(clearLastSeen(deviceId));
