import {isFrameOfModel} from './device';
import {getAverageRssi} from './finderSignal';
import {SECOND_MS} from './time';

export const FINDER_DURATION_MS = 120 * SECOND_MS;
export const SOURCE_TIMEOUT_MS = 10 * SECOND_MS;

/** How an advertisement matches the lost device. A higher value is more certain. */
export const MATCH = {none: 0, model: 1, name: 2, address: 3};

const SAMPLE_COUNT = 5;
// The first matching frame gives a band at once; a stronger pair can take over only this soon after it.
const SELECTION_WINDOW_MS = 3 * SECOND_MS;

/** `frame` is the decoded advertisement or null. */
export function getMatch(device, {mac, name, serviceData}, frame, isAttributedAddress) {
  if (isAttributedAddress || mac === device.macAddress) {
    return MATCH.address;
  }
  // Headphones commonly advertise their name with a prefix such as "LE-".
  if (device.bluetoothName && name?.endsWith(device.bluetoothName)) {
    return MATCH.name;
  }
  // Fast Pair buds that lie unused advertise without levels, which gives no frame.
  const isSameModel = device.protocol === 'fastPair' ? Boolean(serviceData) : isFrameOfModel(device, frame);
  return isSameModel ? MATCH.model : MATCH.none;
}

export const isSourceSilent = (source, time) =>
  source === null || time - source.samples[source.samples.length - 1].at >= SOURCE_TIMEOUT_MS;

/** Returns the source to follow, `{mac, match, samples, selectionStart}`, after one matching advertisement. */
export function applySample(source, {mac, rssi, match, time}) {
  const sample = {rssi, at: time};
  if (isSourceSilent(source, time)) {
    return {mac, match, samples: [sample], selectionStart: time};
  }
  if (mac === source.mac) {
    return {...source, match: Math.max(match, source.match), samples: [...source.samples, sample].slice(-SAMPLE_COUNT)};
  }
  const isStronger = time - source.selectionStart < SELECTION_WINDOW_MS && rssi > getAverageRssi(source.samples);
  const takesOver = match > source.match || (match === source.match && isStronger);
  return takesOver ? {...source, mac, match, samples: [sample]} : source;
}
