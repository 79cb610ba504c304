import {isFrameOfModel} from '../device';
import {SECOND_MS} from '../time';
import {confirmPair, createSource, resetSelection} from './source';
import {PAIR_TIMEOUT_MS, createTracker, getPairs, getSilenceMs, trackFrame} from './tracking';

const SIMILAR_PAIR_WINDOW_MS = 15 * SECOND_MS;

/** The functions of this directory update this object in place. It is never stored. */
export const createAttributionState = () => ({
  tracker: createTracker(),
  sourcesByDeviceId: new Map(),
  // The devices that attributeFrame last received, and the source of each.
  devices: null,
  sources: [],
  maintenanceTime: -Infinity,
});

function getSource(state, deviceId) {
  if (!state.sourcesByDeviceId.has(deviceId)) {
    state.sourcesByDeviceId.set(deviceId, createSource());
  }
  return state.sourcesByDeviceId.get(deviceId);
}

export function setDevices(state, devices) {
  const removedSources = state.sources.filter(source => !devices.some(device => device.id === source.device.id));
  removedSources.forEach(source => state.sourcesByDeviceId.delete(source.device.id));
  state.devices = devices;
  state.sources = devices.map(device => Object.assign(getSource(state, device.id), {device}));
}

/** Keeps a pair that was heard in the last minute, such as the case that was just opened. */
export function recordConnect(state, deviceId, time) {
  const source = getSource(state, deviceId);
  if (source.pair === null || getSilenceMs(source.pair, time) > PAIR_TIMEOUT_MS) {
    resetSelection(source);
  }
}

export function recordDisconnect(state, deviceId, time) {
  getSource(state, deviceId).disconnectTime = time;
}

/** Drops the device's pair. Only confirmSource can select that pair again while it is tracked. */
export function forgetSource(state, deviceId) {
  const source = state.sourcesByDeviceId.get(deviceId);
  if (source === undefined) {
    return;
  }
  if (source.pair !== null) {
    source.rejectedPairs.push(source.pair);
  }
  resetSelection(source);
}

/** The user confirmed the levels of observation, which can be older than the latest frame. */
export function confirmSource(state, deviceId, observation) {
  const source = getSource(state, deviceId);
  const time = Math.max(observation.time, state.maintenanceTime);
  const {pair} = state.tracker.sendersByMac.get(observation.mac) ?? trackFrame(state.tracker, {...observation, time});
  source.rejectedPairs = source.rejectedPairs.filter(rejectedPair => rejectedPair !== pair);
  confirmPair(Array.from(state.sourcesByDeviceId.values()), source, pair);
}

export function isAttributedAddress(state, deviceId, mac) {
  const source = state.sourcesByDeviceId.get(deviceId);
  const sender = state.tracker.sendersByMac.get(mac);
  return source?.device?.macAddress === mac || (sender !== undefined && sender.pair === source?.pair);
}

/** The count includes the device's own pair. */
export const countSimilarPairs = (state, device, time) =>
  getPairs(state.tracker).filter(
    pair => getSilenceMs(pair, time) <= SIMILAR_PAIR_WINDOW_MS && isFrameOfModel(device, pair.latestSender.lastFrame),
  ).length;
