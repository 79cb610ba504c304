import {createServicesOnMocks} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
});

test('getGrants reports each permission', async () => {
  Object.assign(native.permissionStatuses, {POST_NOTIFICATIONS: 'denied', ACCESS_BACKGROUND_LOCATION: 'denied'});
  expect(await services.permissions.getGrants()).toEqual({
    bluetooth: true,
    notifications: false,
    location: true,
    backgroundLocation: false,
    overlay: true,
    unrestrictedBattery: false,
  });
});

test.each(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'])('bluetooth is not granted without %s', async permission => {
  native.permissionStatuses[permission] = 'denied';
  expect((await services.permissions.getGrants()).bluetooth).toBe(false);
});

test('a location request asks for both accuracies and accepts the approximate one', async () => {
  const statuses = {
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'blocked',
  };
  native.permissionStatuses.ACCESS_COARSE_LOCATION = 'denied';
  native.RNPermissions.requestMultiple.mockResolvedValue(statuses);
  expect(await services.permissions.request('location')).toBe('granted');
  expect(native.RNPermissions.requestMultiple).toHaveBeenCalledWith(Object.keys(statuses));
});

test.each([
  ['bluetooth', 'BLUETOOTH_SCAN', 'denied'],
  ['bluetooth', 'BLUETOOTH_CONNECT', 'blocked'],
  ['notifications', 'POST_NOTIFICATIONS', 'denied'],
  ['notifications', 'POST_NOTIFICATIONS', 'blocked'],
  ['backgroundLocation', 'ACCESS_BACKGROUND_LOCATION', 'denied'],
])('a %s request in which %s is %s resolves to that status', async (name, permission, status) => {
  native.permissionStatuses[permission] = status;
  expect(await services.permissions.request(name)).toBe(status);
});

test.each([
  ['overlay', 'openOverlaySettings'],
  ['unrestrictedBattery', 'openBatteryOptimizationSettings'],
])('a request for the missing %s permission opens its settings page', async (name, methodName) => {
  native.EarmarkSystemSettings.canDrawOverlays.mockResolvedValue(false);
  expect(await services.permissions.request(name)).toBe('denied');
  expect(native.EarmarkSystemSettings[methodName]).toHaveBeenCalledTimes(1);
});

test('a request for a granted permission opens nothing', async () => {
  expect(await services.permissions.request('overlay')).toBe('granted');
  expect(native.EarmarkSystemSettings.openOverlaySettings).not.toHaveBeenCalled();
});

test.each([
  ['bluetooth', 'application'],
  ['notifications', 'notifications'],
])('openSettings for %s opens the %s page', async (name, page) => {
  await services.permissions.openSettings(name);
  expect(native.RNPermissions.openSettings).toHaveBeenCalledWith(page);
});

test('an unknown name rejects', async () => {
  await expect(services.permissions.request('camera')).rejects.toThrow('Unknown permission name "camera"');
});
