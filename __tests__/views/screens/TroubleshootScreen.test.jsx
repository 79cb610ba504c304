import {screen} from '@testing-library/react-native';
import {createDeviceRecord} from '../../../dev/sampleData/storedItems';
import {SAMPLE_DEVICES} from '../../../dev/simulator/sampleDevices';
import {selectIdentification} from '../../../src/redux/selectors/search';
import {APPLE_DEVICE, HEADPHONES_DEVICE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const LEVELS = {left: 80, right: 70};

const getHeading = name => screen.getByRole('heading', {name});

async function openTroubleshoot(device, options) {
  const app = await renderApp({devices: [device], ...options});
  await app.connect(device);
  await app.openDevice(device);
  await app.press(/^Device Settings/);
  await app.press(/^Troubleshoot/);
  return app;
}

test('the checks and the conclusion follow the radio live', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE);
  expect(getHeading('Earmark is listening for your device.')).toBeOnTheScreen();
  await app.advance(11000);
  expect(screen.getByLabelText('Any Bluetooth broadcasts, failed: Nothing heard')).toBeOnTheScreen();
  await app.broadcast(APPLE_DEVICE, {...LEVELS, seconds: 5});
  expect(getHeading('Everything works, and levels are arriving.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Model, passed: AirPods Pro')).toBeOnTheScreen();
});

test('the unfiltered scan ends with the screen', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE);
  expect(app.phone.bleScanner.getMode()).toBe('search');
  await app.press('Back');
  expect(app.phone.bleScanner.getMode()).not.toBe('search');
});

test('the permission fix grants the permission', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE, {grants: {bluetooth: false}});
  await app.press('Allow nearby devices');
  await app.press('Continue');
  expect(screen.getByLabelText('Nearby devices permission, passed: Allowed')).toBeOnTheScreen();
});

test('the Bluetooth fix turns Bluetooth on', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE);
  await app.perform(() => app.phone.bluetooth.setEnabled(false));
  await app.press('Turn on Bluetooth');
  expect(screen.getByLabelText('Bluetooth, passed: On')).toBeOnTheScreen();
});

test('the connection fix opens the Bluetooth settings', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE);
  const openings = app.phone.recordEffects('bluetoothSettingsOpened');
  await app.disconnect(APPLE_DEVICE);
  await app.press('Bluetooth settings');
  expect(openings).toHaveLength(1);
});

test('the monitoring fix resumes monitoring', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE, {appSettings: {isMonitoringEnabled: false}});
  await app.press('Resume monitoring');
  expect(screen.getByLabelText('Monitoring, passed: Running')).toBeOnTheScreen();
});

test('a problem that is not the conclusion has its fix on its row', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE, {grants: {unrestrictedBattery: false}});
  const openings = app.phone.recordEffects('settingsOpened');
  await app.press('Change setting');
  await app.press('Continue');
  expect(openings).toMatchObject([{name: 'unrestrictedBattery'}]);
});

test('an unknown model shows its plaintext header as selectable hex', async () => {
  const {macAddress, protocol, modelId} = SAMPLE_DEVICES.unknownModel;
  const device = createDeviceRecord({id: 'new', displayName: 'New', macAddress, protocol}, 0);
  const app = await openTroubleshoot(device);
  await app.broadcast(device, {...LEVELS, modelId, seconds: 12});
  expect(screen.getByText('07 19 01 7E 20 2B 78 0F 01 00 04')).toHaveProp('selectable', true);
});

test('a device with one level says so and offers to look for more', async () => {
  const app = await openTroubleshoot(HEADPHONES_DEVICE);
  await app.reportSystemLevel(HEADPHONES_DEVICE, 70);
  await app.advance(1000);
  expect(getHeading('This model reports only one level.')).toBeOnTheScreen();
  await app.press('Look for left and right levels');
  expect(app.select(selectIdentification).isRunning).toBe(true);
});

test('the screen polls nothing while the app is in the background', async () => {
  const app = await openTroubleshoot(APPLE_DEVICE);
  await app.perform(() => app.phone.appState.setVisible(false));
  const getLevel = jest.spyOn(app.phone.services.systemBattery, 'getLevel');
  await app.advance(6000);
  getLevel.mockClear();
  await app.advance(60000);
  expect(getLevel).not.toHaveBeenCalled();
});
