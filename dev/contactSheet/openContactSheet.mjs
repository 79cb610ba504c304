import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';
import {launchBrowser} from '../browser/launchBrowser.mjs';
import previewConfig from '../preview/vite.config.mjs';

const VIEWPORT = {width: 1520, height: 300};

/** Serves the contact sheet on a free loopback port and opens it. `pageErrors` collects errors and warnings. */
export async function openContactSheet() {
  const server = await createServer({
    ...previewConfig,
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: `${previewConfig.cacheDir}-contact-sheet`,
    publicDir: false,
    logLevel: 'warn',
    optimizeDeps: {...previewConfig.optimizeDeps, entries: ['index.html']},
    server: {...previewConfig.server, port: 0, hmr: false, watch: null},
  });
  let browser;
  const close = () => Promise.all([browser?.close(), server.close()]);
  try {
    await server.listen();
    browser = await launchBrowser();
    const page = await browser.newPage({viewport: VIEWPORT, deviceScaleFactor: 1.5});
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    page.on('console', message => ['error', 'warning'].includes(message.type()) && pageErrors.push(message.text()));
    await page.goto(server.resolvedUrls.local[0]);
    const sheetNames = await page.evaluate(() => window.contactSheet.sheetNames);
    const showSheet = sheetName => page.evaluate(name => window.contactSheet.showSheet(name), sheetName);
    return {page, pageErrors, sheetNames, showSheet, close};
  } catch (error) {
    await close();
    throw error;
  }
}
