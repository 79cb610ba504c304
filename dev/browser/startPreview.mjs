import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

const CONFIG_FILE = fileURLToPath(new URL('../preview/vite.config.mjs', import.meta.url));

/** Serves the preview on a free loopback port. File changes do not reload its pages. Resolves to `{url, close}`. */
export const startPreview = async () => {
  // With an old cache Vite finds a new dependency only while the page loads, and then needs to reload it.
  const cacheDir = await mkdtemp(path.join(tmpdir(), 'earmark-preview-'));
  const server = await createServer({
    configFile: CONFIG_FILE,
    cacheDir,
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null, forwardConsole: false},
  });
  await server.listen();

  const close = async () => {
    await server.close();
    await rm(cacheDir, {recursive: true, force: true});
  };
  return {url: server.resolvedUrls.local[0], close};
};
