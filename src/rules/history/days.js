import moment from 'moment';
import {HISTORY_DAY_COUNT} from '../time';

/** The local days that end with the day of `time`, oldest first, as `{start, end}` in ms. A day lasts 23 to 25 h. */
export function getHistoryDays(time) {
  const getMidnight = dayOffset => moment(time).add(dayOffset, 'days').startOf('day').valueOf();
  return Array.from({length: HISTORY_DAY_COUNT}, (_, dayIndex) => {
    const dayOffset = dayIndex + 1 - HISTORY_DAY_COUNT;
    return {start: getMidnight(dayOffset), end: getMidnight(dayOffset + 1)};
  });
}

const QUARTER_START_HOURS = [0, 6, 12, 18];

/** Splits `day` at 06:00, 12:00 and 18:00 local time. */
export function getDayQuarters(day) {
  const startTimes = QUARTER_START_HOURS.map(hour => moment(day.start).hour(hour).valueOf());
  return startTimes.map((start, index) => ({start, end: startTimes[index + 1] ?? day.end}));
}
