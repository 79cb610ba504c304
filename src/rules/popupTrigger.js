import {SECOND_MS} from './time';

export const POPUP_TIMEOUT_MS = 8 * SECOND_MS;

const SAME_OPENING_MS = 15 * SECOND_MS;
// The frame that says "closed" is often missed, so this much silence also ends an opening.
const OPEN_LID_SILENCE_MS = 30 * SECOND_MS;

export const CLOSED_LID = {openFrameTime: null, counters: {}};

/** Returns the next `lid` state and whether this frame begins a new opening. */
export function applyLidFrame(lid, {lidOpen, lidCounter, senderSide}, time) {
  if (!lidOpen) {
    return {lid: lidOpen === null ? lid : CLOSED_LID, hasOpened: false};
  }
  // Each bud keeps its own counter.
  const hasCounterChanged = (lid.counters[senderSide] ?? lidCounter) !== lidCounter;
  const hasOpened = lid.openFrameTime === null || hasCounterChanged || time - lid.openFrameTime >= OPEN_LID_SILENCE_MS;
  const counters = {...(hasOpened ? {} : lid.counters), [senderSide]: lidCounter};
  return {lid: {openFrameTime: time, counters}, hasOpened};
}

/** Each trigger is `{cause, time}` with the cause 'connect' or 'lid'. Only reopening the lid repeats a popup early. */
export const isSameOpening = (previousTrigger, trigger) =>
  previousTrigger !== undefined &&
  trigger.time - previousTrigger.time <= SAME_OPENING_MS &&
  (previousTrigger.cause === 'connect' || trigger.cause === 'connect');
