/* global document, window */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {launchBrowser} from '../../dev/browser/launchBrowser.mjs';

const MAP_DIRECTORY = fileURLToPath(new URL('../../build/map', import.meta.url));
const LONDON = {lat: 51.5226, lon: -0.0856, accuracyM: 25};

let browser;
before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

/** Opens the page from file:// with the WebView's message bridge, and waits for its first message. */
async function openMap(testContext, query, mapDirectory = MAP_DIRECTORY) {
  const page = await browser.newPage({viewport: {width: 358, height: 320}});
  testContext.after(() => page.close());
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await page.addInitScript(() => {
    window.messages = [];
    window.ReactNativeWebView = {postMessage: message => window.messages.push(message)};
  });
  await page.goto(`${pathToFileURL(mapDirectory)}/index.html?${new URLSearchParams(query)}`);
  const firstMessage = await (await page.waitForFunction(() => window.messages[0])).jsonValue();
  return {page, requestUrls, firstMessage};
}

const getBoxes = (page, selector) =>
  page.locator(selector).evaluateAll(elements => elements.map(element => element.getBoundingClientRect().toJSON()));

test('shows the pin, the circle, a place name, the scale and the credits', async testContext => {
  const {page, firstMessage} = await openMap(testContext, {...LONDON, accuracyM: 3000});

  assert.equal(firstMessage, 'ready');
  assert.ok(await page.getByRole('img', {name: 'Saved location'}).isVisible());
  assert.ok((await page.locator('.accuracy-circle').boundingBox()).width > 20);
  assert.ok(await page.getByText('London', {exact: true}).isVisible());
  assert.match(await page.locator('.leaflet-control-scale').innerText(), /^\d+ km$/);
  assert.ok(await page.getByText('GeoNames').isVisible());
});

test('loads its own files and the tile in view, and nothing from the network', async testContext => {
  const {requestUrls} = await openMap(testContext, {lat: 48.8566, lon: 4.35, accuracyM: 25});

  const fileNames = requestUrls
    .filter(url => !url.startsWith('data:'))
    .map(url => url.replace(`${pathToFileURL(MAP_DIRECTORY)}/`, '').split('?')[0]);
  assert.deepEqual(fileNames.sort(), ['index.html', 'map.css', 'map.js', 'tiles/5-16-10.js', 'tiles/5-16-11.js']);
});

test('contains no link, and its policy blocks a connection', async testContext => {
  const {page} = await openMap(testContext, LONDON);

  assert.equal(await page.locator('a, form').count(), 0);
  const violatedDirective = await page.evaluate(
    () =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event => resolve(event.effectiveDirective));
        fetch('data:,').then(
          () => resolve('none'),
          () => {},
        );
      }),
  );
  assert.equal(violatedDirective, 'connect-src');
});

test('one tap zooms to the accuracy circle and points to the nearest place', async testContext => {
  const {page} = await openMap(testContext, LONDON);

  await page.mouse.click(60, 200);

  await page.locator('.pointer', {hasText: 'Barbican'}).waitFor();
  assert.ok(await page.getByText('Within 25 m').isVisible());
  assert.ok((await page.locator('.accuracy-circle').boundingBox()).width > 100);
});

test('the button zooms in and back out', async testContext => {
  const {page} = await openMap(testContext, LONDON);

  await page.getByRole('button', {name: 'Zoom to the saved spot'}).click();
  await page.getByRole('button', {name: 'Show the surroundings'}).click();

  await page.getByText('London', {exact: true}).waitFor();
  assert.equal(await page.getByText('Within 25 m').isVisible(), false);
});

test('no label overlaps another, the pin or a control', async testContext => {
  const {page} = await openMap(testContext, {lat: 48.8566, lon: 2.3522, accuracyM: 25});

  const boxes = await getBoxes(page, '.place, .pin, .leaflet-control, #zoom-button');
  const hasOverlap = (first, second) =>
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom;
  assert.ok(boxes.length > 10);
  assert.deepEqual(
    boxes.filter((box, index) => boxes.slice(index + 1).some(otherBox => hasOverlap(box, otherBox))),
    [],
  );
});

for (const [description, lat, lon, expectedName] of [
  ['a town under the pin', 43.695, 7.265, 'Nice'],
  ['empty country', -24.2, 131.1, 'Alice Springs'],
  ["empty country whose nearest places lie on the view's edge", -25.3, 133.2, 'Alice Springs'],
  ['the east of the date line', -16.8, -179.99, 'Labasa'],
  ['the west of the date line', -16.8, 180, 'Labasa'],
  ['0, 0', 0, 0, 'Abidjan'],
  ['Antarctica', -77.85, 166.67, 'McMurdo Station'],
]) {
  test(`opens with a named place for ${description}`, async testContext => {
    const {page} = await openMap(testContext, {lat, lon, accuracyM: 20});

    assert.ok((await page.locator('.place').allInnerTexts()).includes(expectedName));
  });
}

test('shows the circle on the grid alone at a pole', async testContext => {
  const {page, firstMessage} = await openMap(testContext, {lat: 90, lon: 0, accuracyM: 40});

  assert.equal(firstMessage, 'ready');
  assert.ok(await page.getByText('Within 40 m').isVisible());
});

test('reports an error for a latitude out of range', async testContext => {
  const {firstMessage} = await openMap(testContext, {...LONDON, lat: 91});

  assert.equal(firstMessage, 'error');
});

test('reports an error when a tile is missing', async testContext => {
  const mapDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'earmark-map-'));
  testContext.after(() => fs.rmSync(mapDirectory, {recursive: true}));
  for (const fileName of ['index.html', 'map.css', 'map.js']) {
    fs.copyFileSync(path.join(MAP_DIRECTORY, fileName), path.join(mapDirectory, fileName));
  }

  const {firstMessage} = await openMap(testContext, LONDON, mapDirectory);

  assert.equal(firstMessage, 'error');
});
