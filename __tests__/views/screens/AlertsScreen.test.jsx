import {screen} from '@testing-library/react-native';
import {selectAlertSettings} from '../../../src/redux/selectors/settings';
import {APPLE_DEVICE, FAST_PAIR_DEVICE, HEADPHONES_DEVICE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';
import {fireSliderEvent, getThresholdSlider} from '../../support/thresholdSlider';

const getSwitch = name => screen.getByRole('switch', {name});

async function openAlerts(options) {
  const app = await renderApp({devices: [APPLE_DEVICE], ...options});
  await app.openTab('Alerts');
  return app;
}

test('the slider runs from 5 to 50 and starts at 20', async () => {
  await openAlerts();
  expect(getThresholdSlider().props).toMatchObject({minimumValue: 5, maximumValue: 50, value: 20});
});

test('a drag shows its value at once and saves it on release', async () => {
  const app = await openAlerts();
  await fireSliderEvent(app, 'slidingStart', 20);
  await fireSliderEvent(app, 'valueChange', 45);
  expect(screen.getByText('45%')).toBeOnTheScreen();
  expect(app.select(selectAlertSettings).lowThreshold).toBe(20);
  await fireSliderEvent(app, 'slidingComplete', 35);
  expect(app.select(selectAlertSettings).lowThreshold).toBe(35);
});

test('a value change without a drag, as from TalkBack, is saved', async () => {
  const app = await openAlerts();
  await fireSliderEvent(app, 'valueChange', 25);
  expect(app.select(selectAlertSettings).lowThreshold).toBe(25);
});

test.each([
  ['Low battery', 'lowEnabled', false],
  ['Case fully charged', 'caseFullEnabled', false],
  ['Low case reminder', 'lowCaseEnabled', true],
])('the switch "%s" stores %s', async (name, settingName, expectedValue) => {
  const app = await openAlerts();
  await app.toggleSwitch(name);
  await app.relaunch();
  expect(app.select(selectAlertSettings)[settingName]).toBe(expectedValue);
});

test('the slider is disabled only while no alert uses it', async () => {
  const app = await openAlerts({alertSettings: {lowEnabled: false}});
  expect(getThresholdSlider()).toBeDisabled();
  await app.toggleSwitch('Low case reminder');
  expect(getThresholdSlider()).toBeEnabled();
});

test('the case alerts are absent without a device that reports its case', async () => {
  await openAlerts({devices: [HEADPHONES_DEVICE]});
  expect(screen.getAllByRole('switch')).toEqual([getSwitch('Low battery')]);
});

test.each([
  ['an Apple', APPLE_DEVICE, 1],
  ['a Fast Pair', FAST_PAIR_DEVICE, 0],
])('the silent-case note with %s device', async (_, device, expectedCount) => {
  await openAlerts({devices: [device]});
  expect(screen.queryAllByText(/closed AirPods or Beats case is silent/)).toHaveLength(expectedCount);
});

test('without notifications every alert is off and disabled', async () => {
  await openAlerts({grants: {notifications: false}});
  expect(screen.getAllByRole('switch', {checked: false, disabled: true})).toHaveLength(3);
});

test('allowing notifications restores the stored choices', async () => {
  const app = await openAlerts({grants: {notifications: false}});
  await app.press('Allow notifications');
  await app.press('Continue');
  expect(getSwitch('Low battery')).toBeChecked();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('while monitoring is paused a note offers to resume it', async () => {
  const app = await openAlerts({appSettings: {isMonitoringEnabled: false}});
  expect(screen.getByText('Monitoring is paused')).toBeOnTheScreen();
  await app.press('Resume');
  expect(app.phone.foregroundService.isRunning()).toBe(true);
});
