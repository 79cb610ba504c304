import {screen} from '@testing-library/react-native';
import {DEFAULT_START_TIME} from '../dev/fakes/virtualClock';
import {removeDevice} from '../src/redux/thunks/devices';
import {createDeviceUrl} from '../src/rules/links';
import {toIsoString} from '../src/rules/time';
import {APPLE_DEVICE, HEADPHONES_DEVICE} from './support/createTestRuntime';
import {renderApp} from './support/renderApp';

const devices = [APPLE_DEVICE, HEADPHONES_DEVICE];

const getHeading = name => screen.getByRole('heading', {name});

afterEach(() => jest.restoreAllMocks());

describe('links', () => {
  test.each([
    ['device', 'Gym buds'],
    ['last-seen', 'Last Seen'],
    ['find', /^Find/],
  ])('the initial "%s" link opens its screen above Devices', async (linkName, title) => {
    const url = createDeviceUrl(linkName, APPLE_DEVICE.id);
    const app = await renderApp({devices, preparePhone: phone => phone.links.setInitialUrl(url)});
    expect(getHeading(title)).toBeOnTheScreen();

    await app.pressSystemBack();

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  test('a link to a screen lower in the stack returns to it', async () => {
    const app = await renderApp({devices});
    await app.openDevice(APPLE_DEVICE);
    await app.press(/^Find Nearby/);

    await app.openDevice(APPLE_DEVICE);
    await app.pressSystemBack();

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  test("a link switches from one device's screen to another's", async () => {
    const app = await renderApp({devices});
    await app.openDevice(APPLE_DEVICE);

    await app.openDevice(HEADPHONES_DEVICE);

    expect(getHeading('Studio')).toBeOnTheScreen();
  });

  test.each(['earmark://device/', 'earmark://device/%', 'earmark://other/apple', 'geo:0,0'])(
    '%s is ignored',
    async url => {
      const app = await renderApp({devices});

      await app.perform(() => app.phone.links.deliverUrl(url));

      expect(getHeading('Devices')).toBeOnTheScreen();
    },
  );
});

describe('a device that does not exist', () => {
  test.each(['unknown', 'constructor'])('a link to the id "%s" says so and leads to Devices', async id => {
    const app = await renderApp({devices});

    await app.openDevice({id});
    await app.press('Go to Devices');

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  test.each([
    [[]],
    [['Find Nearby']],
    [['Last Seen']],
    [['History']],
    [['Device Settings']],
    [['Device Settings', 'Troubleshoot']],
    [['Device Settings', "These aren't my levels"]],
  ])('removing it replaces the screen at Device Detail %j', async buttonNames => {
    const app = await renderApp({devices});
    await app.openDevice(APPLE_DEVICE);
    for (const buttonName of buttonNames) {
      await app.press(new RegExp(buttonName));
    }

    await app.dispatch(removeDevice(APPLE_DEVICE.id));

    expect(getHeading('Device removed')).toBeOnTheScreen();
  });
});

test('the tabs wait until the stored data is loaded', async () => {
  await renderApp({devices, extraServices: {keyValueStore: {getAllKeys: () => new Promise(() => {})}}});

  expect(getHeading('Loading your devices')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a failed load is not shown as a fresh install, and a retry opens the devices', async () => {
  const app = await renderApp({devices, preparePhone: phone => phone.keyValueStore.setReadFailing(true)});
  expect(getHeading("Couldn't open your data")).toBeOnTheScreen();

  app.phone.keyValueStore.setReadFailing(false);
  await app.press('Try again');

  expect(screen.getByText('Gym buds')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, which returns to Devices and not to the failing link', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const deviceId = APPLE_DEVICE.id;
  const record = {deviceId, lat: 1, lon: 2, accuracyM: 9, at: toIsoString(DEFAULT_START_TIME), budStates: null};
  const MapView = () => {
    throw new Error('MapView failed to render.');
  };
  const app = await renderApp({
    devices: [{...APPLE_DEVICE, lastSeenEnabled: true}],
    tables: {lastSeen: {[deviceId]: record}},
    extraServices: {MapView},
    preparePhone: phone => phone.links.setInitialUrl(createDeviceUrl('last-seen', deviceId)),
  });
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await app.press('Try again');

  expect(getHeading('Devices')).toBeOnTheScreen();
});
