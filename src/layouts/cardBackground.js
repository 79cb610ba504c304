import {createDrawingShape} from './shapes';

const OUTLINE_OPACITY = 0.14;

function createMotif({paths, color, opacity}, width, height) {
  const transform = `scale(${width / 100} ${height / 100})`;
  return paths.map(path => `<path d="${path}" transform="${transform}" fill="${color}" fill-opacity="${opacity}"/>`);
}

/** The outline separates the card from a wallpaper or an app of the same color. */
export const createBackgroundShape = (theme, {width: cardWidth, height: cardHeight, radius}) =>
  createDrawingShape({x: 0, y: 0, width: cardWidth, height: cardHeight}, (width, height) => {
    const {gradient, gradientOpacity = 1, motif, text} = theme;
    const rectangle = `width="${width}" height="${height}" rx="${radius}"`;
    const stops = gradient.map((color, index) => `<stop offset="${index}" stop-color="${color}"/>`);
    return [
      `<defs><linearGradient id="cardFill" x1="0" y1="0" x2="1" y2="1">${stops.join('')}</linearGradient>`,
      `<clipPath id="cardClip"><rect ${rectangle}/></clipPath></defs>`,
      `<rect ${rectangle} fill="url(#cardFill)" fill-opacity="${gradientOpacity}"/>`,
      motif ? `<g clip-path="url(#cardClip)">${createMotif(motif, width, height).join('')}</g>` : '',
      `<rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="${radius - 0.5}" fill="none"`,
      ` stroke="${text}" stroke-opacity="${OUTLINE_OPACITY}"/>`,
    ].join('');
  });
