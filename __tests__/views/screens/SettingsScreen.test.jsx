import {screen} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {APPLE_DEVICE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

async function openSettings(options) {
  const app = await renderApp({devices: [APPLE_DEVICE], ...options});
  await app.openTab('Settings');
  return app;
}

test('switching monitoring off stops the service and shows a warning', async () => {
  const app = await openSettings();
  await app.toggleSwitch('Monitoring');
  expect(app.phone.foregroundService.isRunning()).toBe(false);
  expect(screen.getByText('Monitoring is paused')).toBeOnTheScreen();
});

test('switching monitoring on starts the service', async () => {
  const app = await openSettings({appSettings: {isMonitoringEnabled: false}});
  await app.toggleSwitch('Monitoring');
  expect(app.phone.foregroundService.isRunning()).toBe(true);
});

test('without a device it says when monitoring starts', async () => {
  await openSettings({devices: []});
  expect(screen.getByText(/Starts once you have added a device/)).toBeOnTheScreen();
});

test.each([
  ['bluetooth', 'Nearby devices, Not allowed'],
  ['notifications', 'Notifications, Not allowed'],
  ['overlay', 'Display over other apps, Not allowed'],
  ['location', 'Location, Not allowed'],
  ['backgroundLocation', 'Location all the time, Not allowed'],
  ['unrestrictedBattery', 'Battery optimization, On for Earmark'],
])('the missing %s permission is explained before it is requested', async (name, rowLabel) => {
  const app = await openSettings({grants: {[name]: false}});
  const requests = app.phone.recordEffects('permissionRequested');
  await app.press(rowLabel);
  expect(requests).toEqual([]);
  await app.press('Continue');
  expect(requests).toMatchObject([{name}]);
});

test('a grant made in system settings shows on return', async () => {
  const app = await openSettings({grants: {overlay: false}});
  await app.perform(() => app.phone.appState.setVisible(false));
  app.phone.permissions.setGrant('overlay', true);
  await app.perform(() => app.phone.appState.setVisible(true));
  expect(screen.getByRole('button', {name: 'Display over other apps, Allowed'})).toBeOnTheScreen();
});

test('a granted permission opens its system settings', async () => {
  const app = await openSettings();
  const openings = app.phone.recordEffects('settingsOpened');
  await app.press('Notifications, Allowed');
  expect(openings).toMatchObject([{name: 'notifications'}]);
});

test('background location is not offered before location', async () => {
  await openSettings({grants: {location: false}});
  expect(screen.queryByText('Location all the time')).toBeNull();
});

test('it says what is stored and that it stays on the phone', async () => {
  await openSettings();
  expect(screen.getByText('Nothing leaves your phone')).toBeOnTheScreen();
  expect(screen.getByText(/7 days of battery history/)).toBeOnTheScreen();
});

test('it shows the package version and the credits', async () => {
  await openSettings();
  [`Version ${version}`, 'Figtree', 'Material Design Icons', 'Leaflet', 'Natural Earth', 'GeoNames'].forEach(text =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});
