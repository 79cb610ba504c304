import {screen} from '@testing-library/react-native';
import {createSampleItems, SAMPLE_DEVICE_IDS} from '../../../dev/sampleData/createSampleItems';
import {DEFAULT_START_TIME} from '../../../dev/fakes/virtualClock';
import {MINUTE_MS} from '../../../src/rules/time';
import {APPLE_DEVICE, HEADPHONES_DEVICE, OPEN_CASE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const LEVELS = {left: 80, right: 70};

async function openConnectedDevice(device) {
  const app = await renderApp({devices: [device]});
  await app.openDevice(device);
  await app.connect(device);
  return app;
}

test('a single-level device has one tile', async () => {
  const app = await openConnectedDevice(HEADPHONES_DEVICE);

  await app.reportSystemLevel(HEADPHONES_DEVICE, 64);

  expect(screen.getByLabelText('Battery 64%, updated just now')).toBeOnTheScreen();
  expect(screen.queryByText('Left')).toBeNull();
});

test('a low level has a badge as well as its color', async () => {
  const app = await openConnectedDevice(HEADPHONES_DEVICE);
  await app.reportSystemLevel(HEADPHONES_DEVICE, 21);
  expect(screen.queryByTestId('single-exclamation-thick')).toBeNull();

  await app.reportSystemLevel(HEADPHONES_DEVICE, 20);

  expect(screen.getByTestId('single-exclamation-thick')).toBeOnTheScreen();
});

test('an unknown case shows a dash and its last level', async () => {
  const app = await openConnectedDevice(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...LEVELS, ...OPEN_CASE, case: 60});

  await app.broadcast(APPLE_DEVICE, {...LEVELS, seconds: 15});

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByLabelText('Case unknown, was 60%, just now')).toBeOnTheScreen();
});

test('a tile becomes stale and loses its bolt with no new reading', async () => {
  const app = await openConnectedDevice(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...LEVELS, ...OPEN_CASE});
  expect(screen.getByTestId('left-lightning-bolt')).toBeOnTheScreen();

  await app.advance(32 * MINUTE_MS);

  expect(screen.getByLabelText(/^Left 80%.* stale, 31 min ago$/)).toBeOnTheScreen();
  expect(screen.queryByTestId('left-lightning-bolt')).toBeNull();
});

test('the system level appears once the advertisements have stopped', async () => {
  const app = await openConnectedDevice(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...LEVELS, ...OPEN_CASE});
  await app.advance(6 * MINUTE_MS);

  await app.reportSystemLevel(APPLE_DEVICE, 70);

  expect(screen.getByText('Phone reports 70%')).toBeOnTheScreen();
});

test('Troubleshoot replaces the waiting note after 60 s without a reading', async () => {
  const app = await openConnectedDevice(APPLE_DEVICE);
  await app.advance(MINUTE_MS - 1);
  expect(screen.getByText('Waiting for the first reading')).toBeOnTheScreen();
  expect(screen.queryByText('Troubleshoot')).toBeNull();

  await app.advance(1);
  await app.press('Troubleshoot');

  expect(screen.getByRole('heading', {name: 'Troubleshoot'})).toBeOnTheScreen();
});

test('stale levels give the time on a full charge instead of the time left', async () => {
  const app = await renderApp({storedItems: createSampleItems({time: DEFAULT_START_TIME})});

  await app.openDevice({id: SAMPLE_DEVICE_IDS.fastPair});

  expect(screen.getByText('A full charge lasts')).toBeOnTheScreen();
  expect(screen.queryByText('Listening time left')).toBeNull();
});

test('Find Nearby is disabled without the Bluetooth permission', async () => {
  const app = await renderApp({devices: [APPLE_DEVICE], grants: {bluetooth: false}});

  await app.openDevice(APPLE_DEVICE);

  expect(screen.getByRole('button', {name: /Find Nearby/})).toBeDisabled();
});

test.each([
  ['Find Nearby', /^Find/],
  ['Last Seen', 'Last Seen'],
  ['History', 'History'],
  ['Device Settings', 'Device Settings'],
])('the %s card opens its screen', async (cardTitle, screenTitle) => {
  const app = await openConnectedDevice(APPLE_DEVICE);

  await app.press(new RegExp(cardTitle));

  expect(screen.getByRole('heading', {name: screenTitle})).toBeOnTheScreen();
});
