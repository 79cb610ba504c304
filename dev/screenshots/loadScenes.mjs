import {readdir} from 'node:fs/promises';
import path from 'node:path';

const SCENES_URL = new URL('./scenes/', import.meta.url);

/** Resolves to `[{name, setUp}]`. The key 'empty' in devices.mjs gets the name 'devices-empty'. */
export const loadScenes = async () => {
  const fileNames = (await readdir(SCENES_URL)).filter(fileName => fileName.endsWith('.mjs')).sort();
  const scenes = [];
  for (const fileName of fileNames) {
    const {default: setUpByKey} = await import(new URL(fileName, SCENES_URL));
    const prefix = path.basename(fileName, '.mjs');
    scenes.push(...Object.entries(setUpByKey).map(([key, setUp]) => ({name: `${prefix}-${key}`, setUp})));
  }
  return scenes;
};
