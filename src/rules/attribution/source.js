// A source is what attribution knows about one saved device: which pair it follows, and on what evidence.
import {isFrameOfModel} from '../device';
import {canContinuePair} from './continuity';
import {PAIR_TIMEOUT_MS, isTracked} from './tracking';

export const createSource = () => ({
  device: null,
  pair: null,
  // True if an open case or the user chose the pair; false if signal strength did.
  isConfirmed: false,
  // The confirmed pair that an open case replaced, which is restored if it is heard again.
  replacedPair: null,
  // Pairs of which the user said "These aren't my levels".
  rejectedPairs: [],
  candidatePairs: [],
  candidateWindowStart: null,
  disconnectTime: -Infinity,
  bondedFrameTime: -Infinity,
});

export function resetSelection(source) {
  source.pair = null;
  source.isConfirmed = false;
  source.replacedPair = null;
  source.candidatePairs = [];
  source.candidateWindowStart = null;
}

/** Takes the pair from any other source, so that a frame has at most one device. */
export function selectPair(sources, source, pair) {
  sources.filter(other => other !== source && other.pair === pair).forEach(resetSelection);
  source.pair = pair;
}

export function confirmPair(sources, source, pair) {
  resetSelection(source);
  selectPair(sources, source, pair);
  source.isConfirmed = true;
}

export const isUnidentified = device => device.protocol === 'apple' && device.modelId === null;

/** Whether frames like this one, from a random address, can be the device's. */
export function acceptsFrame(sources, source, frame, time) {
  const {device} = source;
  if (!isFrameOfModel(device, frame) || time - source.bondedFrameTime <= PAIR_TIMEOUT_MS) {
    return false;
  }
  return (
    !isUnidentified(device) ||
    (device.connected && !sources.some(other => !isUnidentified(other.device) && isFrameOfModel(other.device, frame)))
  );
}

// The second condition covers a rejected pair's next address, until the two are linked.
const isRejected = (source, pair) =>
  source.rejectedPairs.some(rejectedPair => rejectedPair === pair || canContinuePair(rejectedPair, pair.senders[0]));

/** A connected device can take a pair from a disconnected one, but not the reverse. */
export const canTakePair = (sources, source, pair) =>
  !isRejected(source, pair) &&
  sources.every(
    other => other === source || other.pair !== pair || (source.device.connected && !other.device.connected),
  );

export function releaseExpiredPairs(source, time) {
  source.rejectedPairs = source.rejectedPairs.filter(isTracked);
  const isPairForgotten = source.pair !== null && !isTracked(source.pair);
  // Signal strength is evidence only while connected. The delay lets the left-behind alert hear the pair.
  const isEvidenceExpired =
    !source.isConfirmed && !source.device.connected && time - source.disconnectTime > PAIR_TIMEOUT_MS;
  if (isPairForgotten || isEvidenceExpired) {
    resetSelection(source);
  }
}
