async function openAddDevice(scene, options) {
  await scene.startFresh({grants: {bluetooth: true, notifications: true}, ...options});
  await scene.tap('Set up later', 'Add device');
}

export default {
  scanning: async scene => {
    await openAddDevice(scene);
    await scene.advance(9000);
  },
  finished: async scene => {
    await scene.startWithSampleWeek();
    await scene.tap('Add');
    await scene.waitFor('Rescan');
  },
  nothingFound: async scene => {
    await openAddDevice(scene);
    await scene.evaluate(async ({phone}) => {
      const bondedDevices = await phone.services.bluetooth.getBondedDevices();
      bondedDevices.forEach(({macAddress}) => phone.bluetooth.removeBondedDevice(macAddress));
      phone.bluetooth.removeNearbyDevice('02:EA:00:00:00:04');
    });
    await scene.tap('Back', 'Add device');
    await scene.waitFor('Nothing found');
  },
  scanFailed: async scene => {
    await openAddDevice(scene);
    await scene.evaluate(({phone}) => phone.setCallError('bluetooth.startDiscovery', new Error('Discovery refused')));
    await scene.waitFor('The scan stopped early');
  },
  bluetoothOff: scene => openAddDevice(scene, {isBluetoothEnabled: false}),
  pairing: async scene => {
    await openAddDevice(scene);
    await scene.evaluate(({phone}) => phone.bluetooth.setPairingHandler(() => new Promise(() => {})));
    await scene.tap('Beats Fit Pro');
  },
  pairingRefused: async scene => {
    await openAddDevice(scene);
    await scene.tap('Beats Fit Pro', 'Cancel');
  },
  pairingFailed: async scene => {
    await openAddDevice(scene);
    await scene.tap('Beats Fit Pro', 'Simulate a failure');
  },
  identifying: async scene => {
    await openAddDevice(scene);
    await scene.owner.setEnabled(false);
    await scene.tap('WF-1000XM5');
  },
  candidate: async scene => {
    await openAddDevice(scene);
    await scene.tap('AirPods Pro');
    await scene.waitFor('Yes, these are mine');
  },
  name: async scene => {
    await openAddDevice(scene);
    await scene.tap('AirPods Pro', 'Yes, these are mine');
  },
  nameError: async scene => {
    await openAddDevice(scene);
    await scene.tap('Studio headphones');
    await scene.fill('Name', '');
  },
  overlayOffer: async scene => {
    await openAddDevice(scene);
    await scene.tap('AirPods Pro', 'Yes, these are mine', 'Save');
    await scene.waitFor('Show the battery popup?');
  },
};
