import {BUD_KEYS, hasRecentAdvert} from './battery';
import {SECOND_MS} from './time';

export const LEFT_BEHIND_DELAY_MS = 20 * SECOND_MS;

const STILL_IN_RANGE_DELAY_MS = 10 * SECOND_MS;
// Apple reports 0-9% as 0, and other buds switch off at a few percent.
const EMPTY_MAX_LEVEL = 5;

/** Returns `{left, right}`, each `{isInCase, level}`, or null if no recent frame says where the buds are. */
export function getBudStates(battery, time) {
  if (battery.leftInCase === null || battery.rightInCase === null || !hasRecentAdvert(battery, time)) {
    return null;
  }
  return {
    left: {isInCase: battery.leftInCase, level: battery.left.level},
    right: {isInCase: battery.rightInCase, level: battery.right.level},
  };
}

/** Evaluated LEFT_BEHIND_DELAY_MS after a disconnect. Returns the keys of the buds left behind, if any. */
export function findLeftBehindBuds({battery, disconnectedAt, hasReconnected, isBluetoothEnabled}) {
  const budStates = getBudStates(battery, disconnectedAt);
  const isStillInRange = battery.advertAt >= disconnectedAt + STILL_IN_RANGE_DELAY_MS;
  if (budStates === null || hasReconnected || !isBluetoothEnabled || isStillInRange) {
    return [];
  }
  const outsideKeys = BUD_KEYS.filter(key => !budStates[key].isInCase);
  return outsideKeys.some(key => budStates[key].level > EMPTY_MAX_LEVEL) ? outsideKeys : [];
}
