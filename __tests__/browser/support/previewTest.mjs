import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createDriver} from '../../../dev/browser/createDriver.mjs';
import {launchBrowser} from '../../../dev/browser/launchBrowser.mjs';
import {LOAD_TIMEOUT_MS, openPage} from '../../../dev/browser/openPage.mjs';
import {startPreview} from '../../../dev/browser/startPreview.mjs';

const PAGE_OPTIONS = {viewport: {width: 1400, height: 1000}, colorScheme: null};

let preview;
let browser;

before(async () => {
  preview = await startPreview();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  await preview?.close();
});

export const openPreviewPage = (pagePath, options) => openPage(browser, preview.url + pagePath, options);

/** Resolves to a driver for the phone beside the panel. Its clock follows real time. */
export const getPhoneDriver = async page => {
  await page.getByRole('button', {name: 'Load sample week'}).waitFor({timeout: LOAD_TIMEOUT_MS});
  return createDriver(page.frame({url: /phone\.html/}));
};

/** Defines a test that also fails on a console error or warning, or on a request to another origin. */
const definePageTest = (title, pagePath, options, runTest) =>
  test(title, async context => {
    const {page, takeProblems} = await openPreviewPage(pagePath, options);
    context.after(() => page.context().close());
    await runTest(page);
    assert.deepEqual(takeProblems(), []);
  });

/** A test of the page that `npm run dev` serves, as a first visit. */
export const testWithPanel = (title, runTest) =>
  definePageTest(title, '', PAGE_OPTIONS, async page => runTest({page, driver: await getPhoneDriver(page)}));

/** A test of the phone alone, with the sample week and a clock that only the test advances. */
export const testWithSampleWeek = (title, runTest) =>
  definePageTest(title, 'phone.html?scripted', {viewport: {width: 390, height: 844}}, async page => {
    const driver = createDriver(page);
    await driver.startWithSampleWeek();
    await driver.waitFor('Gym buds');
    await driver.advance(5000);
    await runTest({page, driver});
  });
