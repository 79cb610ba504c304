import fc from 'fast-check';
import {selectReadings, selectSessions} from '../../src/redux/selectors/history';
import {selectFinder} from '../../src/redux/selectors/search';
import {startFinder} from '../../src/redux/slices/finder';
import {getSessionDurationMs} from '../../src/rules/sessions';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/rules/time';
import {getComponent, getLevels} from '../support/appQueries';
import {PROPERTY_OPTIONS} from '../support/arbitraryEvents';
import {APPLE_DEVICE as DEVICE, createTestRuntime} from '../support/createTestRuntime';

const backwardOffset = fc.integer({min: -400 * DAY_MS, max: -HOUR_MS});
// A forward jump of a week cannot be told from a week that passed, after which the purge applies.
const offset = fc.oneof(backwardOffset, fc.integer({min: HOUR_MS, max: 6 * DAY_MS}));

/** Runs `verifyApp(app)` after 2 min of listening and a clock jump by each arbitrary offset. */
const assertAfterJump = (arbitraryOffset, verifyApp, prepareApp) =>
  fc.assert(
    fc.asyncProperty(arbitraryOffset, async offsetMs => {
      const app = await createTestRuntime({devices: [DEVICE]});
      await app.connect(DEVICE);
      await app.broadcast(DEVICE, {left: 90, right: 90, seconds: 120});
      await app.broadcast(DEVICE, {left: 80, right: 80});
      prepareApp?.(app);
      app.phone.clock.setTime(app.phone.clock.getTime() + offsetMs);
      await verifyApp(app);
    }),
    {...PROPERTY_OPTIONS, numRuns: 10},
  );

test('new levels still arrive', () =>
  assertAfterJump(offset, async app => {
    await app.broadcast(DEVICE, {left: 70, right: 80, seconds: 30});
    expect(getLevels(app, DEVICE)).toEqual([70, 80, null]);
  }));

test('no reading is lost, also across a relaunch', () =>
  assertAfterJump(offset, async app => {
    await app.relaunch();
    expect(app.select(selectReadings, DEVICE.id).map(reading => reading.left)).toEqual([90, 80]);
  }));

test('the jump does not count as listening time', () =>
  assertAfterJump(offset, async app => {
    await app.disconnect(DEVICE);
    expect(
      app.select(selectSessions, DEVICE.id).map(session => Math.round(getSessionDurationMs(session) / MINUTE_MS)),
    ).toEqual([2]);
  }));

test('a level becomes stale although it was received in the future', () =>
  assertAfterJump(backwardOffset, async app => {
    await app.advance(33 * MINUTE_MS);
    expect(getComponent(app, DEVICE, 'left').isStale).toBe(true);
  }));

test('a search still ends after 2 min', () =>
  assertAfterJump(
    offset,
    async app => {
      await app.advance(122000);
      expect(app.select(selectFinder).status).toBe('ended');
    },
    app => app.dispatch(startFinder(DEVICE.id)),
  ));
