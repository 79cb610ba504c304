const openCaseOnHomeScreen = async scene => {
  await scene.app.goHome();
  await scene.devices.apple.openCase();
  await scene.advance(2000);
};

export default {
  'over-home-screen': async scene => {
    await scene.startWithSampleWeek();
    await openCaseOnHomeScreen(scene);
    await scene.waitFor('Battery popup');
  },
};
