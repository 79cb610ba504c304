import {dropSource} from '../../src/redux/actions';
import {
  selectDeviceSummary,
  selectIsReadingOverdue,
  selectPhoneReportedComponent,
} from '../../src/redux/selectors/battery';
import {selectDevice} from '../../src/redux/selectors/devices';
import {selectReadings} from '../../src/redux/selectors/history';
import {HOUR_MS, MINUTE_MS} from '../../src/rules/time';
import {createDeviceRecord} from '../../dev/sampleData/storedItems';
import {SAMPLE_DEVICES} from '../../dev/simulator/sampleDevices';
import {getComponent, getLevels} from '../support/appQueries';
import {
  APPLE_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_ADDRESS,
  HEADPHONES_DEVICE,
  OPEN_CASE,
  createTestRuntime,
} from '../support/createTestRuntime';

const WORN = {left: 80, right: 70};

async function createConnectedApp(device, otherDevices = []) {
  const app = await createTestRuntime({devices: [device, ...otherDevices]});
  await app.connect(device);
  return app;
}

function countDispatches(app) {
  const listener = jest.fn();
  app.runtime.store.subscribe(listener);
  return () => listener.mock.calls.length;
}

test('an attributed frame sets the levels', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...WORN, case: 40, ...OPEN_CASE});
  expect(getLevels(app, APPLE_DEVICE)).toEqual([80, 70, 40]);
});

test('unchanged levels are stored every 5 min', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...WORN, seconds: 11 * 60});
  expect(app.select(selectReadings, APPLE_DEVICE.id)).toHaveLength(3);
});

test('unchanged and foreign frames cause one dispatch a minute and no write', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...WORN, seconds: 70});
  const getDispatchCount = countDispatches(app);
  const writes = app.phone.recordEffects('storageWrite');
  for (let round = 0; round < 90; round += 1) {
    await app.broadcast(APPLE_DEVICE, {...WORN, seconds: 1});
    await app.broadcast(APPLE_DEVICE, {left: 30, right: 30, mac: FOREIGN_ADDRESS, rssi: -80, seconds: 1});
  }
  expect([getDispatchCount(), writes.length]).toEqual([3, 0]);
});

test('an unchanged frame after a silence refreshes the age at once', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, WORN);
  await app.advance(3 * MINUTE_MS);
  const frameTime = app.phone.clock.getTime();
  await app.broadcast(APPLE_DEVICE, {...WORN, seconds: 1});
  expect(getComponent(app, APPLE_DEVICE, 'left').receivedAt).toBe(frameTime);
});

test('a reading keeps the summary of another device identical', async () => {
  const app = await createConnectedApp(APPLE_DEVICE, [HEADPHONES_DEVICE]);
  const summary = app.select(selectDeviceSummary, HEADPHONES_DEVICE.id);
  await app.broadcast(APPLE_DEVICE, WORN);
  expect(app.select(selectDeviceSummary, HEADPHONES_DEVICE.id)).toBe(summary);
});

test('a level becomes stale and loses its bolt with no new reading', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...WORN, ...OPEN_CASE});
  await app.advance(32 * MINUTE_MS);
  expect(getComponent(app, APPLE_DEVICE, 'left')).toMatchObject({level: 80, isStale: true, isCharging: false});
});

test('levels survive process death', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, WORN);
  await app.relaunch();
  expect(getLevels(app, APPLE_DEVICE)).toEqual([80, 70, null]);
});

test('the system level is polled when no broadcast announces it', async () => {
  const app = await createTestRuntime({devices: [HEADPHONES_DEVICE]});
  await app.reportSystemLevel(HEADPHONES_DEVICE, 65);
  await app.connect(HEADPHONES_DEVICE);
  expect(getLevels(app, HEADPHONES_DEVICE)).toEqual([65]);
});

