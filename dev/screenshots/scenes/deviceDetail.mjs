import {LONG_NAME, renameDevice} from '../renameDevice.mjs';

async function openSampleDevice(scene, key, options) {
  await scene.startWithSampleWeek(options);
  await scene.advance(20000);
  await scene.openDevice(key);
}

async function addUnidentifiedDevice(scene) {
  await scene.startFresh({
    grants: {bluetooth: true, overlay: true},
    deviceStates: {apple: {isSilent: true, isSystemLevelReported: false}},
  });
  await scene.owner.setEnabled(false);
  await scene.tap('Set up later', 'Add device', 'AirPods Pro', 'Skip for now', 'Save', /^AirPods Pro:/);
}

export default {
  charging: async scene => {
    await openSampleDevice(scene, 'apple');
    await scene.devices.apple.setState({caseCharging: true});
    await scene.devices.apple.setPosition('right', 'case');
    await scene.advance(10000);
  },
  caseUnknown: scene => openSampleDevice(scene, 'apple'),
  stale: scene => openSampleDevice(scene, 'fastPair'),
  singleLevel: scene => openSampleDevice(scene, 'headphones'),
  lowWithLongName: async scene => {
    await scene.startWithSampleWeek({deviceStates: {apple: {left: 100, right: 10}}});
    await scene.advance(20000);
    await renameDevice(scene, 'apple', LONG_NAME);
  },
  phoneReported: async scene => {
    await openSampleDevice(scene, 'apple');
    await scene.devices.apple.setState({isSilent: true});
    await scene.advance(7 * 60000);
    await scene.devices.apple.setState({left: 60, right: 60});
    await scene.waitFor('Phone reports');
  },
  waiting: addUnidentifiedDevice,
  overdue: async scene => {
    await addUnidentifiedDevice(scene);
    await scene.advance(61000);
    await scene.waitFor('Troubleshoot');
  },
  permissionDenied: scene => openSampleDevice(scene, 'apple', {grants: {bluetooth: false}}),
};
