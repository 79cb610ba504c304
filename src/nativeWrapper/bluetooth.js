import {NativeModules} from 'react-native';
import {State} from 'react-native-ble-plx';
import {pairDevice} from './bluetoothPairing';
import {addNativeListener} from './support/addNativeListener';
import {createListenerSet} from './support/createListenerSet';
import {createTaskQueue} from './support/createTaskQueue';

// BluetoothProfile constants.
const AUDIO_PROFILES = {headset: 1, a2dp: 2, leAudio: 22};
const STATE_DISCONNECTED = 0;
const STATE_CONNECTED = 2;

// BluetoothClass.Device.Major.UNCATEGORIZED, for a device that reports no class.
const UNCATEGORIZED_CLASS = 0x1f00;
// Short.MIN_VALUE, which Android reports for a discovery result without an RSSI.
const UNKNOWN_RSSI = -32768;

const convertBondedDevice = ({macAddress, name, deviceClass, uuids}) => ({
  macAddress,
  name,
  deviceClass: deviceClass ?? UNCATEGORIZED_CLASS,
  uuids: uuids ?? [],
});

const convertDiscoveryResult = ({macAddress, name, deviceClass, rssi}) => ({
  macAddress,
  name,
  deviceClass: deviceClass ?? UNCATEGORIZED_CLASS,
  rssi: rssi === UNKNOWN_RSSI ? null : rssi,
});

export function createBluetooth(bleManager) {
  const {EarmarkBluetooth, EarmarkSystemSettings} = NativeModules;
  const connectionListeners = createListenerSet();
  const enqueue = createTaskQueue();

  const getConnectedAddresses = async () => {
    const addressesByProfile = await Promise.all(
      Object.values(AUDIO_PROFILES).map(profile => EarmarkBluetooth.getConnectedAddresses(profile)),
    );
    return [...new Set(addressesByProfile.flat())];
  };

  // Android reports each profile separately, and a user can turn off calls or media while the other stays connected.
  const emitConnection = async ({macAddress, state}) => {
    const isConnected =
      state === STATE_CONNECTED || (await getConnectedAddresses().catch(() => [])).includes(macAddress);
    connectionListeners.emit({macAddress, isConnected});
  };

  addNativeListener('earmarkProfileState', event => {
    if (event.state === STATE_CONNECTED || event.state === STATE_DISCONNECTED) {
      enqueue(() => emitConnection(event));
    }
  });

  return {
    isEnabled: async () => (await bleManager.state()) === State.PoweredOn,
    addEnabledListener(listener) {
      const subscription = bleManager.onStateChange(state => listener(state === State.PoweredOn));
      return () => subscription.remove();
    },
    requestEnable: () => EarmarkBluetooth.requestEnable(),
    openSettings: () => EarmarkSystemSettings.openBluetoothSettings(),
    getBondedDevices: async () => (await EarmarkBluetooth.getBondedDevices()).map(convertBondedDevice),
    // Queued with the events, so that a slow query cannot overwrite a newer event in the caller.
    getConnectedAddresses: () => enqueue(getConnectedAddresses),
    addConnectionListener: connectionListeners.add,
    async startDiscovery() {
      if (!(await EarmarkBluetooth.startDiscovery())) {
        throw new Error('BluetoothAdapter.startDiscovery returned false.');
      }
    },
    async cancelDiscovery() {
      await EarmarkBluetooth.cancelDiscovery();
    },
    addDiscoveryListener: listener =>
      addNativeListener('earmarkDiscoveryResult', result => listener(convertDiscoveryResult(result))),
    addDiscoveryEndListener: listener => addNativeListener('earmarkDiscoveryEnd', () => listener()),
    pairDevice,
  };
}
