import {DISABLED_SELECTOR} from '../../browser/inPage/elements';
import {getAncestors, quoteText} from './textRuns';

const MIN_CONTRAST_RATIO = 4.5;
// The worst tenth of the samples is ignored: a glyph's edge can touch a neighboring shape.
const SAMPLE_QUANTILE = 0.1;
const SAMPLE_SPACING = 2;

const toLinear = channel => (channel <= 10.31 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4);
const getLuminance = ([red, green, blue]) =>
  0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);

const getContrastRatio = (firstColor, secondColor) => {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

/** Resolves to a function from CSS pixel coordinates to a color as one number. */
export const loadPixels = async base64Png => {
  const image = await window.createImageBitmap(await (await fetch(`data:image/png;base64,${base64Png}`)).blob());
  const context = new window.OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixels = new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer);
  const {width} = image;
  const pixelRatio = window.devicePixelRatio;
  return ({x, y}) => pixels[Math.floor(y * pixelRatio) * width + Math.floor(x * pixelRatio)];
};

const toChannels = pixel => [...new Uint8Array(Uint32Array.of(pixel).buffer, 0, 3)];

const getTextColor = element => {
  const style = window.getComputedStyle(element);
  const [red, green, blue, alpha = 1] = (element.closest('svg') ? style.fill : style.color)
    .match(/[\d.]+/g)
    .map(Number);
  const opacity = getAncestors(element).reduce((total, next) => total * window.getComputedStyle(next).opacity, alpha);
  return {channels: [red, green, blue], opacity};
};

const listPoints = ({left, top, right, bottom}) => {
  const [endX, endY] = [Math.min(right, window.innerWidth), Math.min(bottom, window.innerHeight)];
  const points = [];
  for (let y = Math.max(0, top); y < endY; y += SAMPLE_SPACING) {
    for (let x = Math.max(0, left); x < endX; x += SAMPLE_SPACING) {
      points.push({x, y});
    }
  }
  return points;
};

/** Null if another element covers the text. */
const measureContrast = ({element, rects}, getPixel, getBackgroundPixel) => {
  const isUncovered = ({x, y, width, height}) => {
    const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
    const hasPointerEvents = window.getComputedStyle(element).pointerEvents !== 'none';
    return !hasPointerEvents || element.contains(topElement);
  };
  const points = rects.filter(isUncovered).flatMap(listPoints);
  const glyphPoints = points.filter(point => getPixel(point) !== getBackgroundPixel(point));
  // Text in its background's color changes no pixel.
  const backgroundPixels = (glyphPoints.length > 0 ? glyphPoints : points).map(getBackgroundPixel);
  const {channels, opacity} = getTextColor(element);
  const getRatio = background =>
    getContrastRatio(
      channels.map((value, index) => value * opacity + background[index] * (1 - opacity)),
      background,
    );
  const ratiosByPixel = new Map([...new Set(backgroundPixels)].map(pixel => [pixel, getRatio(toChannels(pixel))]));
  const ratios = backgroundPixels.map(pixel => ratiosByPixel.get(pixel));
  return ratios.sort((first, second) => first - second)[Math.floor(ratios.length * SAMPLE_QUANTILE)] ?? null;
};

/** Compares each text's color with the pixels behind its glyphs, so that gradients and photos count. */
export const checkContrast = (textRuns, getPixel, getBackgroundPixel) =>
  textRuns
    .filter(({element}) => !element.closest(DISABLED_SELECTOR))
    .map(run => ({text: run.text, ratio: measureContrast(run, getPixel, getBackgroundPixel)}))
    .filter(({ratio}) => ratio !== null && ratio < MIN_CONTRAST_RATIO)
    .map(({text, ratio}) => `Contrast is ${ratio.toFixed(2)}:1 for ${quoteText(text)}`);
