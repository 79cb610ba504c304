async function openSettings(scene, key, options) {
  await scene.startWithSampleWeek(options);
  await scene.openDevice(key);
  await scene.tap('Device Settings');
}

export default {
  allFeatures: scene => openSettings(scene, 'apple'),
  singleLevel: scene => openSettings(scene, 'headphones'),
  locationDenied: scene => openSettings(scene, 'fastPair', {grants: {location: false}}),
  locationPrompt: async scene => {
    await openSettings(scene, 'headphones', {grants: {location: false}});
    await scene.tap('Last seen');
  },
  nameTooLong: async scene => {
    await openSettings(scene, 'apple');
    await scene.fill('Name', 'The earbuds that I keep in my blue gym bag');
  },
  removal: async scene => {
    await openSettings(scene, 'apple');
    await scene.tap('Remove device');
  },
  identify: async scene => {
    await openSettings(scene, 'headphones');
    await scene.owner.setEnabled(false);
    await scene.tap('Look for left and right levels');
  },
};
