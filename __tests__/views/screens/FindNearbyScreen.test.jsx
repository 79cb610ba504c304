import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {FINDER_PALETTE} from '../../../src/assets/palette';
import {getContrastRatio} from '../../support/contrast';
import {APPLE_DEVICE, FAST_PAIR_DEVICE, FOREIGN_ADDRESS} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const LEVELS = {left: 80, right: 70, case: 40};

async function openFinder(options) {
  const app = await renderApp({devices: [APPLE_DEVICE, FAST_PAIR_DEVICE], ...options});
  await app.openDevice(APPLE_DEVICE, 'find');
  return app;
}

const sendSignal = (app, rssi, seconds = 5) =>
  app.broadcast(APPLE_DEVICE, {...LEVELS, mac: APPLE_DEVICE.macAddress, rssi, seconds});

test('starts the search scan on opening', async () => {
  const app = await openFinder();

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  expect(app.phone.bleScanner.getMode()).toBe('search');
});

test.each([
  [-55, 'Very close', 4],
  [-56, 'Close', 3],
  [-68, 'Nearby', 2],
  [-80, 'Far', 1],
])('shows %d dBm as %s in a live region, with %d bars and the hint', async (rssi, expectedText, expectedBarCount) => {
  await sendSignal(await openFinder(), rssi);

  expect(screen.getByText(expectedText)).toHaveProp('accessibilityLiveRegion', 'polite');
  expect(screen.getByLabelText(`Signal ${expectedBarCount} of 4`)).toBeOnTheScreen();
  expect(screen.getByText('Signal is a hint, not a distance')).toBeOnTheScreen();
});

test.each([
  [-50, 'Getting stronger'],
  [-90, 'Getting weaker'],
  [-70, 'Holding steady'],
])('a change from -70 to %d dBm reads "%s"', async (rssi, expectedText) => {
  const app = await openFinder();
  await sendSignal(app, -70);

  await sendSignal(app, rssi, 3);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("says that a pair matched only by model may be someone else's", async () => {
  const app = await openFinder();

  await app.broadcast(APPLE_DEVICE, {...LEVELS, mac: FOREIGN_ADDRESS, rssi: -70});

  expect(screen.getByText(/may be someone else's/)).toBeOnTheScreen();
});

test('casts no doubt on the bonded address', async () => {
  await sendSignal(await openFinder(), -70);

  expect(screen.queryByText(/someone else's/)).toBeNull();
});

test('"Not detected" explains when earbuds broadcast and leads to Last Seen', async () => {
  const app = await openFinder();
  await app.advance(10000);
  expect(screen.getByText(/out of the case and not connected elsewhere/)).toBeOnTheScreen();

  await app.press('Open Last Seen');

  expect(screen.getByText('Last seen is off')).toBeOnTheScreen();
  expect(app.phone.bleScanner.getMode()).not.toBe('search');
});

test('counts down from two minutes', async () => {
  const app = await openFinder();
  expect(screen.getByText('2:00')).toBeOnTheScreen();

  await app.advance(23000);

  expect(screen.getByText('1:37')).toBeOnTheScreen();
});

test('ends after two minutes and can search again', async () => {
  const app = await openFinder();
  await app.advance(120000);
  expect(screen.getByText('Search ended')).toBeOnTheScreen();
  expect(app.phone.bleScanner.getMode()).not.toBe('search');

  await app.press('Search again');

  expect(screen.getByText('2:00')).toBeOnTheScreen();
  expect(app.phone.bleScanner.getMode()).toBe('search');
});

test('Stop ends the scan and offers to search again', async () => {
  const app = await openFinder();

  await app.press('Stop');

  expect(screen.getByRole('button', {name: 'Search again'})).toBeOnTheScreen();
  expect(app.phone.bleScanner.getMode()).not.toBe('search');
});

test('leaving the screen ends the scan', async () => {
  const app = await openFinder();

  await app.press('Back');

  expect(app.phone.bleScanner.getMode()).not.toBe('search');
});

test("another device's finder keeps running when it opens on top", async () => {
  const app = await openFinder();

  await app.openDevice(FAST_PAIR_DEVICE, 'find');
  await app.advance(5000);

  expect(screen.getByText('Find Commute buds')).toBeOnTheScreen();
  expect(screen.getByText('1:55')).toBeOnTheScreen();
});

test('muting stops the vibration', async () => {
  const app = await openFinder();
  await sendSignal(app, -50);
  const vibrationCount = app.phone.vibration.getCount();

  await app.toggleSwitch('Vibration');
  await sendSignal(app, -50);

  expect(vibrationCount).toBeGreaterThan(0);
  expect(app.phone.vibration.getCount()).toBe(vibrationCount);
  expect(screen.getByRole('switch', {name: 'Vibration'})).not.toBeChecked();
});

test('with Bluetooth off, the search starts once it is turned on', async () => {
  const app = await openFinder({preparePhone: phone => phone.bluetooth.setEnabled(false)});
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

  await app.press('Turn on Bluetooth');

  expect(app.phone.bleScanner.getMode()).toBe('search');
});

test('without the permission, the search starts once it is granted', async () => {
  const app = await openFinder({grants: {bluetooth: false}});

  await app.press('Allow nearby devices');

  expect(app.phone.bleScanner.getMode()).toBe('search');
});

test('without the permission, a button opens system settings', async () => {
  const app = await openFinder({grants: {bluetooth: false}});
  const effects = app.phone.recordEffects('settingsOpened');

  await app.press('Open settings');

  expect(effects).toMatchObject([{name: 'bluetooth'}]);
});

test('a failed scan is not passed off as "Not detected"', async () => {
  const app = await openFinder({
    preparePhone: phone => phone.setCallError('bleScanner.startScan', new Error('Refused')),
  });

  await app.advance(11000);

  expect(screen.getByText('Scan interrupted')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s the radar has %d pulse', async (isMotionReduced, expectedCount) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);

  await openFinder();

  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  expect(screen.queryAllByTestId('finder-pulse', {includeHiddenElements: true})).toHaveLength(expectedCount);
});

test.each(['far', 'nearby', 'close', 'veryClose'])('the trend text is legible in the band %s', band => {
  expect(getContrastRatio(FINDER_PALETTE[band].accent, FINDER_PALETTE[band].background)).toBeGreaterThanOrEqual(4.5);
});

test('Bluetooth that comes on in the background starts the search only when the app returns', async () => {
  const app = await openFinder({preparePhone: phone => phone.bluetooth.setEnabled(false)});
  await app.perform(() => app.phone.appState.setVisible(false));
  await app.perform(() => app.phone.bluetooth.setEnabled(true));
  expect(app.phone.bleScanner.getMode()).toBe('lowPower');

  await app.perform(() => app.phone.appState.setVisible(true));

  expect(app.phone.bleScanner.getMode()).toBe('search');
});
