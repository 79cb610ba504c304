import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_START_TIME} from '../../../dev/fakes/virtualClock';
import {selectLastSeen} from '../../../src/redux/selectors/lastSeen';
import {selectClock} from '../../../src/redux/selectors/phone';
import {formatDayAndTime} from '../../../src/text/formatTime';
import {APPLE_DEVICE, OPEN_CASE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const DEVICE = {...APPLE_DEVICE, lastSeenEnabled: true};
const RECORD = {
  deviceId: DEVICE.id,
  lat: -33.856784,
  lon: 151.215297,
  accuracyM: 18.4,
  at: new Date(DEFAULT_START_TIME - 2 * 60 * 60 * 1000).toISOString(),
  budStates: null,
};
const WITH_RECORD = {tables: {lastSeen: {[DEVICE.id]: RECORD}}};

async function openLastSeen(options) {
  const app = await renderApp({devices: [DEVICE], ...options});
  await app.openDevice(DEVICE, 'last-seen');
  return app;
}

const formatTime = (app, time) => formatDayAndTime(time, app.select(selectClock));

describe('with a record', () => {
  test('shows the map, the age, the accuracy and that it is not live', async () => {
    await openLastSeen(WITH_RECORD);

    expect(screen.getByText('Pin at -33.856784, 151.215297 within 18.4 m')).toBeOnTheScreen();
    expect(screen.getByText('2 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Accurate to 18 m')).toBeOnTheScreen();
    expect(screen.getByText(/saved disconnection location, not live tracking/)).toBeOnTheScreen();
  });

  test('the coordinates can be selected', async () => {
    await openLastSeen(WITH_RECORD);

    expect(screen.getByText('-33.85678, 151.21530')).toHaveProp('selectable', true);
  });

  test('Directions says so when there is no maps app', async () => {
    const app = await openLastSeen({...WITH_RECORD, preparePhone: phone => phone.links.setMapsAppInstalled(false)});

    await app.press('Directions');

    expect(screen.getByText(/No maps app found/)).toBeOnTheScreen();
  });

  test('"Search nearby" starts the finder', async () => {
    const app = await openLastSeen(WITH_RECORD);

    await app.press('Search nearby');

    expect(screen.getByText('Find Gym buds')).toBeOnTheScreen();
    expect(app.phone.bleScanner.getMode()).toBe('search');
  });

  test('a map failure leaves the coordinates and the time as text', async () => {
    const app = await openLastSeen(WITH_RECORD);

    fireEvent(screen.getByTestId('map'), 'error');

    expect(screen.getByText("The map couldn't be loaded")).toBeOnTheScreen();
    expect(screen.getByText('-33.85678, 151.21530')).toBeOnTheScreen();
    expect(screen.getByText(formatTime(app, RECORD.at))).toBeOnTheScreen();
  });

  test('a failed map can be loaded again', async () => {
    const app = await openLastSeen(WITH_RECORD);
    fireEvent(screen.getByTestId('map'), 'error');

    await app.press('Try again');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('Delete removes the record after a confirmation', async () => {
    const app = await openLastSeen(WITH_RECORD);

    await app.press('Delete location');
    await app.press('Delete');

    expect(screen.getByText('No disconnection saved yet')).toBeOnTheScreen();
  });

  test('a cancelled Delete keeps the record', async () => {
    const app = await openLastSeen(WITH_RECORD);

    await app.press('Delete location');
    await app.press('Cancel');

    expect(app.select(selectLastSeen, DEVICE.id)).toEqual(RECORD);
  });

  test('says that the device is connected now', async () => {
    const app = await openLastSeen(WITH_RECORD);

    await app.connect(DEVICE);

    expect(screen.getByText('Connected now')).toBeOnTheScreen();
    expect(screen.getByText(/from an earlier disconnection/)).toBeOnTheScreen();
  });

  test('says that a new location is being saved', async () => {
    const app = await openLastSeen(WITH_RECORD);
    await app.connect(DEVICE);

    await app.disconnect(DEVICE);

    expect(screen.getByText('Saving the location…')).toBeOnTheScreen();
  });

  test('a newer disconnect with no fix is named, with its time, above the old pin', async () => {
    const app = await openLastSeen(WITH_RECORD);
    await app.connect(DEVICE);

    await app.disconnect(DEVICE);
    await app.advance(20000);

    expect(screen.getByText('Location unavailable at disconnect')).toBeOnTheScreen();
    expect(screen.getByText(`${formatTime(app, DEFAULT_START_TIME)}.`, {exact: false})).toBeOnTheScreen();
    expect(screen.getByText(/Pin at -33.856784/)).toBeOnTheScreen();
  });

  test('keeps the record visible and offers Enable while last seen is off', async () => {
    const app = await openLastSeen({...WITH_RECORD, devices: [APPLE_DEVICE]});
    expect(screen.getByTestId('map')).toBeOnTheScreen();

    await app.press('Enable');

    expect(screen.queryByText('Last seen is off')).toBeNull();
  });
});

test('shows where each bud was at the disconnect', async () => {
  const app = await openLastSeen({preparePhone: phone => phone.location.setFix({lat: 1, lon: 2, accuracyM: 3})});
  await app.connect(DEVICE);
  await app.broadcast(DEVICE, {...OPEN_CASE, left: 90, right: 40, case: 50});
  await app.broadcast(DEVICE, {...OPEN_CASE, rightPosition: 'ear', left: 90, right: 40, case: 50});

  await app.disconnect(DEVICE);
  await app.advance(1000);

  expect(screen.getByText('Left was in the case, right was out, 40%')).toBeOnTheScreen();
});

describe('without a record', () => {
  test('says that no disconnection is saved', async () => {
    await openLastSeen();

    expect(screen.getByText('No disconnection saved yet')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  test('enabling explains and asks for location', async () => {
    const app = await openLastSeen({devices: [APPLE_DEVICE], grants: {location: false}});
    const effects = app.phone.recordEffects('permissionRequested');

    await app.toggleSwitch('Enable last seen');
    await app.press('Continue');

    expect(effects).toMatchObject([{name: 'location'}]);
    expect(screen.getByRole('switch', {name: 'Enable last seen'})).toBeChecked();
  });

  test('a revoked location permission can be granted again', async () => {
    const app = await openLastSeen({grants: {location: false}});
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();

    await app.press('Allow location');

    expect(screen.getByText('No disconnection saved yet')).toBeOnTheScreen();
  });

  test('stopped monitoring can be resumed', async () => {
    const app = await openLastSeen({appSettings: {isMonitoringEnabled: false}});
    expect(screen.getByText('Last seen is paused')).toBeOnTheScreen();

    await app.press('Resume monitoring');

    expect(screen.getByText('No disconnection saved yet')).toBeOnTheScreen();
  });

  test('offers "Allow all the time" until it is granted', async () => {
    const app = await openLastSeen({grants: {backgroundLocation: false}});

    await app.press(/Allow all the time/);
    await app.press('Continue');

    expect(screen.queryByText('Allow all the time')).toBeNull();
  });
});
