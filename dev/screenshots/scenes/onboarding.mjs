const createStepScene =
  (...labels) =>
  async scene => {
    await scene.startFresh();
    await scene.waitFor('Next');
    await scene.tap(...labels);
  };

export default {
  battery: createStepScene(),
  finder: createStepScene('Next'),
  lastSeen: createStepScene('Next', 'Next'),
  bluetooth: createStepScene('Next', 'Next', 'Next'),
  notifications: createStepScene('Next', 'Next', 'Next', 'Allow nearby devices', 'Allow'),
};
