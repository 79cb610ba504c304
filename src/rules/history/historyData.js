import {COMPONENT_KEYS} from '../battery';
import {DAY_MS, MINUTE_MS} from '../time';
import {getHistoryDays} from './days';
import {isFullCharge} from './fullCharge';
import {getListeningMs, getListeningPeriods} from './listeningTime';
import {createSeries} from './series';

// The store's clock advances once a minute. A reading further ahead was stored before the clock was set back.
const MAX_CLOCK_LAG_MS = 2 * MINUTE_MS;
// A bucket is about 2 dp wide.
const BUCKET_COUNT = 168;

const sortPastReadings = (readings, clockTime) =>
  readings
    .map(reading => ({time: Date.parse(reading.at), reading}))
    .filter(({time}) => time <= clockTime + MAX_CLOCK_LAG_MS)
    .sort((first, second) => first.time - second.time);

/**
 * What History shows for the last 7 local days. All times are in ms.
 * - `time`: the later of `clockTime` and the newest reading
 * - `days`: `{start, end, listeningMs}`, oldest first
 * - `chartDays`: `{start, end}` from the day of the oldest reading, so that a new device's history fills the chart
 * - `series`: see createSeries; one for each component that has a level
 * - `lastFullChargeTime`: null if there is none
 */
export function getHistoryData({readings, sessions, hasSplitBattery, clockTime}) {
  const pastReadings = sortPastReadings(readings, clockTime);
  const time = Math.max(clockTime, pastReadings.at(-1)?.time ?? clockTime);
  const days = getHistoryDays(time);
  const timedReadings = pastReadings.filter(timedReading => timedReading.time >= days[0].start);
  const periods = getListeningPeriods(sessions, time);
  const chartDays = days.filter(day => day.end > (timedReadings[0]?.time ?? time));
  const bucketMs = (chartDays.length * DAY_MS) / BUCKET_COUNT;

  return {
    time,
    days: days.map(day => ({...day, listeningMs: getListeningMs(periods, day)})),
    chartDays,
    series: COMPONENT_KEYS.map(key => createSeries(key, {timedReadings, periods, bucketMs})).filter(
      ({segments}) => segments.length > 0,
    ),
    lastFullChargeTime: timedReadings.findLast(({reading}) => isFullCharge(reading, hasSplitBattery))?.time ?? null,
  };
}
