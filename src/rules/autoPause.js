import {MINUTE_MS} from './time';

export const RESUME_TIMEOUT_MS = 5 * MINUTE_MS;

// After a longer silence a lower count may be old news, and pausing would interrupt playback that began since.
const MAX_FRAME_GAP_MS = MINUTE_MS;

export const INITIAL_WORN_STATE = {pairId: null, confirmedCount: null, latestCount: null, time: 0};

/** A count of worn buds is confirmed by two consecutive frames of one pair; one frame is noise. */
export function applyWornCount(wornState, {pairId, wornCount, time}) {
  const isContinuous = pairId === wornState.pairId && time - wornState.time <= MAX_FRAME_GAP_MS;
  const {confirmedCount, latestCount} = isContinuous ? wornState : INITIAL_WORN_STATE;
  return {pairId, confirmedCount: wornCount === latestCount ? wornCount : confirmedCount, latestCount: wornCount, time};
}

/**
 * Returns 'pause', 'play' or null for a step from `previousState` to `wornState`.
 * `pendingPlay` is null, or the `{wornCount, time}` from before the app's own pause.
 */
export function getMediaCommand({previousState, wornState, isPlaying, pendingPlay}) {
  const {confirmedCount, time} = wornState;
  if (confirmedCount === null) {
    return null;
  }
  if (pendingPlay !== null) {
    return confirmedCount >= pendingPlay.wornCount && time - pendingPlay.time <= RESUME_TIMEOUT_MS ? 'play' : null;
  }
  return isPlaying && confirmedCount < previousState.confirmedCount ? 'pause' : null;
}
