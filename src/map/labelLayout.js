const LABEL_SPACING_PX = 7;
const EDGE_MARGIN_PX = 6;

const createBox = (left, top, {width, height}) => ({left, top, right: left + width, bottom: top + height});

const hasOverlap = (first, second) =>
  first.left < second.right + LABEL_SPACING_PX &&
  second.left < first.right + LABEL_SPACING_PX &&
  first.top < second.bottom + LABEL_SPACING_PX &&
  second.top < first.bottom + LABEL_SPACING_PX;

/**
 * Tracks the occupied parts of a view of `viewSize` pixels. `reserveBox(box)` takes a box if it is in view and clear
 * of `obstacles` and of every box taken before, and returns whether it did.
 */
export function createLabelLayout(viewSize, obstacles) {
  const occupiedBoxes = [...obstacles];
  const isInView = ({left, top, right, bottom}) =>
    Math.min(left, top, viewSize.x - right, viewSize.y - bottom) >= EDGE_MARGIN_PX;
  return {
    addObstacle: box => occupiedBoxes.push(box),
    reserveBox(box) {
      const isFree = isInView(box) && !occupiedBoxes.some(occupiedBox => hasOverlap(box, occupiedBox));
      if (isFree) {
        occupiedBoxes.push(box);
      }
      return isFree;
    },
  };
}

/** Returns the boxes that a label of `size`, its dot included, can take around `{x, y}`, best first. */
export function getLabelCandidates({x, y}, size, dotSizePx) {
  const dotRadius = dotSizePx / 2;
  const besideSize = {width: size.width + dotSizePx + 4, height: size.height};
  const stackedSize = {width: size.width, height: size.height + dotSizePx + 1};
  return [
    {side: 'right', box: createBox(x - dotRadius, y - size.height / 2, besideSize)},
    {side: 'left', box: createBox(x + dotRadius - besideSize.width, y - size.height / 2, besideSize)},
    {side: 'below', box: createBox(x - size.width / 2, y - dotRadius, stackedSize)},
    {side: 'above', box: createBox(x - size.width / 2, y + dotRadius - stackedSize.height, stackedSize)},
  ];
}

/** A place whose dot the pin would cover is named without one, next to the nearer end of the pin. */
export function getCoveredPlaceCandidates({x, y}, size, pinBox) {
  const isCovered = hasOverlap(createBox(x, y, {width: 4, height: 4}), pinBox);
  const left = (pinBox.left + pinBox.right - size.width) / 2;
  const isNearTip = y > (pinBox.top + pinBox.bottom) / 2;
  const top = isNearTip ? pinBox.bottom + LABEL_SPACING_PX : pinBox.top - LABEL_SPACING_PX - size.height;
  return isCovered ? [{side: 'covered', box: createBox(left, top, size)}] : [];
}

/** Returns the box of `size` that touches the view's margin where the ray from its center at `angle` leaves it. */
export function getEdgeBox(angle, size, viewSize) {
  const maxOffsetX = (viewSize.x - size.width) / 2 - 2 * EDGE_MARGIN_PX;
  const maxOffsetY = (viewSize.y - size.height) / 2 - 2 * EDGE_MARGIN_PX;
  const distance = Math.min(maxOffsetX / Math.abs(Math.cos(angle)), maxOffsetY / Math.abs(Math.sin(angle)));
  return createBox(
    (viewSize.x - size.width) / 2 + distance * Math.cos(angle),
    (viewSize.y - size.height) / 2 + distance * Math.sin(angle),
    size,
  );
}

/** Returns the largest square inside the circle that fills `box`. A small view has room for a label only beside it. */
export function getInscribedSquare({left, top, right}) {
  const side = (right - left) * Math.SQRT1_2;
  const inset = (right - left - side) / 2;
  return createBox(left + inset, top + inset, {width: side, height: side});
}
