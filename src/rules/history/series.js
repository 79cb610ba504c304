import {MINUTE_MS} from '../time';
import {downsamplePoints} from './downsample';

const MAX_SILENCE_MS = 30 * MINUTE_MS;
// A session is stamped a moment after the reading that starts it.
const SESSION_START_TOLERANCE_MS = MINUTE_MS;
// A level that is still being received is stored at least every 5 min.
const LEVEL_VALIDITY_MS = 5 * MINUTE_MS;

// Android reports a system level only when it changes, so silence inside a session is no gap.
const isContinuous = (previousPoint, point, periods) =>
  point.time - previousPoint.time <= MAX_SILENCE_MS ||
  (point.source === 'system' &&
    periods.some(({start, end}) => start - SESSION_START_TOLERANCE_MS <= previousPoint.time && point.time <= end));

function splitAtGaps(points, periods) {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || !isContinuous(points[index - 1], point, periods)) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
}

/**
 * The levels of component `key` in the ascending `timedReadings` (`{time, reading}`). `points` has every
 * `{time, level, source}`; `segments` has the downsampled runs of points between the gaps.
 */
export function createSeries(key, {timedReadings, periods, bucketMs}) {
  const points = timedReadings
    .filter(({reading}) => reading[key] !== null)
    .map(({time, reading}) => ({time, level: reading[key], source: reading.source}));
  return {key, points, segments: splitAtGaps(points, periods).map(segment => downsamplePoints(segment, bucketMs))};
}

/** The level of `series` at `time`, or null if none was received then. */
export function getLevelAt(series, time) {
  const point = series.points.findLast(candidate => candidate.time <= time);
  return point && time - point.time <= LEVEL_VALIDITY_MS ? point.level : null;
}
