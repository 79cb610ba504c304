import {z} from 'zod/v3';
import {TABLES} from '../../../src/storage/schemas';

const macAddress = z.string().toUpperCase();
const {popup, alerts} = TABLES.settings.schemasById;
const option = z.boolean().default(false);

const EVENT_FIELDS = {
  connect: {macAddress},
  disconnect: {macAddress},
  advertisement: {
    mac: macAddress,
    rssi: z.number(),
    manufacturerData: z.string().optional(),
    serviceData: z.string().optional(),
    name: z.string().optional(),
  },
  systemBattery: {macAddress, level: z.number().nullable()},
  playback: {isPlaying: z.boolean()},
  screen: {isOn: z.boolean()},
  location: {fix: z.object({lat: z.number(), lon: z.number(), accuracyM: z.number()}).nullable()},
  startFinder: {macAddress},
  removeDevice: {macAddress},
  kill: {},
  launch: {},
  snapshot: {},
};

const eventSchema = z.discriminatedUnion(
  'type',
  Object.entries(EVENT_FIELDS).map(([type, fields]) =>
    z.object({type: z.literal(type), atMs: z.number().min(0), ...fields}),
  ),
);

const scenarioSchema = z.object({
  devices: z.array(
    z.object({
      macAddress,
      displayName: z.string(),
      protocol: z.enum(['apple', 'fastPair', 'system']),
      modelId: z.string().optional(),
      color: z.number().optional(),
      autoPause: option,
      lastSeenEnabled: option,
      leftBehindEnabled: option,
    }),
  ),
  popupSettings: popup.partial().default({}),
  alertSettings: alerts.partial().default({}),
  widgets: z.array(TABLES.widgets.schema.omit({deviceId: true}).extend({macAddress})).default([]),
  events: z
    .array(eventSchema)
    .refine(
      events => events.every((event, index) => index === 0 || event.atMs >= events[index - 1].atMs),
      'Expected ascending atMs',
    ),
});

/** Throws an error that names the first invalid field. */
export function parseScenario(text) {
  // trim() also removes the byte order mark that some editors write.
  const {data, error} = scenarioSchema.safeParse(JSON.parse(text.trim()));
  if (error) {
    throw new Error(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
  }
  return data;
}
