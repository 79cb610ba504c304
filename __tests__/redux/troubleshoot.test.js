import {SAMPLE_DEVICES} from '../../dev/simulator/sampleDevices';
import {createDeviceRecord} from '../../dev/sampleData/storedItems';
import {selectTroubleshootReport} from '../../src/redux/selectors/troubleshoot';
import {startDiagnosis} from '../../src/redux/slices/diagnosis';
import {
  APPLE_DEVICE,
  FOREIGN_ADDRESS,
  HEADPHONES_DEVICE,
  OPEN_CASE,
  OWNER_ADDRESS,
  createTestRuntime,
} from '../support/createTestRuntime';

const LISTEN_SECONDS = 12;
const LEVELS = {left: 80, right: 70};
const UNKNOWN_MODEL_ID = SAMPLE_DEVICES.unknownModel.modelId;
const UNIDENTIFIED_DEVICE = createDeviceRecord(
  {id: 'new', displayName: 'New', macAddress: APPLE_DEVICE.macAddress, protocol: 'apple'},
  0,
);

/** Starts the real runtime and a diagnosis of `device`. */
async function startTroubleshooting(device, {isConnected = true, ...options} = {}) {
  const app = await createTestRuntime({devices: [device], isAppVisible: true, ...options});
  if (isConnected) {
    await app.connect(device);
  }
  app.dispatch(startDiagnosis(device.id));
  await app.advance();
  const getReport = () => app.select(selectTroubleshootReport, device.id);

  return {
    ...app,
    getConclusion: () => getReport().conclusion,
    getStatuses: () => Object.fromEntries(getReport().checks.map(({id, status}) => [id, status])),

    /** Each of `pairs` (options of `broadcast`) sends once a second until the diagnosis has listened. */
    async listenTo(...pairs) {
      for (let second = 0; second < LISTEN_SECONDS; second += pairs.length || 1) {
        for (const pair of pairs) {
          await app.broadcast(device, {...LEVELS, seconds: 1, ...pair});
        }
        await app.advance(pairs.length === 0 ? 1000 : 0);
      }
    },
  };
}

describe('conclusion', () => {
  test('permissionDenied', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE, {grants: {bluetooth: false}});
    expect(app.getConclusion()).toBe('permissionDenied');
  });

  test('bluetoothOff', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    app.phone.bluetooth.setEnabled(false);
    await app.advance();
    expect(app.getConclusion()).toBe('bluetoothOff');
  });

  test('monitoringStopped', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE, {appSettings: {isMonitoringEnabled: false}});
    expect(app.getConclusion()).toBe('monitoringStopped');
  });

  test('monitoringRefused', async () => {
    const preparePhone = phone => phone.foregroundService.setStartRefused(true);
    const app = await startTroubleshooting(APPLE_DEVICE, {preparePhone});
    expect(app.getConclusion()).toBe('monitoringRefused');
  });

  test('batteryOptimized', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE, {grants: {unrestrictedBattery: false}});
    await app.listenTo({});
    expect(app.getConclusion()).toBe('batteryOptimized');
  });

  test('disconnected', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE, {isConnected: false});
    expect(app.getConclusion()).toBe('disconnected');
  });

  test('checking', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    await app.advance(8000);
    expect(app.getConclusion()).toBe('checking');
  });

  test('noAdvertisements', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    await app.listenTo();
    expect(app.getConclusion()).toBe('noAdvertisements');
  });

  test('modelSilent', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    await app.listenTo({mac: FOREIGN_ADDRESS, modelId: SAMPLE_DEVICES.unpaired.modelId});
    expect(app.getConclusion()).toBe('modelSilent');
  });

  test('similarPairs', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    await app.listenTo({mac: OWNER_ADDRESS, rssi: -62}, {mac: FOREIGN_ADDRESS, rssi: -64, left: 30, right: 20});
    expect(app.getConclusion()).toBe('similarPairs');
  });

  test('unconfirmedPair', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    await app.listenTo({rssi: -88});
    expect(app.getConclusion()).toBe('unconfirmedPair');
  });

  test('unknownModel', async () => {
    const app = await startTroubleshooting(UNIDENTIFIED_DEVICE);
    await app.listenTo({modelId: UNKNOWN_MODEL_ID});
    expect(app.getConclusion()).toBe('unknownModel');
  });

  test('noSystemLevel', async () => {
    const app = await startTroubleshooting(HEADPHONES_DEVICE);
    await app.listenTo();
    expect(app.getConclusion()).toBe('noSystemLevel');
  });

  test('systemLevelOnly', async () => {
    const app = await startTroubleshooting(HEADPHONES_DEVICE);
    await app.reportSystemLevel(HEADPHONES_DEVICE, 70);
    await app.advance(1000);
    expect(app.getConclusion()).toBe('systemLevelOnly');
  });

  test('singleLevelModel', async () => {
    const {macAddress} = APPLE_DEVICE;
    const identity = {id: 'max', displayName: 'Max', macAddress, protocol: 'apple', modelId: '0x0A20'};
    const app = await startTroubleshooting(createDeviceRecord(identity, 0));
    await app.listenTo({single: 60});
    expect(app.getConclusion()).toBe('singleLevelModel');
  });

  test('working', async () => {
    const app = await startTroubleshooting(APPLE_DEVICE);
    await app.listenTo({});
    expect(app.getConclusion()).toBe('working');
  });
});

