import {MINUTE_MS} from '../time';
import {downsampleItems} from './downsample';

const MAX_SILENCE_MS = 30 * MINUTE_MS;
// A session is stamped a moment after the reading that starts it.
const SESSION_START_TOLERANCE_MS = MINUTE_MS;
// A level that is still being received is stored at least every 5 min.
const LEVEL_VALIDITY_MS = 5 * MINUTE_MS;

// Android reports a system level only when it changes, so silence inside a session is no gap.
const isWithinSession = (previous, next, periods) =>
  next.reading.source === 'system' &&
  periods.some(({start, end}) => start - SESSION_START_TOLERANCE_MS <= previous.time && next.time <= end);

function splitAtGaps(timedReadings, periods) {
  const runs = [];
  let startIndex = 0;
  timedReadings.forEach((current, index) => {
    const next = timedReadings[index + 1];
    if (!next || (next.time - current.time > MAX_SILENCE_MS && !isWithinSession(current, next, periods))) {
      runs.push(timedReadings.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  });
  return runs;
}

/**
 * The levels of component `key` in the ascending `timedReadings` (`{time, reading}`). The result's `timedReadings` are
 * those that have such a level, and its `segments` are the downsampled runs of `{time, level}` between the gaps.
 */
export function createSeries(key, {timedReadings, periods, bucketMs}) {
  const getLevel = timedReading => timedReading.reading[key];
  const knownReadings = timedReadings.filter(({reading}) => reading[key] !== null);
  const segments = splitAtGaps(knownReadings, periods).map(run =>
    downsampleItems(run, getLevel, bucketMs).map(item => ({time: item.time, level: getLevel(item)})),
  );
  return {key, timedReadings: knownReadings, segments};
}

export const getLatestLevel = series => series.segments.at(-1).at(-1).level;

/** The level of `series` at `time`, or null if none was received then. */
export function getLevelAt({key, timedReadings}, time) {
  const previous = timedReadings.findLast(timedReading => timedReading.time <= time);
  return previous && time - previous.time <= LEVEL_VALIDITY_MS ? previous.reading[key] : null;
}
