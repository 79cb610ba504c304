import {createFakePhone} from '../../../dev/fakes/createFakePhone';

const MAC = '41:00:00:00:00:01';
const APPLE_ADVERTISEMENT = {mac: MAC, rssi: -50, manufacturerData: Uint8Array.of(0x4c, 0x00, 0x07)};
const FAST_PAIR_ADVERTISEMENT = {mac: MAC, rssi: -50, serviceData: Uint8Array.of(0x00)};
const OTHER_ADVERTISEMENT = {mac: MAC, rssi: -50, manufacturerData: Uint8Array.of(0x06, 0x00)};

const startScans = async (phone, startCount) => {
  for (let index = 0; index < startCount; index++) {
    await phone.services.bleScanner.startScan('balanced');
  }
};

test('delivers advertisements only while scanning', async () => {
  const phone = createFakePhone();
  const listener = jest.fn();
  phone.services.bleScanner.addAdvertisementListener(listener);
  phone.bleScanner.broadcast(APPLE_ADVERTISEMENT);
  await startScans(phone, 1);
  phone.bleScanner.broadcast(APPLE_ADVERTISEMENT);
  await phone.services.bleScanner.stopScan();
  phone.bleScanner.broadcast(APPLE_ADVERTISEMENT);
  expect(listener.mock.calls).toEqual([
    [{...APPLE_ADVERTISEMENT, serviceData: null, name: null, at: phone.clock.getTime()}],
  ]);
});

test.each([
  ['lowPower', [true, true, false]],
  ['search', [true, true, true]],
])('mode %s delivers Apple, Fast Pair and other frames as %j', async (mode, expectedDeliveries) => {
  const phone = createFakePhone();
  await phone.services.bleScanner.startScan(mode);
  const advertisements = [APPLE_ADVERTISEMENT, FAST_PAIR_ADVERTISEMENT, OTHER_ADVERTISEMENT];
  expect(advertisements.map(phone.bleScanner.broadcast)).toEqual(expectedDeliveries);
});

test('a sixth start within 30 s resolves and delivers nothing', async () => {
  const phone = createFakePhone();
  await startScans(phone, 5);
  expect(phone.bleScanner.broadcast(APPLE_ADVERTISEMENT)).toBe(true);
  await phone.clock.advance(29999);
  await startScans(phone, 1);
  expect(phone.bleScanner.broadcast(APPLE_ADVERTISEMENT)).toBe(false);
});

test('the start quota recovers after 30 s', async () => {
  const phone = createFakePhone();
  await startScans(phone, 6);
  await phone.clock.advance(30000);
  await startScans(phone, 1);
  expect(phone.bleScanner.broadcast(APPLE_ADVERTISEMENT)).toBe(true);
});

test('Bluetooth off ends the scan and rejects a start', async () => {
  const phone = createFakePhone();
  await startScans(phone, 1);
  phone.bluetooth.setEnabled(false);
  expect(phone.bleScanner.getMode()).toBe('off');
  await expect(startScans(phone, 1)).rejects.toThrow('Bluetooth is off');
});

test('a revoked permission fails the scan and rejects a start', async () => {
  const phone = createFakePhone();
  const listener = jest.fn();
  phone.services.bleScanner.addFailureListener(listener);
  await startScans(phone, 1);
  phone.permissions.setGrant('bluetooth', false);
  expect(listener).toHaveBeenCalledWith(expect.any(Error));
  await expect(startScans(phone, 1)).rejects.toThrow('bluetooth permission');
});
