import {z} from 'zod/v3';
import {MAX_LOW_THRESHOLD, MIN_LOW_THRESHOLD} from '../rules/alerts';
import {COMPONENT_KEYS} from '../rules/battery';

const id = z.string().min(1);
const flag = z.boolean();
const level = z.number().int().min(0).max(100);
const nullableLevel = level.nullable();
const nullableTime = z.number().finite().nullable();
const isoTime = z.string().datetime();
const source = z.enum(['advert', 'system']);

const device = z.object({
  id,
  macAddress: z.string().min(1),
  displayName: z.string().min(1),
  bluetoothName: z.string().nullable(),
  protocol: z.enum(['apple', 'fastPair', 'system']),
  modelKey: z.string(),
  modelId: z.string().nullable(),
  color: z.number().int().nullable(),
  formFactor: z.enum(['earbuds', 'headphones']),
  capabilities: z.object({splitBattery: flag, caseFull: flag, earDetect: flag, inCaseDetect: flag}),
  connected: flag,
  lastSeenEnabled: flag,
  autoPause: flag,
  leftBehindEnabled: flag,
  createdAt: isoTime,
});

const component = z.object({
  level: nullableLevel,
  lastKnownLevel: nullableLevel,
  isCharging: flag,
  receivedAt: nullableTime,
});

const battery = z.object({
  left: component,
  right: component,
  case: component,
  single: component,
  leftInCase: flag.nullable(),
  rightInCase: flag.nullable(),
  singleSource: source.nullable(),
  singleChargingAt: nullableTime,
  advertAt: nullableTime,
  readingAt: nullableTime,
});

const reading = z.object({
  id,
  deviceId: id,
  left: nullableLevel,
  right: nullableLevel,
  case: nullableLevel,
  single: nullableLevel,
  leftCharging: flag,
  rightCharging: flag,
  caseCharging: flag,
  singleCharging: flag,
  source,
  at: isoTime,
});

const session = z.object({
  id,
  deviceId: id,
  start: isoTime,
  end: isoTime.nullable(),
  startLevel: level,
  endLevel: nullableLevel,
  componentKeys: z.array(z.enum(COMPONENT_KEYS)),
  source,
  lastLevel: level,
  lastReadingAt: isoTime,
});

const budState = z.object({isInCase: flag, level: nullableLevel});

const lastSeen = z.object({
  deviceId: id,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().finite().min(0),
  at: isoTime,
  budStates: z.object({left: budState, right: budState}).nullable(),
});

const widget = z.object({
  widgetId: z.number().int(),
  deviceId: id.nullable(),
  size: z.enum(['s', 'm', 'l']),
  appearance: z.enum(['light', 'dark', 'theme']),
  layout: z.enum(['rings', 'bars', 'case']),
});

const SETTINGS_SCHEMAS = {
  popup: z.object({
    enabled: flag,
    style: z.enum(['full', 'mini']),
    theme: z.enum(['classic', 'aurora', 'midnight', 'ocean', 'mint', 'sunset', 'photo']),
    photoPath: z.string().nullable(),
    overlayGranted: flag,
  }),
  alerts: z.object({
    lowEnabled: flag,
    lowThreshold: z.number().int().min(MIN_LOW_THRESHOLD).max(MAX_LOW_THRESHOLD),
    caseFullEnabled: flag,
    lowCaseEnabled: flag,
    lastLowAlertAt: isoTime.nullable(),
  }),
  app: z.object({isOnboarded: flag, isMonitoringEnabled: flag, isFinderMuted: flag}),
};

/**
 * Each table maps a row id to one stored value. `isList` values are arrays of `schema`. The row id of a
 * `belongsToDevice` table starts with the device id. Tables are written in this order, devices first.
 */
export const TABLES = {
  devices: {schema: device},
  settings: {schemasById: SETTINGS_SCHEMAS},
  widgets: {schema: widget},
  lastSeen: {schema: lastSeen, belongsToDevice: true},
  missedFixes: {schema: z.object({at: isoTime.nullable()}), belongsToDevice: true},
  alertStates: {schema: z.object({lowBattery: flag, caseFull: flag, lowCase: flag}), belongsToDevice: true},
  batteries: {schema: battery, belongsToDevice: true},
  sessions: {schema: session, isList: true, belongsToDevice: true},
  readings: {schema: reading, isList: true, belongsToDevice: true},
};
