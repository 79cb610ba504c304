import {createServicesOnMocks, flushPromises, recordValues} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  ({native, services} = createServicesOnMocks());
});

afterEach(() => {
  jest.useRealTimers();
});

const MAC = '5A:11:22:33:44:55';

const createPlxDevice = overrides => ({
  id: MAC,
  name: null,
  rssi: -61,
  mtu: 23,
  isConnectable: false,
  manufacturerData: null,
  serviceData: null,
  serviceUUIDs: null,
  localName: null,
  txPowerLevel: null,
  solicitedServiceUUIDs: null,
  overflowServiceUUIDs: null,
  rawScanRecord: 'AgEG',
  ...overrides,
});

test.each([
  ['lowPower', 0],
  ['balanced', 1],
  ['lowLatency', 2],
])('%s starts the Kotlin scan with scan mode %i', async (mode, scanMode) => {
  await services.bleScanner.startScan(mode);
  expect(native.EarmarkBleScanner.startScan.mock.calls).toEqual([[scanMode]]);
  expect(native.BlePlx.startDeviceScan).not.toHaveBeenCalled();
});

test('search starts an unfiltered low-latency ble-plx scan', async () => {
  await services.bleScanner.startScan('search');
  expect(native.BlePlx.startDeviceScan.mock.calls).toEqual([[null, {scanMode: 2}]]);
});

test('an unknown mode rejects and leaves the running scan', async () => {
  await services.bleScanner.startScan('balanced');
  await expect(services.bleScanner.startScan('off')).rejects.toThrow('Unknown scan mode "off"');
  expect(native.EarmarkBleScanner.stopScan).not.toHaveBeenCalled();
});

test('overlapping calls never run both scanners together', async () => {
  const calls = [];
  const recordSlowCall = name => async () => {
    calls.push(name);
    await flushPromises();
    calls.push('done');
  };
  native.EarmarkBleScanner.startScan.mockImplementation(recordSlowCall('start Kotlin'));
  native.EarmarkBleScanner.stopScan.mockImplementation(recordSlowCall('stop Kotlin'));
  native.BlePlx.startDeviceScan.mockImplementation(recordSlowCall('start plx'));
  native.BlePlx.stopDeviceScan.mockImplementation(recordSlowCall('stop plx'));

  const {startScan, stopScan} = services.bleScanner;
  await Promise.all([startScan('balanced'), startScan('search'), stopScan()]);

  expect(calls).toEqual(['start Kotlin', 'stop Kotlin', 'start plx', 'stop plx'].flatMap(name => [name, 'done']));
});

test('a scan starts after an earlier start was rejected', async () => {
  native.EarmarkBleScanner.startScan.mockRejectedValueOnce(new Error('Bluetooth is off'));
  await expect(services.bleScanner.startScan('balanced')).rejects.toThrow('Bluetooth is off');
  await expect(services.bleScanner.startScan('balanced')).resolves.toBeUndefined();
});

test('a Kotlin result becomes an advertisement with bytes and a time', () => {
  const advertisements = recordValues(services.bleScanner.addAdvertisementListener);
  const fields = {mac: MAC, rssi: -48, serviceData: null, name: null};
  native.emitKotlinEvent('earmarkScanResult', {...fields, manufacturerData: 'TAAHGQ=='});
  expect(advertisements).toEqual([{...fields, manufacturerData: Uint8Array.of(0x4c, 0, 0x07, 0x19), at: Date.now()}]);
});

test('a ble-plx result keeps only the Fast Pair service data and prefers the advertised name', async () => {
  const advertisements = recordValues(services.bleScanner.addAdvertisementListener);
  await services.bleScanner.startScan('search');
  const serviceData = {'0000fe2c-0000-1000-8000-00805f9b34fb': 'AEA=', '0000feaa-0000-1000-8000-00805f9b34fb': '/w=='};
  native.emitLibraryEvent('ScanEvent', [null, createPlxDevice({serviceData, localName: 'Buds', name: 'Cached'})]);
  expect(advertisements).toEqual([
    {mac: MAC, rssi: -61, manufacturerData: null, serviceData: Uint8Array.of(0, 0x40), name: 'Buds', at: Date.now()},
  ]);
});

test('a restarted search delivers each result once', async () => {
  const advertisements = recordValues(services.bleScanner.addAdvertisementListener);
  await services.bleScanner.startScan('search');
  await services.bleScanner.startScan('search');
  native.emitLibraryEvent('ScanEvent', [null, createPlxDevice()]);
  expect(advertisements).toMatchObject([{manufacturerData: null, serviceData: null, name: null}]);
});

test('a removed listener receives nothing', () => {
  const listener = jest.fn();
  services.bleScanner.addFailureListener(listener)();
  native.emitKotlinEvent('earmarkScanFailure', {errorCode: 2});
  expect(listener).not.toHaveBeenCalled();
});

test('a failure of either scanner is delivered as an Error', async () => {
  const errors = recordValues(services.bleScanner.addFailureListener);
  native.emitKotlinEvent('earmarkScanFailure', {errorCode: 2});
  await services.bleScanner.startScan('search');
  native.emitLibraryEvent('ScanEvent', [JSON.stringify({errorCode: 102, reason: null}), null]);
  expect(errors.map(error => error instanceof Error && error.message)).toEqual([
    'The BLE scan failed with ScanCallback errorCode 2.',
    'BluetoothLE is powered off',
  ]);
});
