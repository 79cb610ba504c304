import {selectMonitoringStatus} from '../../src/redux/selectors/monitoring';
import {removeDevice, saveDevice, saveDeviceOptions} from '../../src/redux/thunks/devices';
import {setMonitoringEnabled} from '../../src/redux/thunks/settings';
import {APPLE_DEVICE, OPEN_CASE, createTestRuntime} from '../support/createTestRuntime';

const createAppleApp = options => createTestRuntime({devices: [APPLE_DEVICE], ...options});
const getStatus = app => [app.phone.foregroundService.isRunning(), app.select(selectMonitoringStatus)];

test('the service starts when the first device is saved', async () => {
  const app = await createTestRuntime();
  expect(getStatus(app)).toEqual([false, 'unavailable']);
  const bondedDevice = {macAddress: '02:00:00:00:00:09', name: null, uuidProtocol: null, formFactor: 'headphones'};
  await app.dispatch(saveDevice({bondedDevice, nameText: 'Desk'}));
  await app.advance();
  expect(getStatus(app)).toEqual([true, 'running']);
});

test('the service stops when the last device is removed', async () => {
  const app = await createAppleApp();
  await app.dispatch(removeDevice(APPLE_DEVICE.id));
  await app.advance();
  expect(getStatus(app)).toEqual([false, 'unavailable']);
});

test('the service does not start without the Bluetooth permission', async () => {
  expect(getStatus(await createAppleApp({grants: {bluetooth: false}}))).toEqual([false, 'unavailable']);
});

test("the notification shows the connected device's levels", async () => {
  const app = await createAppleApp();
  await app.connect(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {left: 80, right: 70, case: 40, ...OPEN_CASE, rightPosition: 'ear'});
  expect(app.phone.foregroundService.getNotification()).toMatchObject({
    title: 'Gym buds',
    body: 'Left 80% charging · Right 70% · Case 40%',
  });
});

test('the notification shows the system level once the buds have stopped advertising', async () => {
  const app = await createAppleApp();
  await app.connect(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {left: 80, right: 70});
  await app.advance(60 * 60000);
  await app.reportSystemLevel(APPLE_DEVICE, 50);
  expect(app.phone.foregroundService.getNotification().body).toBe('Phone reports 50%');
});

test('Stop lasts across a reboot', async () => {
  const app = await createAppleApp();
  await app.phone.foregroundService.pressStop();
  await app.relaunch();
  await app.runtime.handleSystemEvent({type: 'boot', at: app.phone.clock.getTime()});
  expect(getStatus(app)).toEqual([false, 'stopped']);
});

test('Resume starts a stopped service', async () => {
  const app = await createAppleApp({appSettings: {isMonitoringEnabled: false}});
  await app.dispatch(setMonitoringEnabled(true));
  await app.advance();
  expect(getStatus(app)).toEqual([true, 'running']);
});

test.each([
  ['Resume', app => app.dispatch(setMonitoringEnabled(true))],
  ['opening the app', app => app.phone.appState.setVisible(true)],
  [
    'a connection broadcast',
    app => app.runtime.handleSystemEvent({type: 'connect', macAddress: APPLE_DEVICE.macAddress, at: 0}),
  ],
])('a refused start is repeated by %s', async (trigger, act) => {
  const app = await createAppleApp({preparePhone: phone => phone.foregroundService.setStartRefused(true)});
  expect(getStatus(app)).toEqual([false, 'refused']);
  app.phone.foregroundService.setStartRefused(false);
  await act(app);
  await app.advance();
  expect(getStatus(app)).toEqual([true, 'running']);
});

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])('lastSeenEnabled %s and the location grant %s give usesLocation %s', async (lastSeenEnabled, location, expected) => {
  const app = await createAppleApp({grants: {location}});
  await app.dispatch(saveDeviceOptions(APPLE_DEVICE.id, {lastSeenEnabled}));
  await app.advance();
  expect(app.phone.foregroundService.getNotification().usesLocation).toBe(expected);
});

test('opening the app posts the notification again, so that Android can grant the location type', async () => {
  const app = await createAppleApp();
  const updates = app.phone.recordEffects('serviceUpdated');
  app.phone.appState.setVisible(true);
  await app.advance();
  expect(updates).toHaveLength(1);
});
