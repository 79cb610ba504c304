import {getAppleModel} from '../protocols/appleModels';
import {toIsoString} from './time';

const SINGLE_LEVEL_CAPABILITIES = {splitBattery: false, caseFull: false, earDetect: false, inCaseDetect: false};

function getAppleFields({modelId, color, isClone}) {
  const {formFactor, hasSplitBattery, hasCase, hasEarDetection} = getAppleModel(modelId);
  const capabilities = {
    splitBattery: hasSplitBattery,
    caseFull: hasCase,
    earDetect: hasEarDetection && !isClone,
    inCaseDetect: hasCase && !isClone,
  };
  return {protocol: 'apple', modelKey: modelId, modelId, color, formFactor, capabilities};
}

function getFastPairFields({single}) {
  const isSplit = single === null;
  return {
    protocol: 'fastPair',
    modelKey: 'fastPair',
    modelId: null,
    color: null,
    formFactor: isSplit ? 'earbuds' : 'headphones',
    capabilities: {...SINGLE_LEVEL_CAPABILITIES, splitBattery: isSplit, caseFull: isSplit},
  };
}

/** The fields of a device that follow from one of its own frames. */
export const getModelFields = frame => (frame.protocol === 'apple' ? getAppleFields(frame) : getFastPairFields(frame));

/** Until a frame identifies it, a device shows the system level. Only the Apple UUID selects a protocol unconfirmed. */
export const getUnidentifiedFields = ({uuidProtocol, formFactor}) => ({
  protocol: uuidProtocol === 'apple' ? 'apple' : 'system',
  modelKey: 'generic',
  modelId: null,
  color: null,
  formFactor,
  capabilities: SINGLE_LEVEL_CAPABILITIES,
});

export const createDevice = ({id, displayName, bondedDevice, time}) => ({
  id,
  macAddress: bondedDevice.macAddress,
  displayName,
  bluetoothName: bondedDevice.name,
  ...getUnidentifiedFields(bondedDevice),
  connected: false,
  lastSeenEnabled: false,
  autoPause: false,
  leftBehindEnabled: false,
  createdAt: toIsoString(time),
});

export const isIdentified = device => device.modelKey !== 'generic';

export const isAdvertisingDevice = device => device.protocol !== 'system';

/** Whether `frame`, which may be null, could come from a pair of the same model and color as `device`. */
export function isFrameOfModel(device, frame) {
  if (frame?.protocol !== device.protocol) {
    return false;
  }
  // A Fast Pair frame has no model id, but earbuds and headphones differ in their number of levels.
  if (device.protocol === 'fastPair') {
    return device.capabilities.splitBattery === (frame.single === null);
  }
  return device.modelId === null || (frame.modelId === device.modelId && frame.color === device.color);
}

export function getComponentKeys({capabilities}) {
  if (!capabilities.splitBattery) {
    return ['single'];
  }
  return capabilities.caseFull ? ['left', 'right', 'case'] : ['left', 'right'];
}
