import escapeHtml from 'escape-html';

const STYLE = `
  body {display: inline-flex; align-items: start; gap: 14px; margin: 0; padding: 14px; background: #80858c}
  figure {margin: 0; color: #fff; font: 600 14px/24px sans-serif}
  img {display: block}
`;

/** Draws `[{caption, image, width}]` side by side in `page` and resolves to the PNG. */
export const createContactSheet = async (page, pictures) => {
  const figures = pictures.map(
    ({caption, image, width}) =>
      `<figure>${escapeHtml(caption)}<img width="${width}" src="data:image/png;base64,${image.toString('base64')}"></figure>`,
  );
  await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
  const clip = await page.locator('body').boundingBox();
  return page.screenshot({fullPage: true, clip, timeout: 60000});
};
