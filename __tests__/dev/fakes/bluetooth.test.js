import {createFakePhone} from '../../../dev/fakes/createFakePhone';

const MAC = '02:00:00:00:00:01';
const NEARBY_DEVICE = {macAddress: MAC, name: 'Buds', deviceClass: 0x0404, rssi: -60};

test('discovery reports nearby devices and ends after 12 s', async () => {
  const {services, bluetooth, clock} = createFakePhone();
  const [resultListener, endListener] = [jest.fn(), jest.fn()];
  services.bluetooth.addDiscoveryListener(resultListener);
  services.bluetooth.addDiscoveryEndListener(endListener);
  bluetooth.addNearbyDevice(NEARBY_DEVICE);
  await services.bluetooth.startDiscovery();
  await clock.advance(11999);
  expect(resultListener.mock.calls).toEqual([[NEARBY_DEVICE]]);
  expect(endListener).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(endListener).toHaveBeenCalledTimes(1);
});

test.each([
  ['paired', 1],
  ['refused', 0],
])('the pairing result %s leaves %d bonded devices', async (result, expectedCount) => {
  const {services, bluetooth} = createFakePhone();
  bluetooth.addNearbyDevice(NEARBY_DEVICE);
  bluetooth.setPairingHandler(() => result);
  expect(await services.bluetooth.pairDevice(MAC)).toBe(result);
  expect(await services.bluetooth.getBondedDevices()).toHaveLength(expectedCount);
});

test('Bluetooth off disconnects every device', async () => {
  const {services, bluetooth} = createFakePhone();
  const listener = jest.fn();
  bluetooth.connect(MAC);
  services.bluetooth.addConnectionListener(listener);
  bluetooth.setEnabled(false);
  expect(listener.mock.calls).toEqual([[{macAddress: MAC, isConnected: false}]]);
  expect(await services.bluetooth.getConnectedAddresses()).toEqual([]);
});

test('no connection event arrives without the permission', () => {
  const {services, bluetooth} = createFakePhone({grants: {bluetooth: false}});
  const listener = jest.fn();
  services.bluetooth.addConnectionListener(listener);
  bluetooth.connect(MAC);
  expect(listener).not.toHaveBeenCalled();
});

test('a system level is readable until the disconnect', async () => {
  const {services, bluetooth, systemBattery} = createFakePhone();
  bluetooth.connect(MAC);
  systemBattery.setLevel(MAC, 70);
  expect(await services.systemBattery.getLevel(MAC)).toBe(70);
  bluetooth.disconnect(MAC);
  expect(await services.systemBattery.getLevel(MAC)).toBeNull();
});
