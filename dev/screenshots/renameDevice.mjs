export const LONG_NAME = 'Long-running <b>&"noise"</b> سماعات 🎧🎧';

/** Renames the saved device `key` through Device Settings and returns to Device Detail. */
export async function renameDevice(scene, key, name) {
  await scene.openDevice(key);
  await scene.tap('Device Settings');
  await scene.fill('Name', name);
  await scene.tap('Save name', 'Back');
}
