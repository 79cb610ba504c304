import {selectFinder} from '../../src/redux/selectors/search';
import {startFinder, stopFinder} from '../../src/redux/slices/finder';
import {parseHex} from '../../dev/encoders/hex';
import {
  APPLE_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_ADDRESS,
  HEADPHONES_DEVICE,
  OPEN_CASE,
  createTestRuntime,
} from '../support/createTestRuntime';

const LOST = {left: 50, right: 50, leftPosition: 'hand', rightPosition: 'hand'};

async function startSearch(device = APPLE_DEVICE, options = {}) {
  const app = await createTestRuntime({devices: [device], isAppVisible: true, ...options});
  app.dispatch(startFinder(device.id));
  await app.advance();
  return app;
}

const broadcastSignal = (app, rssi, seconds, fields) =>
  app.broadcast(APPLE_DEVICE, {...LOST, rssi, seconds, ...fields});

test.each([
  [-55, 'veryClose'],
  [-56, 'close'],
  [-67, 'close'],
  [-68, 'nearby'],
  [-79, 'nearby'],
  [-80, 'far'],
])('an RSSI of %i is %s', async (rssi, band) => {
  const app = await startSearch();
  await broadcastSignal(app, rssi, 1);
  expect(app.select(selectFinder).band).toBe(band);
});

test('the band follows the average of the last five samples', async () => {
  const app = await startSearch();
  await broadcastSignal(app, -90, 5);
  await broadcastSignal(app, -50, 3);
  expect(app.select(selectFinder)).toMatchObject({band: 'close', trend: 'stronger'});
});

test('10 s of silence empties the average', async () => {
  const app = await startSearch();
  await broadcastSignal(app, -50, 5);
  await app.advance(9000);
  expect(app.select(selectFinder).band).toBe('notDetected');
  await broadcastSignal(app, -85, 1);
  expect(app.select(selectFinder).band).toBe('far');
});

test('the strongest pair of the first seconds is followed, and marked uncertain', async () => {
  const app = await startSearch();
  await broadcastSignal(app, -88, 1, {mac: FOREIGN_ADDRESS});
  await broadcastSignal(app, -62, 2);
  expect(app.select(selectFinder)).toMatchObject({band: 'close', isUncertain: true});
});

test('a stronger pair that arrives later is not followed', async () => {
  const app = await startSearch();
  await broadcastSignal(app, -85, 5);
  await broadcastSignal(app, -45, 5, {mac: FOREIGN_ADDRESS});
  expect(app.select(selectFinder).band).toBe('far');
});

test('an attributed pair is certain', async () => {
  const app = await startSearch();
  await broadcastSignal(app, -45, 3, OPEN_CASE);
  expect(app.select(selectFinder)).toMatchObject({band: 'veryClose', isUncertain: false});
});

test('another model is not followed', async () => {
  const app = await startSearch();
  await broadcastSignal(app, -50, 11, {modelId: '0x1320'});
  expect(app.select(selectFinder).band).toBe('notDetected');
});

test.each([
  ['its bonded address', HEADPHONES_DEVICE, {mac: HEADPHONES_DEVICE.macAddress}],
  ['its advertised name', HEADPHONES_DEVICE, {name: `LE-${HEADPHONES_DEVICE.bluetoothName}`}],
  ['a Fast Pair frame without levels', FAST_PAIR_DEVICE, {serviceData: parseHex('00 40 01020304 21 0506')}],
])('a device is found by %s', async (match, device, advertisement) => {
  const app = await startSearch(device);
  app.phone.bleScanner.broadcast({mac: FOREIGN_ADDRESS, rssi: -60, ...advertisement});
  expect(app.select(selectFinder).band).toBe('close');
});

async function countVibrations(rssi, options) {
  const app = await startSearch(APPLE_DEVICE, options);
  const vibrations = app.phone.recordEffects('vibration');
  await broadcastSignal(app, rssi, 10);
  return vibrations.length;
}

test('vibration quickens with the signal', async () => {
  expect(await countVibrations(-50)).toBeGreaterThan(2 * (await countVibrations(-90)));
});

test('a muted finder does not vibrate', async () => {
  expect(await countVibrations(-50, {appSettings: {isFinderMuted: true}})).toBe(0);
});

test.each([
  ['2 min', 'ended', app => app.advance(120000)],
  ['the app goes to the background', 'ended', app => app.phone.appState.setVisible(false)],
  ['Stop', 'idle', app => app.dispatch(stopFinder())],
])('the search scan ends after %s', async (trigger, status, act) => {
  const app = await startSearch(HEADPHONES_DEVICE);
  await act(app);
  await app.advance();
  expect([app.select(selectFinder).status, app.phone.bleScanner.getMode()]).toEqual([status, 'off']);
});

test('the screen is kept on until the search ends', async () => {
  const app = await startSearch();
  expect(app.phone.screen.isKeptAwake()).toBe(true);
  await app.advance(120000);
  expect(app.phone.screen.isKeptAwake()).toBe(false);
});
