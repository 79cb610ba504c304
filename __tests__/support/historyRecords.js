import {toIsoString} from '../../src/rules/time';
import {getReadingsRowId} from '../../src/storage/keys';

/** A stored advertisement reading with no level, unless `fields` override that. `time` is in ms or local text. */
export function createReadingRecord(time, fields) {
  const at = toIsoString(time);
  return {
    id: `reading-${at}`,
    deviceId: 'device',
    left: null,
    right: null,
    case: null,
    single: null,
    leftCharging: false,
    rightCharging: false,
    caseCharging: false,
    singleCharging: false,
    source: 'advert',
    at,
    ...fields,
  };
}

/** A finished session that drains from 100 to 80, unless `fields` override that. */
export const createSessionRecord = (startTime, endTime, fields) => ({
  id: `session-${toIsoString(startTime)}`,
  deviceId: 'device',
  start: toIsoString(startTime),
  end: toIsoString(endTime),
  startLevel: 100,
  endLevel: 80,
  lastLevel: 80,
  lastReadingAt: toIsoString(endTime),
  componentKeys: ['left', 'right'],
  source: 'advert',
  ...fields,
});

/** The `tables` option of createTestRuntime that stores `readings` and `sessions` as those of `device`. */
export function createHistoryTables({id: deviceId}, {readings = [], sessions = []}) {
  const rows = {};
  readings
    .map(reading => ({...reading, deviceId}))
    .forEach(reading => (rows[getReadingsRowId(reading)] ??= []).push(reading));
  return {readings: rows, sessions: {[deviceId]: sessions.map(session => ({...session, deviceId}))}};
}
