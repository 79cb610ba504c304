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

const MAC = 'AA:BB:CC:00:00:01';
const OTHER_MAC = 'AA:BB:CC:00:00:02';
const PROFILE = {headset: 1, a2dp: 2, leAudio: 22};
const PROFILE_STATE = {disconnected: 0, connecting: 1, connected: 2};
const BOND_STATE = {none: 10, bonding: 11, bonded: 12};

const setConnectedAddresses = addressesByProfile =>
  native.EarmarkBluetooth.getConnectedAddresses.mockImplementation(async profile => addressesByProfile[profile] ?? []);

describe('adapter', () => {
  test.each([
    ['PoweredOn', true],
    ['PoweredOff', false],
    ['Resetting', false],
  ])('the state %s is reported as enabled: %s', async (state, isEnabled) => {
    const values = recordValues(services.bluetooth.addEnabledListener);
    native.BlePlx.state.mockResolvedValue(state);
    native.emitLibraryEvent('StateChangeEvent', state);
    expect([await services.bluetooth.isEnabled(), ...values]).toEqual([isEnabled, isEnabled]);
  });

  test('a bonded device without a class or UUIDs gets defaults', async () => {
    const device = {macAddress: MAC, name: null, deviceClass: null, uuids: null};
    native.EarmarkBluetooth.getBondedDevices.mockResolvedValue([device]);
    expect(await services.bluetooth.getBondedDevices()).toEqual([{...device, deviceClass: 0x1f00, uuids: []}]);
  });
});

describe('connections', () => {
  const emitProfileStates = async (...states) => {
    const events = recordValues(services.bluetooth.addConnectionListener);
    states.forEach(state => native.emitKotlinEvent('earmarkProfileState', {macAddress: MAC, state}));
    await flushPromises();
    return events;
  };

  test('an address on several profiles is listed once', async () => {
    setConnectedAddresses({[PROFILE.headset]: [MAC], [PROFILE.a2dp]: [MAC], [PROFILE.leAudio]: [OTHER_MAC]});
    expect(await services.bluetooth.getConnectedAddresses()).toEqual([MAC, OTHER_MAC]);
  });

  test('a device stays connected while another profile is connected', async () => {
    setConnectedAddresses({[PROFILE.a2dp]: [MAC]});
    expect(await emitProfileStates(PROFILE_STATE.disconnected)).toEqual([{macAddress: MAC, isConnected: true}]);
  });

  test('a disconnect and an immediate reconnect keep their order', async () => {
    const events = await emitProfileStates(PROFILE_STATE.disconnected, PROFILE_STATE.connected);
    expect(events.map(event => event.isConnected)).toEqual([false, true]);
  });

  test('a transitional state is not reported', async () => {
    expect(await emitProfileStates(PROFILE_STATE.connecting)).toEqual([]);
  });

  test('a disconnect is reported when the profile query rejects', async () => {
    native.EarmarkBluetooth.getConnectedAddresses.mockRejectedValue(new Error('SecurityException'));
    expect(await emitProfileStates(PROFILE_STATE.disconnected)).toEqual([{macAddress: MAC, isConnected: false}]);
  });
});

describe('discovery', () => {
  test.each([
    [-58, -58],
    [-32768, null],
  ])('the RSSI %i is reported as %s', (rssi, expectedRssi) => {
    const results = recordValues(services.bluetooth.addDiscoveryListener);
    const result = {macAddress: MAC, name: 'Buds', deviceClass: 0x0404, rssi};
    native.emitKotlinEvent('earmarkDiscoveryResult', result);
    expect(results).toEqual([{...result, rssi: expectedRssi}]);
  });

  test('the end of discovery is reported', () => {
    const endings = recordValues(services.bluetooth.addDiscoveryEndListener);
    native.emitKotlinEvent('earmarkDiscoveryEnd');
    expect(endings).toHaveLength(1);
  });

  test('a start that Android refuses rejects', async () => {
    native.EarmarkBluetooth.startDiscovery.mockResolvedValue(false);
    await expect(services.bluetooth.startDiscovery()).rejects.toThrow('startDiscovery returned false');
  });
});

describe('pairing', () => {
  test.each([
    [BOND_STATE.bonded, -1, 'paired'],
    [BOND_STATE.none, 3, 'refused'],
    [BOND_STATE.none, 4, 'failed'],
    [BOND_STATE.none, -1, 'failed'],
  ])('bond state %i with reason %i resolves to %s', async (bondState, reason, expectedResult) => {
    const result = services.bluetooth.pairDevice(MAC);
    native.emitKotlinEvent('earmarkBondState', {macAddress: MAC, bondState: BOND_STATE.bonding, reason: -1});
    native.emitKotlinEvent('earmarkBondState', {macAddress: MAC, bondState, reason});
    expect(await result).toBe(expectedResult);
  });

  test('an already bonded device is not paired again', async () => {
    native.EarmarkBluetooth.getBondState.mockResolvedValue(BOND_STATE.bonded);
    expect(await services.bluetooth.pairDevice(MAC)).toBe('paired');
    expect(native.EarmarkBluetooth.createBond).not.toHaveBeenCalled();
  });

  test('a pairing that cannot start fails', async () => {
    native.EarmarkBluetooth.createBond.mockResolvedValue(false);
    expect(await services.bluetooth.pairDevice(MAC)).toBe('failed');
  });

  test("another device's bond does not end the wait, which fails at the timeout", async () => {
    const result = services.bluetooth.pairDevice(MAC);
    native.emitKotlinEvent('earmarkBondState', {macAddress: OTHER_MAC, bondState: BOND_STATE.bonded, reason: -1});
    await jest.advanceTimersByTimeAsync(90000);
    expect(await result).toBe('failed');
  });
});
