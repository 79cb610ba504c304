import {SECOND_MS} from '../time';
import {linkImmediately} from './immediateLinks';
import {undoDisprovedLinks} from './links';
import {restoreReplacedPair, selectByOpenCase} from './openCaseSelection';
import {linkRotatedAddresses} from './rotationLinks';
import {holdsLead, pruneCandidates, selectBySignal} from './signalSelection';
import {acceptsFrame, releaseExpiredPairs, resetSelection} from './source';
import {setDevices} from './state';
import {removeSilentSenders, trackFrame} from './tracking';

// Work that visits every pair runs at this interval, so that the cost of a frame does not grow with the crowd.
const MAINTENANCE_INTERVAL_MS = 2 * SECOND_MS;
// Tracked pairs count from 1.
const BONDED_PAIR_ID = 0;

const getSelectedPairs = sources => sources.map(source => source.pair);

function runMaintenance(state, time) {
  const {tracker, sources} = state;
  state.maintenanceTime = time;
  removeSilentSenders(tracker, time, getSelectedPairs(sources.filter(source => source.device.connected)));
  sources.forEach(source => {
    releaseExpiredPairs(source, time);
    pruneCandidates(sources, source, time);
  });
  linkRotatedAddresses(tracker, getSelectedPairs(sources), time);
}

function attributeBondedFrame(source, time) {
  resetSelection(source);
  source.bondedFrameTime = time;
  return {deviceId: source.device.id, isTrusted: true, pairId: BONDED_PAIR_ID};
}

function isWorthTracking({tracker, sources}, {mac, frame, time}) {
  const knownFrame = tracker.sendersByMac.get(mac)?.lastFrame;
  return knownFrame
    ? knownFrame.modelId === frame.modelId
    : sources.some(source => acceptsFrame(sources, source, frame, time));
}

function updateSelections(state, sender) {
  const {sources} = state;
  const {pair, lastFrame, lastTime} = sender;
  restoreReplacedPair(sources, pair);
  selectByOpenCase(sources, sender);
  sources.forEach(source => {
    if (source.device.connected && !source.isConfirmed && acceptsFrame(sources, source, lastFrame, lastTime)) {
      selectBySignal(state, source, pair, lastTime);
    }
  });
}

/**
 * @param observation `{mac, rssi, frame, time}`; time is in milliseconds and never decreases
 * @param devices `[{id, macAddress, protocol, modelId, color, connected}]`; a new array whenever a device changes
 * @returns null, or `{deviceId, isTrusted, pairId}`. isTrusted means certain enough to pause playback, and pairId
 * changes when the device follows another pair.
 */
export function attributeFrame(state, observation, devices) {
  const {mac, time} = observation;
  if (devices !== state.devices) {
    setDevices(state, devices);
  }
  if (time - state.maintenanceTime >= MAINTENANCE_INTERVAL_MS) {
    runMaintenance(state, time);
  }

  const {tracker, sources} = state;
  const bondedSource = sources.find(source => source.device.macAddress === mac);
  if (bondedSource) {
    return attributeBondedFrame(bondedSource, time);
  }
  if (!isWorthTracking(state, observation)) {
    return null;
  }

  const sender = trackFrame(tracker, observation);
  const findSource = pair => sources.find(source => source.pair === pair);
  undoDisprovedLinks(tracker, sender);
  linkImmediately(tracker, sender, findSource);
  updateSelections(state, sender);

  const source = findSource(sender.pair);
  if (!source || source.device.protocol !== observation.frame.protocol) {
    return null;
  }
  const isTrusted = source.isConfirmed || holdsLead(sources, source, time);
  return {deviceId: source.device.id, isTrusted, pairId: sender.pair.id};
}