test('the system level stands in once a split device has not advertised for 5 min', async () => {
  const app = await createConnectedApp(FAST_PAIR_DEVICE);
  await app.broadcast(FAST_PAIR_DEVICE, WORN);
  await app.reportSystemLevel(FAST_PAIR_DEVICE, 60);
  expect(app.select(selectPhoneReportedComponent, FAST_PAIR_DEVICE.id)).toBeNull();
  await app.advance(6 * MINUTE_MS);
  expect(app.select(selectPhoneReportedComponent, FAST_PAIR_DEVICE.id).level).toBe(60);
});

test('polling an unchanged system level does not displace the 5 min advertisement readings', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.reportSystemLevel(APPLE_DEVICE, 70);
  await app.broadcast(APPLE_DEVICE, {...WORN, seconds: 16 * 60});
  const sources = app.select(selectReadings, APPLE_DEVICE.id).map(reading => reading.source);
  expect(sources).toEqual(['system', 'advert', 'advert', 'advert', 'advert']);
});

test('an Apple device whose identification was skipped is identified at a connection', async () => {
  const device = createDeviceRecord(
    {id: 'a', macAddress: APPLE_DEVICE.macAddress, displayName: 'A', protocol: 'apple'},
    0,
  );
  const app = await createConnectedApp(device);
  await app.broadcast(APPLE_DEVICE, {...WORN, case: 50, ...OPEN_CASE, seconds: 5});
  expect(getLevels(app, device)).toEqual([80, 70, 50]);
});

test('the Apple UUID that Android learns at the first connection selects the protocol', async () => {
  const device = {...HEADPHONES_DEVICE, macAddress: SAMPLE_DEVICES.apple.macAddress};
  const app = await createTestRuntime({devices: [device]});
  app.phone.bluetooth.addBondedDevice(SAMPLE_DEVICES.apple);
  await app.connect(device);
  expect(app.select(selectDevice, device.id).protocol).toBe('apple');
});

test('dropping the source clears its levels', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, WORN);
  app.dispatch(dropSource(APPLE_DEVICE.id));
  await app.broadcast(APPLE_DEVICE, WORN);
  expect(getLevels(app, APPLE_DEVICE)).toEqual([null, null, null]);
});

test('a reading is overdue 60 s after a connect that brought none', async () => {
  const app = await createTestRuntime({devices: [APPLE_DEVICE]});
  await app.advance(HOUR_MS + 20000);
  await app.connect(APPLE_DEVICE);
  await app.advance(MINUTE_MS - 1);
  expect(app.select(selectIsReadingOverdue, APPLE_DEVICE.id)).toBe(false);
  await app.advance(1);
  expect(app.select(selectIsReadingOverdue, APPLE_DEVICE.id)).toBe(true);
});

test('a reading is not overdue once one has arrived', async () => {
  const app = await createConnectedApp(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, WORN);
  await app.advance(2 * MINUTE_MS);
  expect(app.select(selectIsReadingOverdue, APPLE_DEVICE.id)).toBe(false);
});

test("Fast Pair earbuds do not take a pair of headphones' frame", async () => {
  const app = await createConnectedApp(FAST_PAIR_DEVICE);
  await app.broadcast(FAST_PAIR_DEVICE, {single: 90, mac: FOREIGN_ADDRESS});
  expect(app.select(selectReadings, FAST_PAIR_DEVICE.id)).toEqual([]);
});

test('with two pairs of one model, an open case goes to the pair that is not being worn', async () => {
  const secondDevice = {...APPLE_DEVICE, id: 'second', macAddress: '02:00:00:00:00:09'};
  const app = await createConnectedApp(APPLE_DEVICE, [secondDevice]);
  await app.broadcast(APPLE_DEVICE, {...WORN, rssi: -60, seconds: 20});
  await app.broadcast(APPLE_DEVICE, {left: 30, right: 30, case: 20, ...OPEN_CASE, mac: FOREIGN_ADDRESS, seconds: 5});
  expect([getLevels(app, APPLE_DEVICE), getLevels(app, secondDevice)]).toEqual([
    [80, 70, null],
    [30, 30, 20],
  ]);
});
