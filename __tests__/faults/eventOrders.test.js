import fc from 'fast-check';
import {selectDevices} from '../../src/redux/selectors/devices';
import {selectReadings, selectSessions} from '../../src/redux/selectors/history';
import {selectStorageStatus} from '../../src/redux/selectors/storage';
import {COMPONENT_KEYS} from '../../src/rules/battery';
import {getSessionDurationMs, isSessionOpen} from '../../src/rules/sessions';
import {ALL_DEVICES, PROPERTY_OPTIONS, applyEvents, arbitraryEvents} from '../support/arbitraryEvents';
import {createTestRuntime} from '../support/createTestRuntime';
import {failOnConsoleErrors} from '../support/failOnConsoleErrors';

failOnConsoleErrors();

const selectAll = (app, selector) => ALL_DEVICES.flatMap(device => app.select(selector, device.id));

/** Runs `verifyEvents(app, events)` for arbitrary event orders, each on a new app. */
const assertForEventOrders = verifyEvents =>
  fc.assert(
    fc.asyncProperty(arbitraryEvents, async events => {
      const app = await createTestRuntime({devices: ALL_DEVICES});
      app.phone.location.setFix({lat: 10, lon: 20, accuracyM: 30});
      await app.connect(ALL_DEVICES[0]);
      await verifyEvents(app, events);
    }),
    PROPERTY_OPTIONS,
  );

test('no stored level is outside 0-100', async () => {
  const storedLevels = new Set();
  await assertForEventOrders(async (app, events) => {
    await applyEvents(app, events);
    selectAll(app, selectReadings).forEach(reading =>
      COMPONENT_KEYS.forEach(key => storedLevels.add(reading[key] ?? 0)),
    );
    expect([...storedLevels].filter(level => !Number.isInteger(level) || level < 0 || level > 100)).toEqual([]);
  });
  expect([...storedLevels]).toEqual(expect.arrayContaining([10, 100]));
});

test('a disconnected device has no open session', () =>
  assertForEventOrders((app, events) =>
    applyEvents(app, events, () => {
      const disconnectedDevices = app
        .select(selectDevices)
        .filter(device => !app.phone.bluetooth.isConnected(device.macAddress));
      expect(
        disconnectedDevices.flatMap(device => app.select(selectSessions, device.id)).filter(isSessionOpen),
      ).toEqual([]);
    }),
  ));

test('a finished session lasts at least 1 min and does not gain charge', () =>
  assertForEventOrders(async (app, events) => {
    await applyEvents(app, events);
    const finishedSessions = selectAll(app, selectSessions).filter(session => !isSessionOpen(session));
    const isInvalid = session => getSessionDurationMs(session) < 60000 || session.endLevel > session.startLevel;
    expect(finishedSessions.filter(isInvalid)).toEqual([]);
  }));

test('every play follows a pause', async () => {
  let playCount = 0;
  await assertForEventOrders(async (app, events) => {
    const effects = app.phone.recordEffects('mediaPause', 'mediaPlay');
    await applyEvents(app, events);
    const typesBeforePlay = effects.flatMap(({type}, index) =>
      type === 'mediaPlay' ? [effects[index - 1]?.type] : [],
    );
    playCount += typesBeforePlay.length;
    expect(typesBeforePlay.filter(type => type !== 'mediaPause')).toEqual([]);
  });
  expect(playCount).toBeGreaterThan(0);
});

test('everything that was stored passes validation at the next launch', () =>
  assertForEventOrders(async (app, events) => {
    await applyEvents(app, events);
    await app.relaunch();
    expect([...app.phone.keyValueStore.getItems().keys()].filter(key => key.includes('quarantine'))).toEqual([]);
    expect(app.select(selectStorageStatus)).toMatchObject({loadStatus: 'ready', hasReadFailure: false});
  }));
