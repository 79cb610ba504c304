import fc from 'fast-check';
import {dropSource} from '../../src/redux/actions';
import {startFinder} from '../../src/redux/slices/finder';
import {setMonitoringEnabled} from '../../src/redux/thunks/settings';
import {DAY_MS, MINUTE_MS} from '../../src/rules/time';
import {APPLE_DEVICE, FAST_PAIR_DEVICE, FOREIGN_ADDRESS, HEADPHONES_DEVICE, OWNER_ADDRESS} from './createTestRuntime';

export const PROPERTY_OPTIONS = {seed: 20270104, numRuns: 40};

export const ALL_DEVICES = [
  {...APPLE_DEVICE, autoPause: true, lastSeenEnabled: true, leftBehindEnabled: true},
  {...FAST_PAIR_DEVICE, lastSeenEnabled: true},
  HEADPHONES_DEVICE,
];

// The Apple device has the most features, so it gets the most events.
const deviceIndex = fc.constantFrom(0, 0, 0, 1, 2);
const level = fc.constantFrom(null, 0, 10, 80, 80, 80, 80, 100);
const position = fc.constantFrom('ear', 'ear', 'hand', 'case');

const EVENT_TYPES = {
  connect: {weight: 3, value: deviceIndex, apply: (app, index) => app.connect(ALL_DEVICES[index])},
  disconnect: {weight: 2, value: deviceIndex, apply: (app, index) => app.disconnect(ALL_DEVICES[index])},
  broadcast: {
    weight: 12,
    value: fc.record({
      index: deviceIndex,
      mac: fc.constantFrom(OWNER_ADDRESS, OWNER_ADDRESS, OWNER_ADDRESS, FOREIGN_ADDRESS),
      left: level,
      right: level,
      case: level,
      leftPosition: position,
      rightPosition: position,
      lidOpen: fc.boolean(),
    }),
    apply: (app, {index, ...state}) => app.broadcast(ALL_DEVICES[index], state),
  },
  systemLevel: {
    weight: 2,
    value: fc.tuple(deviceIndex, fc.double({min: -50, max: 300, noNaN: true})),
    apply: (app, [index, value]) => app.reportSystemLevel(ALL_DEVICES[index], value),
  },
  playback: {
    weight: 3,
    value: fc.constantFrom(true, true, false),
    apply: (app, isPlaying) => app.phone.media.setPlaying(isPlaying),
  },
  screen: {value: fc.boolean(), apply: (app, isOn) => app.phone.screen.setOn(isOn)},
  visibility: {value: fc.boolean(), apply: (app, isVisible) => app.phone.appState.setVisible(isVisible)},
  adapter: {
    value: fc.constantFrom(true, true, false),
    apply: (app, isEnabled) => app.phone.bluetooth.setEnabled(isEnabled),
  },
  monitoring: {
    value: fc.constantFrom(true, true, false),
    apply: (app, isEnabled) => app.dispatch(setMonitoringEnabled(isEnabled)),
  },
  dropSource: {value: deviceIndex, apply: (app, index) => app.dispatch(dropSource(ALL_DEVICES[index].id))},
  finder: {value: deviceIndex, apply: (app, index) => app.dispatch(startFinder(ALL_DEVICES[index].id))},
  wait: {weight: 2, value: fc.nat(10 * MINUTE_MS), apply: (app, durationMs) => app.advance(durationMs)},
  sleep: {value: fc.nat(DAY_MS), apply: (app, durationMs) => app.phone.clock.sleep(durationMs)},
  clockJump: {
    value: fc.integer({min: -2 * DAY_MS, max: 2 * DAY_MS}),
    apply: ({phone: {clock}}, offsetMs) => clock.setTime(clock.getTime() + offsetMs),
  },
  relaunch: {value: fc.constant(null), apply: app => app.relaunch()},
};

export const arbitraryEvents = fc.array(
  fc.oneof(
    ...Object.entries(EVENT_TYPES).map(([type, {weight = 1, value}]) => ({
      weight,
      arbitrary: fc.record({type: fc.constant(type), value}),
    })),
  ),
  {minLength: 20, maxLength: 60},
);

/** Applies the events in order, and calls `afterEvent` when each has settled. */
export async function applyEvents(app, events, afterEvent = () => {}) {
  for (const {type, value} of events) {
    await EVENT_TYPES[type].apply(app, value);
    await app.advance();
    afterEvent();
  }
}
