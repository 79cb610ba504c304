const STROKE_WIDTH = 9;
const RADIUS = (100 - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const createCircle = attributes =>
  `<circle cx="50" cy="50" r="${RADIUS}" fill="none" stroke-width="${STROKE_WIDTH}" ${attributes}/>`;

/** Returns the battery ring as SVG markup in a 100 x 100 view box. A null `level` draws only the track. */
export function createRingSvg({level, color, trackColor, trackOpacity = 1}) {
  const track = createCircle(`stroke="${trackColor}" stroke-opacity="${trackOpacity}"`);
  const arcLength = ((CIRCUMFERENCE * level) / 100).toFixed(2);
  const arc = level
    ? createCircle(
        `stroke="${color}" stroke-linecap="round" stroke-dasharray="${arcLength} 300" transform="rotate(-90 50 50)"`,
      )
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="0 0 100 100">${track}${arc}</svg>`;
}
