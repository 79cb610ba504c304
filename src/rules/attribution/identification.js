// Finds the earbuds that the user holds next to the phone, before their model is known.
import {SECOND_MS} from '../time';
import {NEAR_RSSI, createTracker, isNearOpenCase, removeSilentSenders, trackFrame} from './tracking';

// Without an open case, a sender must be near for long enough that a stronger one would have been heard.
const MIN_FRAME_COUNT = 3;
const MIN_DURATION_MS = 2 * SECOND_MS;
const SENDER_TIMEOUT_MS = 10 * SECOND_MS;
const REPLACEMENT_LEAD_DB = 10;

export const createIdentificationState = () => ({tracker: createTracker(), candidate: null, cleanupTime: -Infinity});

const isRecent = (sender, time) => time - sender.lastTime <= SENDER_TIMEOUT_MS;

const isStrongestNearSender = (tracker, sender) =>
  sender.meanRssi >= NEAR_RSSI &&
  sender.frameCount >= MIN_FRAME_COUNT &&
  sender.lastTime - sender.firstTime >= MIN_DURATION_MS &&
  Array.from(tracker.sendersByMac.values()).every(
    other => other.meanRssi <= sender.meanRssi || !isRecent(other, sender.lastTime),
  );

function canReplaceCandidate(candidate, sender) {
  if (candidate === null || !isRecent(candidate, sender.lastTime)) {
    return true;
  }
  const isCandidateOpen = candidate.lastFrame.lidOpen === true;
  const isSenderOpen = sender.lastFrame.lidOpen === true;
  return isCandidateOpen === isSenderOpen ? sender.meanRssi - candidate.meanRssi >= REPLACEMENT_LEAD_DB : isSenderOpen;
}

/** Returns observation if it comes from the best candidate of protocol ('apple' or 'fastPair'), otherwise null. */
export function findIdentificationCandidate(state, observation, protocol) {
  if (observation.frame.protocol !== protocol) {
    return null;
  }
  if (observation.time - state.cleanupTime >= SENDER_TIMEOUT_MS) {
    state.cleanupTime = observation.time;
    removeSilentSenders(state.tracker, observation.time, []);
  }
  const sender = trackFrame(state.tracker, observation);
  const isQualified = isNearOpenCase(sender) || isStrongestNearSender(state.tracker, sender);
  if (isQualified && canReplaceCandidate(state.candidate, sender)) {
    state.candidate = sender;
  }
  return state.candidate === sender ? observation : null;
}
