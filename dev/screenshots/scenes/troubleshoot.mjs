const SILENT_HEADPHONES = {isSystemLevelReported: false};

async function openTroubleshoot(scene, deviceKey, conclusion) {
  await scene.openDevice(deviceKey);
  await scene.tap('Device Settings', 'Troubleshoot');
  await scene.waitFor(conclusion);
}

const createScene = (deviceKey, conclusion, options) => async scene => {
  await scene.startWithSampleWeek(options);
  await openTroubleshoot(scene, deviceKey, conclusion);
};

export default {
  working: createScene('apple', 'Everything works'),
  checking: createScene('apple', 'Earmark is listening', {deviceStates: {apple: {isSilent: true}}}),
  permission: createScene('apple', "isn't allowed to use Bluetooth", {
    grants: {bluetooth: false, unrestrictedBattery: false},
  }),
  'bluetooth-off': createScene('apple', 'Bluetooth is turned off', {isBluetoothEnabled: false}),
  'battery-optimized': createScene('apple', 'Android may stop Earmark', {grants: {unrestrictedBattery: false}}),
  disconnected: createScene('fastPair', "isn't connected to your phone"),
  'nothing-heard': createScene('apple', "isn't hearing any", {deviceStates: {apple: {isSilent: true}}}),
  'single-level': createScene('headphones', 'only one level'),
  'no-system-level': createScene('headphones', "isn't telling your phone", {
    deviceStates: {headphones: SILENT_HEADPHONES},
  }),
  'similar-pairs': async scene => {
    await scene.startWithSampleWeek();
    await scene.surroundings.setSimilarPairs('apple');
    await scene.devices.apple.rotateAddresses();
    await scene.app.restartProcess();
    await scene.waitFor('Gym buds');
    await openTroubleshoot(scene, 'apple', 'Several similar pairs');
  },
  'unknown-model': async scene => {
    await scene.startWithSampleWeek({deviceStates: {apple: {isConnected: false, isSilent: true}}});
    await scene.devices.unknownModel.wear();
    await scene.tap('Add', /^New AirPods/, /^Skip/, /^Save/);
    await openTroubleshoot(scene, 'unknownModel', "doesn't know this model");
  },
};
