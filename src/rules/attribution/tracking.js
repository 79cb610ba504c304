// A sender is one Bluetooth address. A pair is the list of senders that are believed to be the same earbuds, in the
// order in which they were linked. Every sender starts as a pair of its own.
import {MINUTE_MS} from '../time';

export const PAIR_TIMEOUT_MS = MINUTE_MS;
/** The signal of earbuds that are next to the phone. */
export const NEAR_RSSI = -55;

// A sender's mean must follow the user's movements, for linking. A pair's mean must average them out, for selection.
const SENDER_RSSI_FRAME_COUNT = 8;
const PAIR_RSSI_FRAME_COUNT = 100;
const MIN_NEAR_OPEN_FRAME_COUNT = 2;

export const createTracker = () => ({sendersByMac: new Map(), pairs: new Set(), nextPairId: 1});

export const getPairs = tracker => Array.from(tracker.pairs);

export const getSilenceMs = (pair, time) => time - pair.latestSender.lastTime;

/** False once the pair has timed out or has been linked to an older pair. */
export const isTracked = pair => pair.senders.length > 0;

export const isNearOpenCase = sender => sender.nearOpenFrameCount >= MIN_NEAR_OPEN_FRAME_COUNT;

export function addToPair(tracker, sender, pair) {
  if (!isTracked(pair) || sender.lastTime >= pair.latestSender.lastTime) {
    pair.latestSender = sender;
  }
  pair.senders.push(sender);
  sender.pair = pair;
  tracker.pairs.add(pair);
}

export function removeFromPair(tracker, sender) {
  const {pair} = sender;
  pair.senders = pair.senders.filter(other => other !== sender);
  if (isTracked(pair)) {
    pair.latestSender = pair.senders.reduce((latest, other) => (other.lastTime > latest.lastTime ? other : latest));
  } else {
    tracker.pairs.delete(pair);
  }
}

function createSender(tracker, {mac, frame, time}) {
  const sender = {
    mac,
    firstFrame: frame,
    firstTime: time,
    lastFrame: frame,
    lastTime: time,
    expiryTime: time,
    frameCount: 0,
    meanRssi: 0,
    nearOpenFrameCount: 0,
    pair: null,
    link: null,
  };
  tracker.sendersByMac.set(mac, sender);
  addToPair(tracker, sender, {id: tracker.nextPairId++, senders: [], latestSender: sender, frameCount: 0, meanRssi: 0});
  return sender;
}

/** The plain mean of the first maxFrameCount frames, and an exponential moving average from then on. */
function updateMeanRssi(target, rssi, maxFrameCount) {
  target.frameCount += 1;
  target.meanRssi += (rssi - target.meanRssi) / Math.min(target.frameCount, maxFrameCount);
}

/** Records `{mac, rssi, frame, time}` and returns its sender. */
export function trackFrame(tracker, observation) {
  const {mac, rssi, frame, time} = observation;
  const sender = tracker.sendersByMac.get(mac) ?? createSender(tracker, observation);
  sender.lastFrame = frame;
  sender.lastTime = time;
  sender.expiryTime = time + PAIR_TIMEOUT_MS;
  sender.nearOpenFrameCount = frame.lidOpen && rssi >= NEAR_RSSI ? sender.nearOpenFrameCount + 1 : 0;
  sender.pair.latestSender = sender;
  updateMeanRssi(sender, rssi, SENDER_RSSI_FRAME_COUNT);
  updateMeanRssi(sender.pair, rssi, PAIR_RSSI_FRAME_COUNT);
  return sender;
}

/** Each of retainedPairs keeps its latest sender however long it is silent. */
export function removeSilentSenders(tracker, time, retainedPairs) {
  tracker.sendersByMac.forEach(sender => {
    const hasTimedOut = time > sender.expiryTime;
    if (hasTimedOut && !(sender === sender.pair.latestSender && retainedPairs.includes(sender.pair))) {
      removeFromPair(tracker, sender);
      tracker.sendersByMac.delete(sender.mac);
    }
  });
}
