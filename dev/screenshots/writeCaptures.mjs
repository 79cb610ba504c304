import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createContactSheet} from './contactSheet.mjs';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../build/screenshots', import.meta.url));

/** Writes NAME/VARIANT.png and the contact sheet NAME.png, and the same as *.full.png for content that scrolls. */
export const writeCaptures = async (sheetPage, name, captures) => {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  await rm(directory, {recursive: true, force: true});
  await rm(`${directory}.full.png`, {force: true});
  await mkdir(directory, {recursive: true});

  for (const [imageKey, extension] of Object.entries({image: 'png', fullImage: 'full.png'})) {
    const pictures = captures
      .filter(capture => capture[imageKey] !== null)
      .map(capture => ({
        caption: capture.variant.name,
        image: capture[imageKey],
        width: capture.variant.viewport.width,
      }));
    await Promise.all(
      pictures.map(({caption, image}) => writeFile(path.join(directory, `${caption}.${extension}`), image)),
    );
    if (pictures.length > 0) {
      await writeFile(`${directory}.${extension}`, await createContactSheet(sheetPage, pictures));
    }
  }
};
