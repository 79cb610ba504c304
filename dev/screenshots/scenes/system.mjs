const PLACED_WIDGETS = ['s', 's', 'm', 'l'].map((size, index) => ({widgetId: index + 1, size}));

const startOnHomeScreen = async (scene, options) => {
  await scene.startWithSampleWeek(options);
  await scene.advance(5000);
  await scene.app.goHome();
};

const openCase = async scene => {
  await scene.devices.apple.openCase();
  await scene.advance(2000);
};

export default {
  popup: async scene => {
    await startOnHomeScreen(scene);
    await openCase(scene);
    await scene.waitFor('Battery popup');
  },
  'popup-fallback': async scene => {
    await startOnHomeScreen(scene, {grants: {overlay: false}});
    await openCase(scene);
    await scene.waitFor('Case 60%');
  },
  shade: async scene => {
    await startOnHomeScreen(scene);
    await scene.devices.apple.setState({left: 14});
    await scene.waitFor('Time to charge');
    await scene.tap('Notifications');
  },
  'home-screen': async scene => {
    await startOnHomeScreen(scene, {placedWidgets: PLACED_WIDGETS});
    await openCase(scene);
    await scene.advance(60000);
  },
  'home-screen-editing': async scene => {
    await startOnHomeScreen(scene, {placedWidgets: PLACED_WIDGETS.slice(0, 3)});
    await scene.tap('Widgets');
  },
};
