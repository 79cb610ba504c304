const createStepScene =
  (...labels) =>
  async scene => {
    await scene.startFresh();
    await scene.waitFor('Next');
    await scene.tap(...labels);
  };

export default {
  battery: createStepScene(),
  finder: async scene => {
    await createStepScene()(scene);
    const {mouse} = scene.page;
    await mouse.move(280, 200);
    await mouse.down();
    await mouse.move(80, 200, {steps: 5});
    await mouse.up();
    await scene.waitFor('Step 2 of 5');
  },
  lastSeen: createStepScene('Next', 'Next'),
  bluetooth: createStepScene('Next', 'Next', 'Next'),
  notifications: createStepScene('Next', 'Next', 'Next', 'Allow nearby devices', 'Allow'),
};
