import {fromByteArray} from 'base64-js';
import {encodeAppleFrame} from '../dev/encoders/appleFrame';
import {createSettingsTable, createStoredItems, indexBy} from '../dev/sampleData/storedItems';
import {APPLE_DEVICE, OWNER_ADDRESS} from './support/createTestRuntime';
import {mockNativeLayer} from './support/native/mockNativeLayer';
import {recordRegisteredComponents} from './support/native/recordRegisteredComponents';

const WIDGET_INFO = {widgetName: 'MediumWidget', widgetId: 4, width: 320, height: 160};

let native;
let renderComponent;

/** Evaluates the real index.js, as Android does at a process start. */
function startProcess({devices, appState = 'background'} = {}) {
  const tables = devices ? {devices: indexBy(devices, 'id'), settings: createSettingsTable({})} : {};
  native = mockNativeLayer({storedItems: new Map(createStoredItems(tables))});
  native.setAppState(appState);
  native.AndroidWidget.getWidgetInfo.mockImplementation(async name => (name === 'MediumWidget' ? [WIDGET_INFO] : []));
  renderComponent = recordRegisteredComponents();
  require('../index');
}

const getNotifications = () => [...native.NotifeeApiModule.displayedNotifications.values()];

async function runConnectTask() {
  native.EarmarkBluetooth.getConnectedAddresses.mockResolvedValue([APPLE_DEVICE.macAddress]);
  await native.runHeadlessTask('EarmarkSystemEvent', {
    type: 'connect',
    macAddress: APPLE_DEVICE.macAddress,
    at: Date.now(),
  });
}

async function broadcastLevels(levels) {
  const manufacturerData = fromByteArray(encodeAppleFrame({modelId: APPLE_DEVICE.modelId, ...levels}).manufacturerData);
  for (let second = 0; second < 3; second += 1) {
    native.emitKotlinEvent('earmarkScanResult', {
      mac: OWNER_ADDRESS,
      rssi: -48,
      manufacturerData,
      serviceData: null,
      name: null,
    });
    await jest.advanceTimersByTimeAsync(1000);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('with no component mounted', () => {
  test('the boot task starts the foreground service for a saved device', async () => {
    startProcess({devices: [APPLE_DEVICE]});
    await native.runHeadlessTask('EarmarkSystemEvent', {type: 'boot', macAddress: null, at: Date.now()});
    expect(getNotifications()).toMatchObject([{android: {asForegroundService: true}}]);
  });

  test('the boot task starts nothing without a saved device', async () => {
    startProcess();
    await native.runHeadlessTask('EarmarkSystemEvent', {type: 'boot', macAddress: null, at: Date.now()});
    expect(getNotifications()).toEqual([]);
    expect(native.EarmarkBleScanner.startScan).not.toHaveBeenCalled();
  });

  test('a low level after the connect task posts one low battery notification', async () => {
    startProcess({devices: [APPLE_DEVICE]});
    await runConnectTask();
    expect(native.EarmarkBleScanner.startScan).toHaveBeenCalled();

    await broadcastLevels({left: 10, right: 80});

    const alerts = getNotifications().filter(({android}) => android.channelId === 'alerts');
    expect(alerts).toMatchObject([{data: {url: `earmark://device/${APPLE_DEVICE.id}`}}]);
    expect(`${alerts[0].title} ${alerts[0].body}`).toMatch(/10%/);
  });

  test('the connect task shows the popup', async () => {
    startProcess({devices: [APPLE_DEVICE]});
    await runConnectTask();
    await jest.advanceTimersByTimeAsync(0);
    expect(native.EarmarkOverlay.show.mock.calls).toEqual([
      [expect.any(String), expect.stringContaining('Gym buds'), `earmark://device/${APPLE_DEVICE.id}`, 8000],
    ]);
  });

  test('the Stop action ends the foreground service', async () => {
    startProcess({devices: [APPLE_DEVICE]});
    await runConnectTask();
    const serviceTask = native.NotifeeApiModule.service.task;
    const detail = {notification: getNotifications()[0], pressAction: {id: 'stop'}};
    await native.runHeadlessTask('app.notifee.notification-event', {type: 2, detail});
    await serviceTask;
    expect(native.NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('the widget task draws the saved device', async () => {
    startProcess({devices: [APPLE_DEVICE]});
    await native.runHeadlessTask('RNWidgetBackgroundTask', {...WIDGET_INFO, widgetAction: 'WIDGET_ADDED'});
    expect(JSON.stringify(native.AndroidWidget.drawWidgetById.mock.lastCall)).toContain('"text":"Gym buds"');
  });
});

describe('with an Activity', () => {
  test('a fresh install reaches onboarding', async () => {
    startProcess({appState: 'active'});
    expect(await renderComponent('Earmark').findByText('Set up later')).toBeTruthy();
  });

  test('the URL of a widget opens its device', async () => {
    startProcess({devices: [APPLE_DEVICE], appState: 'active'});
    native.IntentAndroid.getInitialURL.mockResolvedValue(`earmark://device/${APPLE_DEVICE.id}`);
    expect(await renderComponent('Earmark').findByText(/Find nearby/i)).toBeTruthy();
  });

  test('saving the widget configuration finishes its Activity', async () => {
    startProcess({devices: [APPLE_DEVICE], appState: 'active'});
    const {fireEvent, waitFor} = require('@testing-library/react-native/pure');
    const screen = renderComponent('RNWidgetConfigurationScreen', {widgetInfo: WIDGET_INFO});
    fireEvent.press(await screen.findByText(/^Save/));
    await waitFor(() => expect(native.AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(4, 'ok'));
  });
});
