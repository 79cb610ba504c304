import moment from 'moment';
import {getActiveLevel} from '../../src/rules/activeLevel';
import {EMPTY_BATTERY, applyFrame, applySystemLevel, createReading} from '../../src/rules/battery';
import {applyActiveLevel, endOpenSession} from '../../src/rules/sessions';
import {DAY_MS, HISTORY_DAY_COUNT, HOUR_MS, MINUTE_MS} from '../../src/rules/time';
import {getReadingsRowId} from '../../src/storage/keys';
import {decodeAdvertisement} from '../../src/protocols/decodeAdvertisement';
import {encodeFastPairFrame} from '../encoders/fastPairFrame';
import {SAMPLE_DEVICES} from '../simulator/sampleDevices';
import {createDeviceRecord, createSettingsTable, createStoredItems, indexBy} from './storedItems';

const READING_INTERVAL_MS = 5 * MINUTE_MS;
const CASE_COST_PER_POINT = 0.22;
const CASE_RECHARGE_LEVEL = 35;

// `startHours` are local. `minutes` has one listening duration for each day, oldest first.
const PROFILES = [
  {
    record: {id: 'sample-apple', displayName: 'Gym buds', lastSeenEnabled: true, autoPause: true},
    identity: SAMPLE_DEVICES.apple,
    levelStep: 10,
    drainPerHour: 17,
    startHours: [7.5, 17.25],
    minutes: [80, 125, 55, 110, 145, 45, 70],
  },
  {
    record: {id: 'sample-fast-pair', displayName: 'Commute buds', lastSeenEnabled: true},
    identity: SAMPLE_DEVICES.fastPair,
    levelStep: 1,
    drainPerHour: 13,
    startHours: [12.5],
    minutes: [95, 60, 150, 0, 120, 170, 0],
  },
  {
    record: {id: 'sample-headphones', displayName: 'Studio'},
    identity: SAMPLE_DEVICES.headphones,
    levelStep: 1,
    drainPerHour: 5,
    startHours: [20],
    minutes: [150, 190, 120, 200, 170, 155, 0],
  },
];

export const SAMPLE_DEVICE_IDS = {apple: 'sample-apple', fastPair: 'sample-fast-pair', headphones: 'sample-headphones'};

/** Feeds simulated levels through the app's own rules, so that the stored rows are ones that it could have written. */
function createRecorder({record: {id: deviceId}, levelStep}) {
  const history = {battery: EMPTY_BATTERY, sessions: [], readings: []};
  const roundLevel = level => (level === null ? null : Math.floor(level / levelStep) * levelStep);

  function decodeLevels({left, right, caseLevel = null, ...state}) {
    const levels = {left: roundLevel(left), right: roundLevel(right), case: roundLevel(caseLevel)};
    return decodeAdvertisement(encodeFastPairFrame({...levels, ...state}));
  }

  function recordLevels(time, levels) {
    const id = `${deviceId}-${time}`;
    const source = 'single' in levels ? 'system' : 'advert';
    const battery =
      source === 'system'
        ? applySystemLevel(history.battery, levels.single, time)
        : applyFrame(history.battery, decodeLevels(levels), time);
    history.battery = {...battery, readingAt: time};
    history.readings.push(createReading({id, deviceId, battery, source, time}));
    history.sessions = applyActiveLevel(history.sessions, {
      id,
      deviceId,
      activeLevel: getActiveLevel(battery, time),
      time,
    });
  }

  const endSession = () => {
    history.sessions = endOpenSession(history.sessions, null);
  };

  return {history, recordLevels, endSession};
}

function getListeningPeriods({startHours, minutes}, time) {
  return minutes
    .flatMap((minuteCount, dayIndex) => {
      const day = moment(time)
        .startOf('day')
        .subtract(HISTORY_DAY_COUNT - 1 - dayIndex, 'days');
      return startHours.map(hour => ({start: day.valueOf() + hour * HOUR_MS, durationMs: minuteCount * MINUTE_MS}));
    })
    .filter(({start, durationMs}) => durationMs > 0 && start + durationMs + HOUR_MS < time);
}

function simulateHeadphones(profile, periods, {recordLevels, endSession}) {
  let level = 100;
  periods.forEach(({start, durationMs}) => {
    for (let offsetMs = 0; offsetMs <= durationMs; offsetMs += READING_INTERVAL_MS) {
      recordLevels(start + offsetMs, {single: level - (profile.drainPerHour * offsetMs) / HOUR_MS});
    }
    level -= (profile.drainPerHour * durationMs) / HOUR_MS;
    endSession();
  });
}

function simulateEarbuds(profile, periods, {recordLevels, endSession}) {
  const inCase = {leftPosition: 'case', rightPosition: 'case'};
  let caseLevel = 90;
  periods.forEach(({start, durationMs}) => {
    const caseCharging = caseLevel < CASE_RECHARGE_LEVEL;
    caseLevel = caseCharging ? 100 : caseLevel;
    recordLevels(start - MINUTE_MS, {left: 100, right: 100, caseLevel, caseCharging, ...inCase});
    const getBudLevels = offsetMs => {
      const drop = (profile.drainPerHour * offsetMs) / HOUR_MS;
      return {left: 100 - drop, right: 100 - drop * 1.15};
    };
    for (let offsetMs = 0; offsetMs <= durationMs; offsetMs += READING_INTERVAL_MS) {
      recordLevels(start + offsetMs, getBudLevels(offsetMs));
    }
    const {left, right} = getBudLevels(durationMs);
    recordLevels(start + durationMs + MINUTE_MS, {left, right, caseLevel, ...inCase});
    endSession();
    caseLevel -= (100 - right) * CASE_COST_PER_POINT;
  });
}

/** Returns the stored keys and texts of three devices that were used for the week before `time`. */
export function createSampleItems({time}) {
  const tables = {settings: createSettingsTable(), batteries: {}, sessions: {}, readings: {}};
  const devices = PROFILES.map((profile, index) => {
    const {macAddress, protocol, modelId, name} = profile.identity;
    const recorder = createRecorder(profile);
    const simulateUse = protocol === 'system' ? simulateHeadphones : simulateEarbuds;
    simulateUse(profile, getListeningPeriods(profile, time), recorder);

    const {battery, sessions, readings} = recorder.history;
    tables.batteries[profile.record.id] = battery;
    tables.sessions[profile.record.id] = sessions;
    readings.forEach(reading => (tables.readings[getReadingsRowId(reading)] ??= []).push(reading));
    const createdTime = time - HISTORY_DAY_COUNT * DAY_MS + index;
    return createDeviceRecord({macAddress, protocol, modelId, bluetoothName: name, ...profile.record}, createdTime);
  });

  const deviceId = SAMPLE_DEVICE_IDS.fastPair;
  const at = new Date(tables.batteries[deviceId].readingAt).toISOString();
  const lastSeen = {[deviceId]: {deviceId, lat: 48.8443, lon: 2.3744, accuracyM: 18, at, budStates: null}};
  return createStoredItems({...tables, devices: indexBy(devices, 'id'), lastSeen});
}
