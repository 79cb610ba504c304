import {selectRemainingMinutes} from '../../src/redux/selectors/battery';
import {selectSessions} from '../../src/redux/selectors/history';
import {getSessionDurationMs} from '../../src/rules/sessions';
import {HOUR_MS, MINUTE_MS} from '../../src/rules/time';
import {
  FAST_PAIR_DEVICE as DEVICE,
  HEADPHONES_DEVICE,
  OPEN_CASE,
  createTestRuntime,
} from '../support/createTestRuntime';

/** Each session as [minutes or 'open', startLevel, endLevel]. */
const describeSessions = app =>
  app
    .select(selectSessions, DEVICE.id)
    .map(session => [
      session.end === null ? 'open' : Math.round(getSessionDurationMs(session) / MINUTE_MS),
      session.startLevel,
      session.endLevel,
    ]);

/** Connects and broadcasts each state for 2 min. */
async function listenThrough(states) {
  const app = await createTestRuntime({devices: [DEVICE]});
  await app.connect(DEVICE);
  for (const state of states) {
    await app.broadcast(DEVICE, {...state, seconds: 120});
  }
  return app;
}

const FALLING_LEVELS = [
  {left: 80, right: 75},
  {left: 78, right: 72},
];

test('a session follows the lower bud and ends at the disconnect', async () => {
  const app = await listenThrough(FALLING_LEVELS);
  await app.disconnect(DEVICE);
  expect(describeSessions(app)).toEqual([[4, 75, 72]]);
});

test('putting one bud in the case starts a new session', async () => {
  const app = await listenThrough([...FALLING_LEVELS, {left: 78, right: 72, rightPosition: 'case'}]);
  expect(describeSessions(app)).toEqual([
    [4, 75, 72],
    ['open', 78, null],
  ]);
});

test('a rising level starts a new session', async () => {
  const app = await listenThrough([...FALLING_LEVELS, {left: 78, right: 73}]);
  expect(describeSessions(app)).toEqual([
    [4, 75, 72],
    ['open', 73, null],
  ]);
});

test('buds in the case have no session', async () => {
  expect(describeSessions(await listenThrough([{left: 80, right: 75, ...OPEN_CASE}]))).toEqual([]);
});

test('a session shorter than 1 min is discarded', async () => {
  const app = await listenThrough([]);
  await app.broadcast(DEVICE, {left: 80, right: 75, seconds: 50});
  await app.disconnect(DEVICE);
  expect(describeSessions(app)).toEqual([]);
});

test('after process death the open session ends at its last reading', async () => {
  const app = await listenThrough(FALLING_LEVELS);
  app.phone.killProcess();
  await app.advance(10 * MINUTE_MS);
  await app.launch();
  expect(describeSessions(app)).toEqual([[2, 75, 72]]);
});

test('a session whose advertisements stopped long before the disconnect ends at its last reading', async () => {
  const app = await listenThrough(FALLING_LEVELS);
  await app.advance(2 * HOUR_MS);
  await app.disconnect(DEVICE);
  expect(describeSessions(app)).toEqual([[2, 75, 72]]);
});

test('the remaining time is the level divided by the drain rate', async () => {
  const app = await createTestRuntime({devices: [HEADPHONES_DEVICE]});
  for (const startLevel of [100, 80, 60]) {
    await app.connect(HEADPHONES_DEVICE);
    await app.reportSystemLevel(HEADPHONES_DEVICE, startLevel);
    await app.advance(HOUR_MS);
    await app.reportSystemLevel(HEADPHONES_DEVICE, startLevel - 10);
    await app.disconnect(HEADPHONES_DEVICE);
  }
  expect(app.select(selectRemainingMinutes, HEADPHONES_DEVICE.id)).toBe(300);
});
