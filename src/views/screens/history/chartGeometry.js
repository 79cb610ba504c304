export const PLOT_HEIGHT = 160;
// Room around the plot for a dot on its edge.
export const PLOT_INSET = 8;
export const MAX_LEVEL = 100;
export const AXIS_LEVELS = [MAX_LEVEL, 50, 0];

export const getY = level => PLOT_INSET + PLOT_HEIGHT * (1 - level / MAX_LEVEL);

/** Returns `getX(time)` for a chart that is `width` dp wide and spans `days`. */
export function createTimeScale(days, width) {
  const startTime = days[0].start;
  const durationMs = days.at(-1).end - startTime;
  return time => PLOT_INSET + ((time - startTime) / durationMs) * (width - 2 * PLOT_INSET);
}

/**
 * The `data` of a react-native-gifted-charts line, which starts at x = 0. An item's `spacing` is the distance to the next
 * item, and an item without a value is a gap. Each segment ends in a dot, which keeps a lone point visible.
 */
export function createLineData(segments, getX) {
  const items = segments.flatMap((points, segmentIndex) => [
    {position: segmentIndex === 0 ? 0 : getX(points[0].time), value: undefined},
    ...points.map((point, pointIndex) => ({
      position: getX(point.time),
      value: point.level,
      hideDataPoint: pointIndex < points.length - 1,
    })),
  ]);
  return items.map(({position, ...item}, index) => ({
    ...item,
    spacing: (items[index + 1]?.position ?? position) - position,
  }));
}

/** The drawn point of `series` that is nearest to a touch, or null. Height counts, since a short session is near vertical. */
export function findNearestPoint(series, {x, y}, getX) {
  const getDistance = point => Math.hypot(getX(point.time) - x, getY(point.level) - y);
  return series
    .flatMap(({segments}) => segments.flat())
    .reduce(
      (nearest, point) => (nearest === null || getDistance(point) < getDistance(nearest) ? point : nearest),
      null,
    );
}
