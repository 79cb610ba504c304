import {createSampleItems} from '../../dev/sampleData/createSampleItems';
import {DEFAULT_START_TIME} from '../../dev/fakes/virtualClock';
import {createRuntime} from '../../src/createRuntime';
import {selectDevice, selectDevices} from '../../src/redux/selectors/devices';
import {selectReadings, selectSessions} from '../../src/redux/selectors/history';
import {selectStorageStatus} from '../../src/redux/selectors/storage';
import {removeDevice, renameDevice} from '../../src/redux/thunks/devices';
import {retryStorage} from '../../src/redux/thunks/storage';
import {DAY_MS, MINUTE_MS} from '../../src/rules/time';
import {getStoredKeys, getStoredValue} from '../support/appQueries';
import {APPLE_DEVICE, HEADPHONES_DEVICE as DEVICE, createTestRuntime} from '../support/createTestRuntime';

const DEVICE_KEY = 'earmark/v1/devices/headphones';
const READINGS_KEY = 'earmark/v1/readings/headphones/2027-01-04';

const getReadingLevels = app => app.select(selectReadings, DEVICE.id).map(reading => reading.single);

async function createAppWithReadings(levels) {
  const app = await createTestRuntime({devices: [DEVICE, APPLE_DEVICE]});
  await app.connect(DEVICE);
  for (const level of levels) {
    await app.reportSystemLevel(DEVICE, level);
    await app.advance(MINUTE_MS);
  }
  await app.disconnect(DEVICE);
  return app;
}

/** Relaunches with `overrideMethods(keyValueStore)` in place of those methods of the store. */
async function relaunchWithStore(app, overrideMethods) {
  app.phone.killProcess();
  const {keyValueStore} = app.phone.services;
  Object.assign(keyValueStore, overrideMethods({...keyValueStore}));
  await app.launch();
}

async function relaunchWithUnreadableKey(app, unreadableKey) {
  const fault = {isActive: true};
  await relaunchWithStore(app, ({getItem}) => ({
    getItem: key => (fault.isActive && key === unreadableKey ? Promise.reject(new Error('Injected')) : getItem(key)),
  }));
  return fault;
}

describe('writing', () => {
  test('readings are stored under one key for each device and day', async () => {
    const app = await createAppWithReadings([90, 80]);
    expect(getStoredValue(app, READINGS_KEY)).toMatchObject([{single: 90, source: 'system'}, {single: 80}]);
  });

  test('a launch writes nothing', async () => {
    const app = await createAppWithReadings([90, 80]);
    const writes = app.phone.recordEffects('storageWrite', 'storageRemove');
    await app.relaunch();
    expect(writes).toEqual([]);
  });

  test('the last of several quick changes is the one stored', async () => {
    const app = await createAppWithReadings([]);
    await Promise.all(['One', 'Two', 'Three'].map(name => app.dispatch(renameDevice(DEVICE.id, name))));
    expect(getStoredValue(app, DEVICE_KEY).displayName).toBe('Three');
  });

  test('a write that fails once is retried without a banner', async () => {
    const app = await createAppWithReadings([]);
    await relaunchWithStore(app, ({setItem}) => ({
      setItem: jest.fn(setItem).mockRejectedValueOnce(new Error('Injected')),
    }));
    await app.dispatch(renameDevice(DEVICE.id, 'Desk'));
    expect([getStoredValue(app, DEVICE_KEY).displayName, app.select(selectStorageStatus).hasWriteFailure]).toEqual([
      'Desk',
      false,
    ]);
  });

  test('a write that fails twice shows the banner and keeps the change in memory', async () => {
    const app = await createAppWithReadings([]);
    app.phone.keyValueStore.setWriteFailing(true);
    const attempts = app.phone.recordEffects('storageWriteFailed');
    await app.dispatch(renameDevice(DEVICE.id, 'Desk'));
    expect(attempts).toHaveLength(2);
    expect(app.select(selectStorageStatus).hasWriteFailure).toBe(true);
    expect(app.select(selectDevice, DEVICE.id).displayName).toBe('Desk');
  });

  test('a failed write is completed within a minute of space becoming free', async () => {
    const app = await createAppWithReadings([]);
    app.phone.keyValueStore.setWriteFailing(true);
    await app.dispatch(renameDevice(DEVICE.id, 'Desk'));
    app.phone.keyValueStore.setWriteFailing(false);
    await app.advance(MINUTE_MS);
    expect([getStoredValue(app, DEVICE_KEY).displayName, app.select(selectStorageStatus).hasWriteFailure]).toEqual([
      'Desk',
      false,
    ]);
  });
});

