function splitIntoBuckets(points, bucketMs) {
  const buckets = [];
  let previousBucketIndex = null;
  points.forEach(point => {
    const bucketIndex = Math.floor(point.time / bucketMs);
    if (bucketIndex !== previousBucketIndex) {
      buckets.push([]);
      previousBucketIndex = bucketIndex;
    }
    buckets[buckets.length - 1].push(point);
  });
  return buckets;
}

export const findLowestPoint = points =>
  points.reduce((lowest, point) => (point.level < lowest.level ? point : lowest));

export const findHighestPoint = points =>
  points.reduce((highest, point) => (point.level > highest.level ? point : highest));

/** Keeps the first and last of the ascending `points`, and the lowest and highest level of every `bucketMs`. */
export function downsamplePoints(points, bucketMs) {
  const extremes = splitIntoBuckets(points, bucketMs).flatMap(bucket => [
    findLowestPoint(bucket),
    findHighestPoint(bucket),
  ]);
  const keptPoints = new Set([points[0], ...extremes, points[points.length - 1]]);
  return [...keptPoints].sort((first, second) => first.time - second.time);
}
