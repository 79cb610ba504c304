import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {build} from 'vite';

/** Writes index.html, map.js and map.css. The script is a classic one because file:// does not allow modules. */
export async function writePage(projectDirectory, outputDirectory) {
  const pageDirectory = path.join(projectDirectory, 'src/map');
  await build({
    configFile: false,
    root: pageDirectory,
    logLevel: 'warn',
    build: {
      outDir: outputDirectory,
      emptyOutDir: false,
      // The WebView that Android 12 shipped with.
      target: 'chrome91',
      lib: {entry: 'main.js', name: 'earmarkMap', formats: ['iife'], fileName: () => 'map.js', cssFileName: 'map'},
    },
  });
  copyFileSync(path.join(pageDirectory, 'index.html'), path.join(outputDirectory, 'index.html'));
}
