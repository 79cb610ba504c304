import {SAMPLE_DEVICES} from '../../dev/simulator/sampleDevices';
import {selectDevices} from '../../src/redux/selectors/devices';
import {selectDiscovery, selectDiscoveryResults, selectIdentification} from '../../src/redux/selectors/search';
import {startDiscovery} from '../../src/redux/slices/discovery';
import {rejectCandidate, startIdentification, stopIdentification} from '../../src/redux/slices/identification';
import {resetIdentification, saveDevice} from '../../src/redux/thunks/devices';
import {pairDevice} from '../../src/redux/thunks/pairing';
import {getLevels} from '../support/appQueries';
import {
  APPLE_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_ADDRESS,
  OPEN_CASE,
  createTestRuntime,
} from '../support/createTestRuntime';

const KEYBOARD = {macAddress: '02:00:00:00:00:0A', name: 'Keyboard', deviceClass: 0x0540, rssi: -50};
const OPEN = {left: 80, right: 75, case: 40, ...OPEN_CASE};

async function startScan(options) {
  const app = await createTestRuntime({isAppVisible: true, ...options});
  app.phone.bluetooth.addBondedDevice(SAMPLE_DEVICES.fastPair);
  app.phone.bluetooth.addBondedDevice({...KEYBOARD, macAddress: '02:00:00:00:00:0B'});
  app.phone.bluetooth.addNearbyDevice({...SAMPLE_DEVICES.unpaired, rssi: -60});
  app.phone.bluetooth.addNearbyDevice(KEYBOARD);
  app.dispatch(startDiscovery());
  await app.advance(2000);
  return app;
}

async function startIdentifying(protocol, options) {
  const app = await startScan(options);
  app.dispatch(startIdentification({protocol}));
  await app.advance();
  return app;
}

test('the results are the bonded and discovered audio devices', async () => {
  expect((await startScan()).select(selectDiscoveryResults)).toMatchObject([
    {name: 'WF-1000XM5', isBonded: true, rssi: null, uuidProtocol: 'fastPair'},
    {name: 'Beats Fit Pro', isBonded: false, rssi: -60},
  ]);
});

test('discovery is restarted until the 30 s end', async () => {
  const app = await startScan();
  await app.advance(27000);
  expect(app.phone.bluetooth.isDiscovering()).toBe(true);
  await app.advance(1000);
  expect([app.phone.bluetooth.isDiscovering(), app.select(selectDiscovery).status]).toEqual([false, 'finished']);
});

test('turning Bluetooth on starts the scan', async () => {
  const app = await startScan({preparePhone: phone => phone.bluetooth.setEnabled(false)});
  app.phone.bluetooth.setEnabled(true);
  await app.advance(2000);
  expect(app.select(selectDiscoveryResults)).toHaveLength(2);
});

test('discovery is cancelled before pairing', async () => {
  const app = await startScan();
  app.phone.bluetooth.setPairingHandler(() => (app.phone.bluetooth.isDiscovering() ? 'failed' : 'paired'));
  expect(await app.dispatch(pairDevice(app.select(selectDiscoveryResults)[1]))).toMatchObject({
    outcome: 'paired',
    bondedDevice: {isBonded: true, uuidProtocol: 'apple', formFactor: 'earbuds'},
  });
});

test('saving twice gives one device', async () => {
  const app = await startScan();
  const action = saveDevice({bondedDevice: app.select(selectDiscoveryResults)[0], nameText: 'Mine'});
  await Promise.all([app.dispatch(action), app.dispatch(action)]);
  expect(app.select(selectDevices)).toHaveLength(1);
});

test('a confirmed candidate gives the saved device its levels at once', async () => {
  const app = await startIdentifying('fastPair');
  await app.broadcast(FAST_PAIR_DEVICE, OPEN);
  const {candidate} = app.select(selectIdentification);
  const bondedDevice = app.select(selectDiscoveryResults)[0];
  const {deviceId} = await app.dispatch(saveDevice({bondedDevice, nameText: 'Mine', candidate}));
  expect(getLevels(app, {id: deviceId})).toEqual([80, 75, 40]);
});

