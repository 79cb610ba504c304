// Earbuds that connect while already worn show no open case. Their pair is the one that is clearly the strongest.
import {SECOND_MS} from '../time';
import {acceptsFrame, canTakePair, isUnidentified, resetSelection, selectPair} from './source';
import {NEAR_RSSI, PAIR_TIMEOUT_MS, getPairs, getSilenceMs, isTracked} from './tracking';

// The owner's pair is there from the start, so a pair that arrives later is no candidate however strong it is.
const CANDIDATE_WINDOW_MS = 15 * SECOND_MS;
const MIN_RSSI_BY_PROTOCOL = {apple: -75, fastPair: NEAR_RSSI};
const MIN_UNIDENTIFIED_RSSI = -65;
const MIN_FRAME_COUNT = 2;
const MIN_LEAD_DB = 10;
// Bounds the comparisons for each frame in a dense crowd.
const MAX_CANDIDATE_COUNT = 20;

const getMinRssi = device => (isUnidentified(device) ? MIN_UNIDENTIFIED_RSSI : MIN_RSSI_BY_PROTOCOL[device.protocol]);

const isWindowOpen = (source, time) =>
  source.candidateWindowStart !== null && time - source.candidateWindowStart <= CANDIDATE_WINDOW_MS;

const isEligible = (sources, source, pair, time) =>
  isTracked(pair) &&
  getSilenceMs(pair, time) <= PAIR_TIMEOUT_MS &&
  acceptsFrame(sources, source, pair.latestSender.lastFrame, time) &&
  canTakePair(sources, source, pair);

function collectCandidates(state, source, pair, time) {
  if (source.candidateWindowStart === null && pair.meanRssi >= getMinRssi(source.device)) {
    source.candidateWindowStart = time;
    source.candidatePairs = getPairs(state.tracker).filter(other => getSilenceMs(other, time) <= CANDIDATE_WINDOW_MS);
  } else if (isWindowOpen(source, time) && !source.candidatePairs.includes(pair)) {
    source.candidatePairs.push(pair);
  }
}

const hasLead = (sources, source, pair, leadDb, time) =>
  source.candidatePairs.every(
    rival => pair.meanRssi - rival.meanRssi >= leadDb || rival === pair || !isEligible(sources, source, rival, time),
  );

const canSelect = (sources, source, pair, time) =>
  pair.frameCount >= MIN_FRAME_COUNT &&
  pair.meanRssi >= getMinRssi(source.device) &&
  source.candidatePairs.includes(pair) &&
  // The selected pair's model is stored for good, so an unidentified device waits until it has heard every rival.
  !(isUnidentified(source.device) && isWindowOpen(source, time)) &&
  hasLead(sources, source, pair, MIN_LEAD_DB, time) &&
  canTakePair(sources, source, pair);

export const holdsLead = (sources, source, time) =>
  source.device.connected && hasLead(sources, source, source.pair, MIN_LEAD_DB, time);

/** Re-evaluates a connected, unconfirmed source after a frame of pair. */
export function selectBySignal(state, source, pair, time) {
  collectCandidates(state, source, pair, time);
  if (source.pair === pair) {
    // Needing a lead to be selected but none to stay selected keeps noise from toggling the selection.
    source.pair = hasLead(state.sources, source, pair, 0, time) ? pair : null;
  } else if (canSelect(state.sources, source, pair, time)) {
    selectPair(state.sources, source, pair);
  }
}

/** After the window, keeps the strongest candidates, or starts over if none of them could be selected. */
export function pruneCandidates(sources, source, time) {
  if (source.candidateWindowStart === null || isWindowOpen(source, time)) {
    return;
  }
  source.candidatePairs = source.candidatePairs
    .filter(isTracked)
    .sort((first, second) => second.meanRssi - first.meanRssi)
    .slice(0, MAX_CANDIDATE_COUNT);
  const isSelectable = pair => pair.meanRssi >= getMinRssi(source.device) && isEligible(sources, source, pair, time);
  if (source.pair === null && !source.candidatePairs.some(isSelectable)) {
    resetSelection(source);
  }
}