test('the checks are in order, and those that need the permission wait for it', async () => {
  const app = await startTroubleshooting(APPLE_DEVICE, {grants: {bluetooth: false}});
  expect(Object.entries(app.getStatuses())).toEqual([
    ['permission', 'failed'],
    ['bluetooth', 'blocked'],
    ['monitoring', 'blocked'],
    ['batteryOptimization', 'passed'],
    ['connection', 'blocked'],
    ['anyAdvertisement', 'blocked'],
    ['modelAdvertisement', 'blocked'],
    ['similarPairs', 'blocked'],
    ['modelId', 'blocked'],
    ['systemLevel', 'blocked'],
  ]);
});

test('battery optimization does not hide a later failure', async () => {
  const app = await startTroubleshooting(APPLE_DEVICE, {grants: {unrestrictedBattery: false}, isConnected: false});
  expect(app.getStatuses().batteryOptimization).toBe('warning');
  expect(app.getConclusion()).toBe('disconnected');
});

test("a stranger's unknown model is not blamed for an identified device", async () => {
  const app = await startTroubleshooting(APPLE_DEVICE);
  await app.listenTo({mac: FOREIGN_ADDRESS, modelId: UNKNOWN_MODEL_ID});
  expect(app.getConclusion()).toBe('modelSilent');
});

test("a stranger's known model does not hide the unknown model", async () => {
  const app = await startTroubleshooting(UNIDENTIFIED_DEVICE);
  await app.listenTo({modelId: UNKNOWN_MODEL_ID}, {mac: FOREIGN_ADDRESS, rssi: -80});
  expect(app.getConclusion()).toBe('unknownModel');
});

test('opening the case among similar pairs resolves the failure', async () => {
  const app = await startTroubleshooting(APPLE_DEVICE);
  await app.listenTo({mac: OWNER_ADDRESS, rssi: -62}, {mac: FOREIGN_ADDRESS, rssi: -64, left: 30, right: 20});
  await app.broadcast(APPLE_DEVICE, {...LEVELS, ...OPEN_CASE, rssi: -40, seconds: 5});
  expect(app.getConclusion()).toBe('working');
});

test('a device that connects during the diagnosis is listened to before it is judged', async () => {
  const app = await startTroubleshooting(APPLE_DEVICE, {isConnected: false});
  await app.listenTo();
  await app.connect(APPLE_DEVICE);
  await app.advance(2000);
  expect(app.getConclusion()).toBe('checking');
});
