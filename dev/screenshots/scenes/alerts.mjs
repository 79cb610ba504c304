const openAlerts = async (scene, options) => {
  await scene.startWithSampleWeek(options);
  await scene.tap('Alerts');
};

export default {
  default: scene => openAlerts(scene),
  'notifications-denied': scene => openAlerts(scene, {grants: {notifications: false}}),
  'threshold-changed': async scene => {
    await openAlerts(scene);
    const slider = scene.page.getByLabel(/^Low battery level/);
    const {width, height} = await slider.boundingBox();
    await slider.click({position: {x: width - 1, y: height / 2}});
    await scene.waitFor(/at 50% or below/);
  },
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
