import {screen, within} from '@testing-library/react-native';
import {DEFAULT_START_TIME} from '../../../dev/fakes/virtualClock';
import {DAY_MS, MINUTE_MS, toIsoString} from '../../../src/rules/time';
import CardLevels from '../../../src/views/screens/devices/CardLevels';
import {APPLE_DEVICE, HEADPHONES_DEVICE, OPEN_CASE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const getCard = ({displayName}) => within(screen.getByRole('button', {name: new RegExp(`^${displayName}:`)}));

async function renderConnectedHeadphones(options) {
  const app = await renderApp({devices: [HEADPHONES_DEVICE], ...options});
  await app.connect(HEADPHONES_DEVICE);
  await app.reportSystemLevel(HEADPHONES_DEVICE, 64);
  return app;
}

describe('cards', () => {
  test('show the connection of each device and the count', async () => {
    await renderConnectedHeadphones({devices: [APPLE_DEVICE, HEADPHONES_DEVICE]});

    expect(screen.getByText('1 of 2 connected')).toBeOnTheScreen();
    expect(getCard(APPLE_DEVICE).getByText('Disconnected')).toBeOnTheScreen();
    expect(getCard(HEADPHONES_DEVICE).getByText('Connected')).toBeOnTheScreen();
  });

  test('show "Collecting data" beside a level until there is an estimate', async () => {
    await renderConnectedHeadphones();

    expect(screen.getByText('64%')).toBeOnTheScreen();
    expect(screen.getByText('Collecting data')).toBeOnTheScreen();
  });

  test('become stale with no new reading', async () => {
    const app = await renderConnectedHeadphones();
    await app.disconnect(HEADPHONES_DEVICE);

    await app.advance(32 * MINUTE_MS);

    expect(screen.getByText('stale')).toBeOnTheScreen();
  });

  test('show the last-seen time only while disconnected', async () => {
    const {id: deviceId} = APPLE_DEVICE;
    const record = {
      deviceId,
      lat: 1,
      lon: 2,
      accuracyM: 9,
      at: toIsoString(DEFAULT_START_TIME - DAY_MS),
      budStates: null,
    };
    const app = await renderApp({devices: [APPLE_DEVICE], tables: {lastSeen: {[deviceId]: record}}});
    expect(screen.getByText(/^Last seen yesterday, 0?3:00/)).toBeOnTheScreen();

    await app.connect(APPLE_DEVICE);

    expect(screen.queryByText(/^Last seen/)).toBeNull();
  });

  test('a reading renders only the card of its own device', async () => {
    const app = await renderConnectedHeadphones({devices: [APPLE_DEVICE, HEADPHONES_DEVICE]});
    // Each render of a card passes a new props object to its CardLevels.
    const getLevelProps = () => screen.UNSAFE_getAllByType(CardLevels).map(levels => levels.props);
    const [earbudProps, headphoneProps] = getLevelProps();

    await app.broadcast(APPLE_DEVICE, {...OPEN_CASE, left: 80, right: 70});

    expect(getLevelProps()[0]).not.toBe(earbudProps);
    expect(getLevelProps()[1]).toBe(headphoneProps);
  });
});

describe('banners', () => {
  test('a denied permission disables adding and offers system settings', async () => {
    const app = await renderApp({grants: {bluetooth: false}});
    const effects = app.phone.recordEffects('settingsOpened');

    await app.press('Open settings');

    expect(effects).toMatchObject([{name: 'bluetooth'}]);
    expect(screen.getByRole('button', {name: 'Add device'})).toBeDisabled();
  });

  test('"Turn on" enables Bluetooth', async () => {
    const app = await renderApp({preparePhone: phone => phone.bluetooth.setEnabled(false)});

    await app.press('Turn on');

    expect(app.phone.bluetooth.isEnabled()).toBe(true);
    expect(screen.queryByText('Bluetooth is off')).toBeNull();
  });

  test('"Resume" restarts the service that the user stopped', async () => {
    const app = await renderApp({devices: [APPLE_DEVICE]});
    await app.perform(app.phone.foregroundService.pressStop);
    expect(screen.getByText('Monitoring is paused')).toBeOnTheScreen();

    await app.press('Resume');

    expect(app.phone.foregroundService.isRunning()).toBe(true);
    expect(screen.queryByText('Monitoring is paused')).toBeNull();
  });

  test('a service start that Android refused is explained', async () => {
    await renderApp({devices: [APPLE_DEVICE], preparePhone: phone => phone.foregroundService.setStartRefused(true)});

    expect(screen.getByText(/Android didn't let Earmark run/)).toBeOnTheScreen();
  });

  test('a failed write keeps the level and clears after a successful retry', async () => {
    const app = await renderConnectedHeadphones();
    app.phone.keyValueStore.setWriteFailing(true);
    await app.reportSystemLevel(HEADPHONES_DEVICE, 63);
    await app.advance(2000);
    expect(screen.getByText("Couldn't save your changes")).toBeOnTheScreen();
    expect(screen.getByText('63%')).toBeOnTheScreen();

    app.phone.keyValueStore.setWriteFailing(false);
    await app.press('Try again');

    expect(screen.queryByText("Couldn't save your changes")).toBeNull();
  });

  test('a failed read is reported, and a retry loads the device', async () => {
    const app = await renderApp({devices: [APPLE_DEVICE]});
    app.phone.setCallError('keyValueStore.getItem', new Error('SQLITE_IOERR'));
    await app.relaunch();
    expect(screen.getByText("Some data couldn't be read")).toBeOnTheScreen();
    expect(screen.queryByText('No earbuds yet')).toBeNull();

    app.phone.setCallError('keyValueStore.getItem', null);
    await app.press('Try again');

    expect(screen.getByText('Gym buds')).toBeOnTheScreen();
  });

  test.each([
    ['Some data was damaged', 'earmark/v1/devices/other'],
    ['Data from a newer Earmark', 'earmark/v2/devices/other'],
  ])('"%s" appears beside the valid device until dismissed', async (title, key) => {
    const preparePhone = phone => phone.keyValueStore.getItems().set(key, '{');
    const app = await renderApp({devices: [APPLE_DEVICE], preparePhone});
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Gym buds')).toBeOnTheScreen();

    await app.press('Dismiss');

    expect(screen.queryByText(title)).toBeNull();
  });

  test('a failed service call is reported until dismissed', async () => {
    const app = await renderApp({preparePhone: phone => phone.bluetooth.setEnabled(false)});
    app.phone.setCallError('bluetooth.requestEnable', new Error('No Activity'));
    await app.press('Turn on');
    expect(screen.getByText(/couldn't turn Bluetooth on/)).toBeOnTheScreen();

    await app.press('Dismiss');

    expect(screen.queryByText(/couldn't turn Bluetooth on/)).toBeNull();
  });
});
