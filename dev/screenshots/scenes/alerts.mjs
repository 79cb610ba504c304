const openAlerts = async (scene, options) => {
  await scene.startWithSampleWeek(options);
  await scene.tap('Alerts');
};

export default {
  default: scene => openAlerts(scene),
  'notifications-denied': scene => openAlerts(scene, {grants: {notifications: false}}),
  paused: async scene => {
    await openAlerts(scene);
    await scene.tap('Settings', 'Monitoring', 'Alerts');
    await scene.waitFor('Monitoring is paused');
  },
  'no-device': async scene => {
    await scene.startFresh({grants: {bluetooth: true, notifications: true}});
    await scene.tap('Set up later', 'Alerts');
  },
};