test('a Fast Pair device that was not confirmed uses the system level', async () => {
  const app = await startScan();
  await app.dispatch(saveDevice({bondedDevice: app.select(selectDiscoveryResults)[0], nameText: 'Mine'}));
  expect(app.select(selectDevices)).toMatchObject([{protocol: 'system', capabilities: {splitBattery: false}}]);
});

test('a rejected candidate is not offered again', async () => {
  const app = await startIdentifying('apple');
  await app.broadcast(APPLE_DEVICE, OPEN);
  app.dispatch(rejectCandidate());
  await app.broadcast(APPLE_DEVICE, OPEN);
  expect(app.select(selectIdentification)).toMatchObject({candidate: null, rejectedAddresses: [expect.any(String)]});
});

test('a second pair of a saved model can be identified while the first is disconnected', async () => {
  const app = await startIdentifying('apple', {devices: [APPLE_DEVICE]});
  await app.broadcast(APPLE_DEVICE, OPEN);
  expect(app.select(selectIdentification).candidate).toMatchObject({frame: {left: 80}});
});

test('the case opened to identify a second pair gives the first pair no reading', async () => {
  const app = await startIdentifying('apple', {devices: [APPLE_DEVICE]});
  await app.broadcast(APPLE_DEVICE, OPEN);
  expect(getLevels(app, APPLE_DEVICE)).toEqual([null, null, null]);
});

test('turning Bluetooth on after a pairing starts no discovery', async () => {
  const app = await startScan();
  await app.dispatch(pairDevice(app.select(selectDiscoveryResults)[1]));
  [false, true].forEach(app.phone.bluetooth.setEnabled);
  await app.advance();
  expect(app.phone.bluetooth.isDiscovering()).toBe(false);
});

test('the case opened to identify a second pair does not replace the levels of the pair being worn', async () => {
  const app = await startScan({devices: [APPLE_DEVICE]});
  await app.connect(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {left: 50, right: 50, rssi: -60, seconds: 20});
  app.dispatch(startIdentification({protocol: 'apple'}));
  await app.broadcast(APPLE_DEVICE, {...OPEN, mac: FOREIGN_ADDRESS});
  expect([getLevels(app, APPLE_DEVICE), app.select(selectIdentification).candidate.mac]).toEqual([
    [50, 50, null],
    FOREIGN_ADDRESS,
  ]);
});

test('identification left open in the background does not suspend readings', async () => {
  const app = await startIdentifying('apple', {devices: [APPLE_DEVICE]});
  app.phone.appState.setVisible(false);
  await app.broadcast(APPLE_DEVICE, OPEN);
  expect(getLevels(app, APPLE_DEVICE)).toEqual([80, 70, 40]);
});

test('the case that was opened for identification shows no popup after saving', async () => {
  const app = await startIdentifying('fastPair');
  await app.broadcast(FAST_PAIR_DEVICE, OPEN);
  const {candidate} = app.select(selectIdentification);
  await app.dispatch(saveDevice({bondedDevice: app.select(selectDiscoveryResults)[0], nameText: 'Mine', candidate}));
  app.dispatch(stopIdentification());
  await app.broadcast(FAST_PAIR_DEVICE, OPEN);
  expect(app.phone.overlay.getModel()).toBeNull();
});

test.each([
  ['headphones', {protocol: 'system', formFactor: 'headphones'}],
  ['apple', {protocol: 'apple', formFactor: 'earbuds'}],
])('resetting the identification of the %s device keeps only what its bond says', async (sampleKey, expectedFields) => {
  const device = {...APPLE_DEVICE, macAddress: SAMPLE_DEVICES[sampleKey].macAddress};
  const app = await createTestRuntime({devices: [device]});
  app.phone.bluetooth.addBondedDevice(SAMPLE_DEVICES[sampleKey]);
  await app.dispatch(resetIdentification(device.id));
  expect(app.select(selectDevices)).toMatchObject([
    {...expectedFields, modelId: null, capabilities: {splitBattery: false}},
  ]);
});
