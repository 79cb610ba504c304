import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

const CONFIG_FILE = fileURLToPath(new URL('../preview/vite.config.mjs', import.meta.url));

/** Serves the preview on a free loopback port. File changes do not reload its pages. Resolves to `{url, close}`. */
export const startPreview = async () => {
  const server = await createServer({
    configFile: CONFIG_FILE,
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null, forwardConsole: false},
  });
  await server.listen();
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
};
