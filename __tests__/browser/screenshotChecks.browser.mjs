import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDriver} from '../../dev/browser/createDriver.mjs';
import {captureVariant} from '../../dev/screenshots/captureVariant.mjs';
import {DEFAULT_VARIANT} from '../../dev/screenshots/variants.mjs';
import {openPreviewPage, testWithSampleWeek} from './support/previewTest.mjs';

const CASES = [
  ['valid content', '<button style="width: 90px; height: 48px">Save</button>', []],
  ['grey text', '<p style="color: #888">Grey</p>', ['Contrast is 3.54:1 for "Grey"']],
  ['translucent text', '<p style="opacity: 0.2">Faint</p>', ['Contrast is 1.61:1 for "Faint"']],
  [
    'text in the color of a gradient',
    '<p style="background: linear-gradient(#000, #000)">Hidden</p>',
    ['Contrast is 1.00:1 for "Hidden"'],
  ],
  ['a small target', '<button style="width: 90px; height: 40px">Save</button>', ['Target "Save" is 90x40 dp']],
  ['an unlabeled target', '<button style="width: 48px; height: 48px"></button>', ['No label on the button at 0,100']],
  ['text past the edge', '<p style="margin-left: 380px">Outside</p>', ['Horizontal overflow of "Outside"']],
  ['clipped text', '<p style="height: 6px; overflow: hidden">Cut</p>', ['Vertical clipping of "Cut"']],
  [
    'a broken word',
    '<p style="width: 30px; overflow-wrap: anywhere">Battery</p>',
    ['Line break inside the word "Battery"'],
  ],
  [
    'grey text below the first screenful',
    '<div style="height: 100%; overflow-y: auto"><p style="margin-top: 2000px; color: #888">Grey</p></div>',
    ['Contrast is 3.54:1 for "Grey"'],
  ],
];

const showLayer = html => {
  document.querySelector('[aria-modal]')?.remove();
  const style = 'position: absolute; inset: 100px 0 0; background: #fff; color: #000';
  document
    .getElementById('root')
    .insertAdjacentHTML('beforeend', `<div aria-modal="true" style="${style}">${html}</div>`);
};

test('the screenshot checks', async context => {
  const {page, takeProblems} = await openPreviewPage('phone.html?scripted', {viewport: DEFAULT_VARIANT.viewport});
  const driver = createDriver(page);
  await driver.startFresh();

  for (const [title, html, expectedFindings] of CASES) {
    await context.test(`report ${expectedFindings.length} findings for ${title}`, async () => {
      await page.evaluate(showLayer, html);

      assert.deepEqual((await captureVariant(page, driver, DEFAULT_VARIANT)).findings, expectedFindings);
    });
  }

  await context.test('report a console warning', async () => {
    await page.evaluate(() => console.warn('Injected'));

    assert.match(takeProblems().join(), /^console\.warning: Injected/);
  });
});

testWithSampleWeek("the screenshot checks cover the app's active screen only", async ({page, driver}) => {
  await driver.tap('Gym buds');
  await page.addStyleTag({content: '#root * {color: #ddd !important}'});
  const findingsText = (await captureVariant(page, driver, DEFAULT_VARIANT)).findings.join();

  assert.match(findingsText, /Contrast is [\d.]+:1 for "Find Nearby"/);
  assert.doesNotMatch(findingsText, /Commute buds/);
});
