import {parseArgs} from 'node:util';
import {launchBrowser} from '../browser/launchBrowser.mjs';
import {startPreview} from '../browser/startPreview.mjs';
import {createWorker} from './createWorker.mjs';
import {loadScenes} from './loadScenes.mjs';
import {createVariants} from './variants.mjs';
import {OUTPUT_DIRECTORY} from './writeCaptures.mjs';

const {values: options, positionals: nameFilters} = parseArgs({
  allowPositionals: true,
  options: {
    layouts: {type: 'string', default: 'regular,small,large-text'},
    schemes: {type: 'string', default: 'light,dark'},
    'pixel-ratio': {type: 'string', default: '1'},
    workers: {type: 'string', default: '3'},
  },
});

const parseCountOption = name => {
  if (!/^[1-9]\d*$/.test(options[name])) {
    throw new Error(`--${name} is "${options[name]}"; expected a positive integer.`);
  }
  return Number(options[name]);
};

const variants = createVariants(options.layouts.split(','), options.schemes.split(','));
const pixelRatio = parseCountOption('pixel-ratio');
const workerCount = parseCountOption('workers');
const allScenes = await loadScenes();
const scenes = allScenes.filter(({name}) => nameFilters.length === 0 || nameFilters.some(text => name.includes(text)));
if (scenes.length === 0) {
  throw new Error(`No scene name contains ${nameFilters.join(' or ')}: ${allScenes.map(({name}) => name).join(', ')}`);
}

const queue = [...scenes];
let findingCount = 0;

const runQueuedScenes = async workerOptions => {
  const runScene = await createWorker(workerOptions);
  while (queue.length > 0) {
    const scene = queue.shift();
    const findings = await runScene(scene);
    findingCount += findings.length;
    console.log([`${findings.length === 0 ? 'ok  ' : 'FAIL'} ${scene.name}`, ...findings].join('\n       '));
  }
};

const preview = await startPreview();
let browser;
try {
  browser = await launchBrowser();
  const workerOptions = {browser, previewUrl: preview.url, variants, pixelRatio};
  await Promise.all(Array.from({length: Math.min(workerCount, scenes.length)}, () => runQueuedScenes(workerOptions)));
} finally {
  await browser?.close();
  await preview.close();
}

console.log(`${scenes.length} scenes, ${findingCount} findings. Images: ${OUTPUT_DIRECTORY}`);
process.exitCode = findingCount === 0 ? 0 : 1;
