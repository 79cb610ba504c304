import {createFakeDiscovery} from './bluetoothDiscovery';
import {createEmitter, createObservable} from './emitter';

export const createFakeBluetooth = ({clock, reportEffect, permissions}) => {
  const adapter = createObservable(true);
  const connections = createEmitter();
  const bondedDevices = new Map();
  const nearbyDevices = new Map();
  const connectedAddresses = new Set();
  const discovery = createFakeDiscovery({clock, getNearbyDevices: () => [...nearbyDevices.values()]});
  let handleEnableRequest = () => true;
  let handlePairing = () => 'paired';

  const assertReady = () => {
    permissions.assertGranted('bluetooth');
    if (!adapter.getValue()) {
      throw new Error('Bluetooth is off.');
    }
  };

  const connect = macAddress => {
    if (adapter.getValue()) {
      connectedAddresses.add(macAddress);
      connections.emit({macAddress, isConnected: true});
    }
  };

  const disconnect = macAddress => {
    connectedAddresses.delete(macAddress);
    connections.emit({macAddress, isConnected: false});
  };

  const setEnabled = isEnabled => {
    adapter.setValue(isEnabled);
    if (!isEnabled) {
      discovery.cancel();
      [...connectedAddresses].forEach(disconnect);
    }
  };

  const addBondedDevice = ({macAddress, name = null, deviceClass, uuids = []}) => {
    bondedDevices.set(macAddress, {macAddress, name, deviceClass, uuids});
    nearbyDevices.delete(macAddress);
  };

  const pairDevice = async macAddress => {
    assertReady();
    reportEffect('pairingRequested', {macAddress});
    if (bondedDevices.has(macAddress)) {
      return 'paired';
    }
    const device = nearbyDevices.get(macAddress);
    const result = device ? await handlePairing(device) : 'failed';
    if (result === 'paired') {
      addBondedDevice(device);
      reportEffect('devicePaired', {macAddress});
    }
    return result;
  };

  return {
    service: {
      isEnabled: adapter.getValue,
      addEnabledListener: adapter.addListener,
      requestEnable: () => {
        permissions.assertGranted('bluetooth');
        reportEffect('bluetoothEnableRequested');
        // The call resolves when the prompt appears, not when the user answers it.
        Promise.resolve(handleEnableRequest()).then(isAccepted => isAccepted && setEnabled(true));
      },
      openSettings: () => reportEffect('bluetoothSettingsOpened'),
      getBondedDevices: () => {
        permissions.assertGranted('bluetooth');
        return adapter.getValue() ? [...bondedDevices.values()] : [];
      },
      getConnectedAddresses: () => {
        permissions.assertGranted('bluetooth');
        return [...connectedAddresses];
      },
      addConnectionListener: listener =>
        connections.addListener(event => permissions.isGranted('bluetooth') && listener(event)),
      startDiscovery: () => {
        assertReady();
        reportEffect('discoveryStarted');
        discovery.start();
      },
      cancelDiscovery: discovery.cancel,
      addDiscoveryListener: discovery.addResultListener,
      addDiscoveryEndListener: discovery.addEndListener,
      pairDevice,
    },
    controls: {
      isEnabled: adapter.getValue,
      setEnabled,
      addEnabledListener: adapter.addListener,
      connect,
      disconnect,
      isConnected: macAddress => connectedAddresses.has(macAddress),
      addConnectionListener: connections.addListener,
      addBondedDevice,
      isBonded: macAddress => bondedDevices.has(macAddress),
      removeBondedDevice: macAddress => bondedDevices.delete(macAddress),
      /** A device in pairing mode, `{macAddress, name, deviceClass, uuids, rssi}`. Each discovery finds it after 1 s. */
      addNearbyDevice: device => {
        nearbyDevices.set(device.macAddress, device);
        discovery.reportDevice(device);
      },
      removeNearbyDevice: macAddress => nearbyDevices.delete(macAddress),
      isDiscovering: discovery.isRunning,
      /** `handler()` stands for the system prompt and returns or resolves to whether the user accepts. */
      setEnableRequestHandler: handler => {
        handleEnableRequest = handler;
      },
      /** `handler(device)` stands for the system dialog and returns or resolves to 'paired', 'refused' or 'failed'. */
      setPairingHandler: handler => {
        handlePairing = handler;
      },
    },
    handleProcessDeath: discovery.cancel,
  };
};
