const SILENT_BUDS = {deviceStates: {apple: {isConnected: false, isSilent: true}}};

const openFinder = async (scene, options, deviceKey = 'apple') => {
  await scene.startWithSampleWeek(options);
  await scene.openDevice(deviceKey, 'find');
};

const showSignalChange = (firstRssi, secondRssi) => async scene => {
  await openFinder(scene);
  await scene.devices.apple.setState({rssi: firstRssi});
  await scene.advance(23000);
  await scene.devices.apple.setState({rssi: secondRssi});
  await scene.advance(3000);
};

export default {
  'very-close': showSignalChange(-62, -48),
  close: showSignalChange(-61, -61),
  nearby: showSignalChange(-62, -74),
  far: showSignalChange(-76, -88),
  uncertain: async scene => {
    await openFinder(scene, SILENT_BUDS);
    await scene.surroundings.setSimilarPairs('apple');
    await scene.waitFor("someone else's");
  },
  searching: scene => openFinder(scene, {}, 'headphones'),
  'not-detected': async scene => {
    await openFinder(scene, SILENT_BUDS);
    await scene.waitFor('Not detected');
  },
  stopped: async scene => {
    await openFinder(scene);
    await scene.tap('Stop');
  },
  ended: async scene => {
    await openFinder(scene);
    await scene.advance(120000);
  },
  'scan-failed': async scene => {
    await scene.startWithSampleWeek();
    await scene.evaluate(({phone}) => phone.setCallError('bleScanner.startScan', new Error('The scan was refused.')));
    await scene.openDevice('apple', 'find');
    await scene.waitFor('Scan interrupted');
  },
  'bluetooth-off': scene => openFinder(scene, {isBluetoothEnabled: false}),
  denied: scene => openFinder(scene, {grants: {bluetooth: false}}),
  'long-name': async scene => {
    await scene.startWithSampleWeek();
    await scene.evaluate(({app}) => {
      const changes = {displayName: 'My running noise-cancelling <b>&"buds" 2'};
      app.getRuntime().store.dispatch({type: 'devices/updateDevice', payload: {deviceId: 'sample-apple', changes}});
    });
    await scene.openDevice('apple', 'find');
    await scene.waitFor('Very close');
  },
};
