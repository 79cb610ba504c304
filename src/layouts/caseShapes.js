import {createRingShapes} from './ringShapes';
import {createPanelShape, insetBox} from './shapes';
import {clampValue} from './typography';

const SIDE_BY_SIDE_ASPECT_RATIO = 1.75;
const CASE_WIDTH_SHARE = 0.6;
const CASE_HEIGHT_SHARE = 0.64;
const BUD_DIAMETER_RATIO = 0.55;
const MIN_PANEL_SIDE = 40;

function splitBox(box) {
  const gap = clampValue(Math.min(box.width, box.height) * 0.06, 3, 12);
  if (box.width / box.height >= SIDE_BY_SIDE_ASPECT_RATIO) {
    const width = box.width * CASE_WIDTH_SHARE;
    return [
      {...box, width: width - gap},
      {...box, x: box.x + width, width: box.width - width},
    ];
  }
  const height = box.height * CASE_HEIGHT_SHARE;
  return [
    {...box, height: height - gap},
    {...box, y: box.y + height, height: box.height - height},
  ];
}

/** Draws the case large and the buds small. A device without a case gets plain rings. */
export function createCaseShapes(box, gauges, theme, ringOptions) {
  const caseGauges = gauges.filter(({key}) => key === 'case');
  const budGauges = gauges.filter(({key}) => key !== 'case');
  if (caseGauges.length === 0) {
    return createRingShapes(box, gauges, theme, ringOptions);
  }
  const [caseBox, budBox] = splitBox(box);
  const shortSide = Math.min(budBox.width, budBox.height);
  const hasPanel = shortSide >= MIN_PANEL_SIDE;
  return [
    ...createRingShapes(caseBox, caseGauges, theme, ringOptions),
    ...(hasPanel ? [createPanelShape(budBox, {radius: 14, ...theme.panel})] : []),
    ...createRingShapes(insetBox(budBox, hasPanel ? clampValue(shortSide * 0.09, 4, 12) : 0), budGauges, theme, {
      ...ringOptions,
      maxDiameter: Math.min(caseBox.width * 0.7, caseBox.height, ringOptions.maxDiameter) * BUD_DIAMETER_RATIO,
    }),
  ];
}
