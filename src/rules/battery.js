import {MINUTE_MS, SECOND_MS, toIsoString} from './time';

export const BUD_KEYS = ['left', 'right'];
export const COMPONENT_KEYS = ['left', 'right', 'case', 'single'];

const UNKNOWN_LEVEL_DELAY_MS = 10 * SECOND_MS;
const READING_INTERVAL_MS = 5 * MINUTE_MS;
const STALE_AGE_MS = 30 * MINUTE_MS;
const ADVERT_PRECEDENCE_MS = 5 * MINUTE_MS;

const EMPTY_COMPONENT = {level: null, lastKnownLevel: null, isCharging: false, receivedAt: null};

/** The latest knowledge about one device. Every `...At` field is a time in ms, or null if it never happened. */
export const EMPTY_BATTERY = {
  left: EMPTY_COMPONENT,
  right: EMPTY_COMPONENT,
  case: EMPTY_COMPONENT,
  single: EMPTY_COMPONENT,
  leftInCase: null,
  rightInCase: null,
  singleSource: null,
  singleChargingAt: null,
  advertAt: null,
  readingAt: null,
};

/** Also true when `pastTime` lies that far ahead, which happens after the clock was set back. */
const hasElapsed = (durationMs, pastTime, time) => pastTime === null || Math.abs(time - pastTime) >= durationMs;

function createComponent(level, isCharging, time) {
  const clampedLevel = Math.min(100, Math.max(0, Math.round(level)));
  return {level: clampedLevel, lastKnownLevel: clampedLevel, isCharging, receivedAt: time};
}

// The buds broadcast separately and one may not know a level, so one frame without it does not clear it.
function updateComponent(component, level, isCharging, time) {
  if (level !== null) {
    return createComponent(level, isCharging, time);
  }
  if (component.level !== null && hasElapsed(UNKNOWN_LEVEL_DELAY_MS, component.receivedAt, time)) {
    return {...component, level: null, isCharging: false};
  }
  return component;
}

/** `chargingHoldMs` bridges the interval for which a model clears its charging bit during a charge. */
export function applyFrame(battery, frame, time, chargingHoldMs = 0) {
  const hasSingle = frame.single !== null;
  const isSingleCharging = frame.singleCharging || !hasElapsed(chargingHoldMs, battery.singleChargingAt, time);
  const remainingSingleSource = battery.singleSource === 'system' ? 'system' : null;
  return {
    left: updateComponent(battery.left, frame.left, frame.leftCharging, time),
    right: updateComponent(battery.right, frame.right, frame.rightCharging, time),
    case: updateComponent(battery.case, frame.case, frame.caseCharging, time),
    single: hasSingle ? createComponent(frame.single, isSingleCharging, time) : battery.single,
    leftInCase: frame.leftInCase,
    rightInCase: frame.rightInCase,
    singleSource: hasSingle ? 'advert' : remainingSingleSource,
    singleChargingAt: frame.singleCharging ? time : battery.singleChargingAt,
    advertAt: time,
    readingAt: battery.readingAt,
  };
}

export const hasRecentAdvert = (battery, time) => !hasElapsed(ADVERT_PRECEDENCE_MS, battery.advertAt, time);

/**
 * While advertisements arrive, returns `battery` itself for an unchanged `level`, and for a model that advertises
 * `single`: the two sources round differently.
 */
export function applySystemLevel(battery, level, time) {
  if (hasRecentAdvert(battery, time) && (battery.singleSource === 'advert' || battery.single.level === level)) {
    return battery;
  }
  return {...battery, single: createComponent(level, false, time), singleSource: 'system'};
}

const isSameValue = (first, second) => first.level === second.level && first.isCharging === second.isCharging;

export const isReadingDue = (previousBattery, battery, time) =>
  COMPONENT_KEYS.some(key => !isSameValue(previousBattery[key], battery[key])) ||
  hasElapsed(READING_INTERVAL_MS, previousBattery.readingAt, time);

/** A reading holds only what its `source` supplied, so that history never repeats an old level as a new one. */
export function createReading({id, deviceId, battery, source, time}) {
  const {left, right, case: caseComponent} = source === 'advert' ? battery : EMPTY_BATTERY;
  const {single} = source === battery.singleSource ? battery : EMPTY_BATTERY;
  return {
    id,
    deviceId,
    left: left.level,
    right: right.level,
    case: caseComponent.level,
    single: single.level,
    leftCharging: left.isCharging,
    rightCharging: right.isCharging,
    caseCharging: caseComponent.isCharging,
    singleCharging: single.isCharging,
    source,
    at: toIsoString(time),
  };
}

/** Returns when the newest of `components` was received, or null if none was. */
export function getNewestReceivedAt(components) {
  const times = components.map(component => component.receivedAt).filter(receivedAt => receivedAt !== null);
  return times.length > 0 ? Math.max(...times) : null;
}

export const hasLevelSince = (battery, time) => COMPONENT_KEYS.some(key => battery[key].receivedAt >= time);

/** The component as it is shown at `time`. */
export function getComponentState({level, lastKnownLevel, isCharging, receivedAt}, time) {
  const isStale = receivedAt !== null && time - receivedAt > STALE_AGE_MS;
  return {level, lastKnownLevel, isCharging: isCharging && !isStale, isStale, receivedAt};
}

/** After the clock was set back, a level received "in the future" would stay fresh until the clock caught up. */
export function clampReceivedTimes(battery, time) {
  const futureKeys = COMPONENT_KEYS.filter(key => battery[key].receivedAt > time);
  return futureKeys.reduce((result, key) => ({...result, [key]: {...result[key], receivedAt: time}}), battery);
}
