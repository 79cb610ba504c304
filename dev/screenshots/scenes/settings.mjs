export default {
  default: async scene => {
    await scene.startWithSampleWeek();
    await scene.tap('Settings');
  },
  paused: async scene => {
    await scene.startWithSampleWeek({grants: {overlay: false, backgroundLocation: false, unrestrictedBattery: false}});
    await scene.tap('Settings', 'Monitoring');
    await scene.waitFor('Monitoring is paused');
  },
  'nothing-allowed': async scene => {
    await scene.startFresh();
    await scene.tap('Set up later', 'Settings');
  },
};
