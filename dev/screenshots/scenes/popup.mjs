// Time for the worn earbuds' frames to be attributed.
const READING_DELAY_MS = 30000;
const WHITE_PHOTO_URI =
  'data:image/svg+xml;utf8,<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800"><rect width="1200" height="800" fill="#FFFFFF"/></svg>';

const openPopupTab = async (scene, options) => {
  await scene.startWithSampleWeek(options);
  await scene.advance(READING_DELAY_MS);
  await scene.tap('Popup');
  await scene.waitFor('Show battery popup');
};

export default {
  classic: scene => openPopupTab(scene),
  aurora: async scene => {
    await openPopupTab(scene);
    await scene.tap('Aurora');
  },
  'mini-sunset': async scene => {
    await openPopupTab(scene);
    await scene.tap('Mini', 'Sunset');
  },
  'white-photo': async scene => {
    await openPopupTab(scene);
    await scene.evaluate((simulator, uri) => simulator.phone.photos.setPickHandler(() => uri), WHITE_PHOTO_URI);
    await scene.tap('Use my photo');
    await scene.waitFor('Change photo');
  },
  'overlay-denied': scene => openPopupTab(scene, {grants: {overlay: false}}),
  'no-device': async scene => {
    await scene.startFresh();
    await scene.tap('Set up later', 'Popup');
    await scene.waitFor('Show battery popup');
  },
};
