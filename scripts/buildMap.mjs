// Builds the offline map page and its tiles. Usage: node scripts/buildMap.mjs [output directory]
import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {hashInputs, isOutputCurrent, replaceOutput} from './map/outputDirectory.mjs';

const INPUT_PATHS = [
  'package-lock.json',
  'scripts/buildMap.mjs',
  'scripts/map',
  'src/assets/fonts',
  'src/assets/palette.js',
  'src/map',
];

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = path.resolve(process.argv[2] ?? path.join(projectDirectory, 'build/map'));

async function writeMap(directory) {
  // Imported on demand: loading Vite and the place list takes longer than the whole up-to-date check.
  const {writePage} = await import('./map/writePage.mjs');
  const {writeTiles} = await import('./map/writeTiles.mjs');
  await writePage(projectDirectory, directory);
  writeTiles(path.join(directory, 'tiles'));
}

async function buildMap() {
  const inputHash = hashInputs(INPUT_PATHS.map(inputPath => path.join(projectDirectory, inputPath)));
  if (!isOutputCurrent(outputDirectory, inputHash)) {
    await replaceOutput(outputDirectory, inputHash, writeMap);
    console.log(`Built the map in ${outputDirectory}`);
  }
}

buildMap().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
