import path from 'node:path';
import {createDriver} from '../browser/createDriver.mjs';
import {openPage} from '../browser/openPage.mjs';
import {captureVariant} from './captureVariant.mjs';
import {applyVariant, DEFAULT_VARIANT} from './variants.mjs';
import {OUTPUT_DIRECTORY, writeCaptures} from './writeCaptures.mjs';

/** One line for each distinct finding, with the variants that have it. */
const mergeFindings = captures =>
  [...new Set(captures.flatMap(capture => capture.findings))].map(finding => {
    const variantNames = captures.filter(({findings}) => findings.includes(finding)).map(({variant}) => variant.name);
    return `${finding} [${variantNames.length === captures.length ? 'all variants' : variantNames.join(', ')}]`;
  });

/** One phone page that runs scenes in turn. Resolves to `runScene(scene)`, which resolves to the findings. */
export const createWorker = async ({browser, previewUrl, variants, pixelRatio}) => {
  const {page, takeProblems} = await openPage(browser, `${previewUrl}phone.html?scripted`, {
    viewport: DEFAULT_VARIANT.viewport,
    deviceScaleFactor: pixelRatio,
  });
  if (!(await page.evaluate(() => 'previewSession' in window))) {
    throw new Error(`The preview did not load:\n${takeProblems().join('\n')}`);
  }
  const sheetPage = await browser.newPage();
  const driver = createDriver(page);

  return async ({name, setUp}) => {
    try {
      await applyVariant(page, DEFAULT_VARIANT);
      await setUp({...driver, page});
      // The pointer would leave a hover state, which a phone does not have.
      await page.mouse.move(0, 0);
      const captures = [];
      for (const variant of variants) {
        captures.push(await captureVariant(page, driver, variant));
      }
      await writeCaptures(sheetPage, name, captures);
      return [...mergeFindings(captures), ...new Set(takeProblems())];
    } catch (error) {
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)});
      return [`The scene failed, and ${name}.png shows where: ${error.message}`, ...new Set(takeProblems())];
    }
  };
};
