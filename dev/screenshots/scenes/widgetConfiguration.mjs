// Time for the worn earbuds' frames to be attributed.
const READING_DELAY_MS = 30000;

const addWidget = async (scene, size) => {
  await scene.advance(READING_DELAY_MS);
  await scene.app.goHome();
  await scene.launcher.addWidget(size);
  await scene.waitFor('Battery widget');
};

export default {
  medium: async scene => {
    await scene.startWithSampleWeek();
    await addWidget(scene, 'm');
  },
  'small-dark-bars': async scene => {
    await scene.startWithSampleWeek();
    await addWidget(scene, 's');
    await scene.tap('Dark', 'Bars');
  },
  'large-case': async scene => {
    await scene.startWithSampleWeek();
    await addWidget(scene, 'l');
    await scene.tap('Light', 'Case');
  },
  'no-devices': async scene => {
    await scene.startFresh();
    await addWidget(scene, 'm');
  },
};