describe('reading', () => {
  test('a key that cannot be read is not overwritten', async () => {
    const app = await createAppWithReadings([90, 80]);
    await relaunchWithUnreadableKey(app, READINGS_KEY);
    await app.connect(DEVICE);
    await app.reportSystemLevel(DEVICE, 70);
    expect([getStoredValue(app, READINGS_KEY).length, app.select(selectStorageStatus).hasReadFailure]).toEqual([
      2,
      true,
    ]);
  });

  test('an unreadable device is reported before the first screen', async () => {
    const app = await createAppWithReadings([90]);
    app.phone.killProcess();
    app.phone.setCallError('keyValueStore.getItem', new Error('Injected'));
    const {store, start} = createRuntime(app.phone.services);
    const statuses = [];
    store.subscribe(() => statuses.push(selectStorageStatus(store.getState())));
    await start();
    expect(statuses.find(status => status.loadStatus === 'ready').hasReadFailure).toBe(true);
  });

  test('a key that becomes readable is merged with the readings taken meanwhile', async () => {
    const app = await createAppWithReadings([90, 80]);
    const fault = await relaunchWithUnreadableKey(app, READINGS_KEY);
    await app.connect(DEVICE);
    await app.reportSystemLevel(DEVICE, 70);
    fault.isActive = false;
    await app.dispatch(retryStorage());
    expect(getStoredValue(app, READINGS_KEY).map(reading => reading.single)).toEqual([90, 80, 70]);
  });

  test('a device that becomes readable is connected as the system says', async () => {
    const app = await createAppWithReadings([90]);
    await app.connect(DEVICE);
    const fault = await relaunchWithUnreadableKey(app, DEVICE_KEY);
    await app.disconnect(DEVICE);
    fault.isActive = false;
    await app.dispatch(retryStorage());
    await app.advance();
    expect(app.select(selectDevice, DEVICE.id).connected).toBe(false);
  });

  test('a launch that cannot list the keys fails, and start() tries again', async () => {
    const app = await createAppWithReadings([90]);
    app.phone.keyValueStore.setReadFailing(true);
    await app.relaunch();
    expect(app.select(selectStorageStatus).loadStatus).toBe('failed');
    app.phone.keyValueStore.setReadFailing(false);
    await app.runtime.start();
    expect(app.select(selectDevices)).toHaveLength(2);
  });
});

describe('an invalid value', () => {
  async function relaunchWithInvalidReading() {
    const app = await createAppWithReadings([90, 80, 70]);
    const text = app.phone.keyValueStore.getItems().get(READINGS_KEY).replace('"single":80', '"single":180');
    app.phone.keyValueStore.getItems().set(READINGS_KEY, text);
    await app.relaunch();
    return {app, text};
  }

  test('is copied to a quarantine key, and a banner says so', async () => {
    const {app, text} = await relaunchWithInvalidReading();
    expect(app.phone.keyValueStore.getItems().get(`earmark/quarantine/${READINGS_KEY}#1`)).toBe(text);
    expect(app.select(selectStorageStatus).hasQuarantinedData).toBe(true);
  });

  test('does not keep the valid records beside it from loading', async () => {
    expect(getReadingLevels((await relaunchWithInvalidReading()).app)).toEqual([90, 70]);
  });

  test('is reported at one launch only', async () => {
    const {app} = await relaunchWithInvalidReading();
    await app.relaunch();
    expect(app.select(selectStorageStatus).hasQuarantinedData).toBe(false);
  });

  test('is not overwritten while its copy cannot be written', async () => {
    const app = await createAppWithReadings([90]);
    app.phone.keyValueStore.getItems().set(READINGS_KEY, '[{"id":');
    await relaunchWithStore(app, ({setItem}) => ({
      setItem: (key, text) => (key.includes('quarantine') ? Promise.reject(new Error('Injected')) : setItem(key, text)),
    }));
    await app.connect(DEVICE);
    await app.reportSystemLevel(DEVICE, 70);
    expect(app.phone.keyValueStore.getItems().get(READINGS_KEY)).toBe('[{"id":');
  });

  test('is removed with its device', async () => {
    const {app} = await relaunchWithInvalidReading();
    await app.dispatch(removeDevice(DEVICE.id));
    expect(getStoredKeys(app).filter(key => key.includes(DEVICE.id))).toEqual([]);
  });
});

describe('removing a device', () => {
  test('leaves no key of its own and every key of the others', async () => {
    const app = await createTestRuntime({storedItems: createSampleItems({time: DEFAULT_START_TIME})});
    const otherKeys = getStoredKeys(app).filter(key => !key.includes('sample-fast-pair'));
    await app.dispatch(removeDevice('sample-fast-pair'));
    expect(getStoredKeys(app)).toEqual(otherKeys);
  });

  test('is completed at the next launch if process death interrupted it', async () => {
    const app = await createAppWithReadings([90, 80]);
    app.phone.keyValueStore.getItems().delete(DEVICE_KEY);
    await app.relaunch();
    expect(getStoredKeys(app).filter(key => key.includes(DEVICE.id))).toEqual([]);
  });
});

describe('the purge', () => {
  test('runs daily while the process lives', async () => {
    const app = await createAppWithReadings([90, 80]);
    app.phone.clock.sleep(8 * DAY_MS);
    app.phone.screen.setOn(false);
    await app.advance();
    expect([getStoredKeys(app).includes(READINGS_KEY), app.select(selectSessions, DEVICE.id)]).toEqual([false, []]);
  });

  test('keeps the readings of a day that are younger than 7 days', async () => {
    const app = await createAppWithReadings([90, 80, 70]);
    app.phone.clock.setTime(DEFAULT_START_TIME + 7 * DAY_MS + MINUTE_MS / 2);
    await app.relaunch();
    expect(getReadingLevels(app)).toEqual([80, 70]);
  });
});
