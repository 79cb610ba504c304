import {LONG_NAME, renameDevice} from '../renameDevice.mjs';

export default {
  list: async scene => {
    await scene.startWithSampleWeek();
    await scene.devices.apple.setState({caseCharging: true});
    await scene.devices.apple.setPosition('right', 'case');
    await scene.advance(20000);
  },
  empty: async scene => {
    await scene.startFresh({grants: {bluetooth: true}});
    await scene.tap('Set up later');
  },
  longName: async scene => {
    await scene.startWithSampleWeek({deviceStates: {apple: {left: 100, right: 10}}});
    await scene.advance(20000);
    await renameDevice(scene, 'apple', LONG_NAME);
    await scene.tap('Back');
  },
  permissionDenied: async scene => {
    await scene.startFresh();
    await scene.tap('Set up later');
  },
  bluetoothOff: scene => scene.startWithSampleWeek({isBluetoothEnabled: false}),
  monitoringPaused: async scene => {
    await scene.startWithSampleWeek();
    await scene.tap('Notifications', 'Stop', 'Close shade');
    await scene.waitFor('Resume');
  },
  writeFailed: async scene => {
    await scene.startWithSampleWeek();
    await scene.phone.keyValueStore.setWriteFailing(true);
    await scene.devices.headphones.setState({single: 55});
    await scene.waitFor("Couldn't save your changes");
  },
  damagedData: async scene => {
    const storedItems = [
      ['earmark/v1/devices/damaged', '{'],
      ['earmark/v2/devices/newer', '{}'],
    ];
    await scene.startFresh({storedItems, grants: {bluetooth: true}});
    await scene.tap('Set up later');
  },
  readFailed: async scene => {
    await scene.startWithSampleWeek();
    await scene.evaluate(({phone}) => phone.setCallError('keyValueStore.getItem', new Error('SQLITE_IOERR')));
    await scene.app.restartProcess();
    await scene.waitFor("Some data couldn't be read");
  },
  loading: async scene => {
    await scene.startWithSampleWeek();
    await scene.evaluate(({app}) => {
      app.getRuntime().store.dispatch({type: 'storageStatus/updateStorageStatus', payload: {loadStatus: 'loading'}});
    });
    await scene.waitFor('Loading your devices');
  },
  loadFailed: async scene => {
    await scene.startWithSampleWeek();
    await scene.phone.keyValueStore.setReadFailing(true);
    await scene.app.restartProcess();
    await scene.waitFor("Couldn't open your data");
  },
  removed: async scene => {
    await scene.startWithSampleWeek();
    await scene.phone.links.deliverUrl('earmark://device/unknown');
    await scene.waitFor('Device removed');
  },
};
