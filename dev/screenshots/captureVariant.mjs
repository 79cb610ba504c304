import {callInPage} from '../browser/callInPage.mjs';
import {applyVariant} from './variants.mjs';

const AUDIT_URL = new URL('./inPage/audit.js', import.meta.url);
const MAX_PAGE_HEIGHT = 6000;
const MAX_RESIZE_COUNT = 3;
const HIDE_TEXT_STYLE = '* {-webkit-text-fill-color: transparent !important} text {fill: transparent !important}';

// Playwright's `style` and `caret` options write to every frame, which the map page's Content Security Policy refuses.
const takeScreenshot = page => page.screenshot({animations: 'disabled', caret: 'initial', timeout: 60000});

const takeScreenshotWithoutText = async page => {
  const styleElement = await page.addStyleTag({content: HIDE_TEXT_STYLE});
  const image = await takeScreenshot(page);
  await styleElement.evaluate(element => element.remove());
  return image;
};

/** Makes the window tall enough that nothing scrolls. Resolves to whether it had to. */
const expandToContent = async (page, driver) => {
  let resizeCount = 0;
  while (resizeCount < MAX_RESIZE_COUNT) {
    const {width, height} = page.viewportSize();
    const hiddenHeight = await callInPage(page, AUDIT_URL, 'measureScrollOverflow');
    if (hiddenHeight <= 1 || height === MAX_PAGE_HEIGHT) {
      break;
    }
    await page.setViewportSize({width, height: Math.min(height + hiddenHeight, MAX_PAGE_HEIGHT)});
    await driver.waitUntilSettled();
    resizeCount += 1;
  }
  return resizeCount > 0;
};

/** Resolves to `{variant, image, fullImage, findings}`. `fullImage` is null if nothing scrolls. */
export const captureVariant = async (page, driver, variant) => {
  await applyVariant(page, variant);
  await driver.waitUntilSettled();
  const image = await takeScreenshot(page);
  const fullImage = (await expandToContent(page, driver)) ? await takeScreenshot(page) : null;
  const backgroundImage = await takeScreenshotWithoutText(page);
  const findings = await callInPage(
    page,
    AUDIT_URL,
    'auditPage',
    (fullImage ?? image).toString('base64'),
    backgroundImage.toString('base64'),
  );
  return {variant, image, fullImage, findings};
};
