import {screen} from '@testing-library/react-native';
import {selectDevice, selectDevices} from '../../../src/redux/selectors/devices';
import {
  APPLE_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_ADDRESS,
  HEADPHONES_DEVICE,
  OPEN_CASE,
} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const getSwitch = name => screen.getByRole('switch', {name});

async function openSettings(device, options) {
  const app = await renderApp({devices: [device], ...options});
  await app.openDevice(device);
  await app.press(/Device Settings/);
  return app;
}

describe('rename', () => {
  test('stores the new name', async () => {
    const app = await openSettings(APPLE_DEVICE);

    await app.enterText('Name', 'Running buds');
    await app.press('Save name');
    await app.relaunch();

    expect(screen.getByText('Running buds')).toBeOnTheScreen();
  });

  test('keeps the old name if the new one is empty', async () => {
    const app = await openSettings(APPLE_DEVICE);

    await app.enterText('Name', '');
    await app.press('Save name');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(app.select(selectDevice, APPLE_DEVICE.id).displayName).toBe('Gym buds');
  });

  test('asks before it discards typed text', async () => {
    const app = await openSettings(APPLE_DEVICE);
    await app.enterText('Name', 'Running');

    await app.press('Back');
    await app.press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Running');

    await app.press('Back');
    await app.press('Discard');
    expect(screen.getByRole('heading', {name: 'Gym buds'})).toBeOnTheScreen();
  });

  test('shows a failed write on this screen', async () => {
    const app = await openSettings(APPLE_DEVICE);
    app.phone.keyValueStore.setWriteFailing(true);

    await app.enterText('Name', 'Running buds');
    await app.press('Save name');

    expect(screen.getByText("Couldn't save your changes")).toBeOnTheScreen();
  });
});

describe('switches', () => {
  test('a model without ear or case detection has only last seen', async () => {
    await openSettings(FAST_PAIR_DEVICE);

    expect(screen.getAllByRole('switch')).toEqual([getSwitch('Last seen')]);
  });

  test.each([
    ['0x1420', /a few seconds/],
    ['0x2720', /one side only/],
  ])('auto pause notes the limit of model %s', async (modelId, note) => {
    await openSettings({...APPLE_DEVICE, modelId, modelKey: modelId});

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('last seen explains, asks for location, and treats "all the time" as optional', async () => {
    const app = await openSettings(APPLE_DEVICE, {grants: {location: false, backgroundLocation: false}});
    const requests = app.phone.recordEffects('permissionRequested');

    await app.toggleSwitch('Last seen');
    await app.press('Continue');
    expect(screen.getByText(/Allow all the time/)).toBeOnTheScreen();
    await app.press('Not now');

    expect(requests).toMatchObject([{name: 'location'}]);
    expect(getSwitch('Last seen')).toBeChecked();
  });

  test('last seen stays off after a refusal, and system settings are offered', async () => {
    const app = await openSettings(APPLE_DEVICE, {grants: {location: false}});
    app.phone.permissions.setRequestHandler(() => 'blocked');
    const effects = app.phone.recordEffects('settingsOpened');

    await app.toggleSwitch('Last seen');
    await app.press('Continue');
    await app.press('Open settings');

    expect(effects).toMatchObject([{name: 'location'}]);
    expect(getSwitch('Last seen')).not.toBeChecked();
  });

  test('last seen says that it is inactive once location is revoked', async () => {
    await openSettings({...APPLE_DEVICE, lastSeenEnabled: true}, {grants: {location: false}});

    expect(screen.getByText('Last seen is inactive without it.')).toBeOnTheScreen();
  });

  test('the left-behind alert turns on only with notifications', async () => {
    const app = await openSettings(APPLE_DEVICE, {grants: {notifications: false}});
    await app.toggleSwitch('Left-behind alert');
    await app.press('Not now');
    expect(app.select(selectDevice, APPLE_DEVICE.id).leftBehindEnabled).toBe(false);

    await app.toggleSwitch('Left-behind alert');
    await app.press('Continue');

    expect(getSwitch('Left-behind alert')).toBeChecked();
  });
});

describe('identification', () => {
  test('"These aren\'t my levels" drops the levels even if the user then cancels', async () => {
    const app = await openSettings(APPLE_DEVICE);
    await app.broadcast(APPLE_DEVICE, {...OPEN_CASE, mac: FOREIGN_ADDRESS, left: 30, right: 30});

    await app.press(/These aren't my levels/);
    await app.press('Cancel');
    await app.press('Back');

    expect(screen.getByLabelText('Battery unknown, no reading yet')).toBeOnTheScreen();
  });

  test('"Look for left and right levels" turns one tile into three', async () => {
    const app = await openSettings(HEADPHONES_DEVICE);

    await app.press(/Look for left and right levels/);
    await app.broadcast(FAST_PAIR_DEVICE, {...OPEN_CASE, left: 80, right: 75, case: 40});
    await app.press('Yes, these are mine');

    expect(screen.getByRole('heading', {name: 'Studio'})).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+%$/)).toHaveLength(3);
  });
});

describe('removal', () => {
  test('Cancel keeps the device', async () => {
    const app = await openSettings(APPLE_DEVICE);

    await app.press('Remove device');
    await app.press('Cancel');

    expect(app.select(selectDevices)).toHaveLength(1);
  });

  test('returns to Devices, even with an unsaved name', async () => {
    const app = await openSettings(APPLE_DEVICE);
    await app.enterText('Name', 'Running');

    await app.press('Remove device');
    await app.press('Remove');

    expect(screen.getByText('No earbuds yet')).toBeOnTheScreen();
    expect(screen.queryByText('Discard the new name?')).toBeNull();
  });
});
