// Usage: npm run contact-sheet -- [part of a sheet name]
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {findLayoutFaults} from './findLayoutFaults.mjs';
import {openContactSheet} from './openContactSheet.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../build/contactSheet', import.meta.url));

const nameFilter = process.argv[2] ?? '';
const {page, pageErrors, sheetNames, showSheet, close} = await openContactSheet();
try {
  const selectedNames = sheetNames.filter(name => name.includes(nameFilter));
  if (selectedNames.length === 0) {
    throw new Error(`No sheet name contains "${nameFilter}". The sheets are ${sheetNames.join(', ')}.`);
  }
  const faults = [];
  for (const sheetName of selectedNames) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${sheetName}.png`);
    await showSheet(sheetName);
    await page.screenshot({path: outputPath, fullPage: true});
    faults.push(...(await page.evaluate(findLayoutFaults)));
    console.log(path.relative(process.cwd(), outputPath));
  }
  for (const message of [...faults, ...pageErrors]) {
    console.error(message);
    process.exitCode = 1;
  }
} finally {
  await close();
}
