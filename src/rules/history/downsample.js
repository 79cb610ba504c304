/**
 * Keeps the first and last of `items`, which ascend by `time`, and those with the lowest and highest `getLevel(item)`
 * of every `bucketMs`.
 */
export function downsampleItems(items, getLevel, bucketMs) {
  const buckets = [];
  let bucket = null;
  items.forEach(item => {
    const level = getLevel(item);
    if (bucket === null || item.time >= bucket.end) {
      const end = (Math.floor(item.time / bucketMs) + 1) * bucketMs;
      bucket = {end, lowestItem: item, lowestLevel: level, highestItem: item, highestLevel: level};
      buckets.push(bucket);
    } else if (level < bucket.lowestLevel) {
      bucket.lowestItem = item;
      bucket.lowestLevel = level;
    } else if (level > bucket.highestLevel) {
      bucket.highestItem = item;
      bucket.highestLevel = level;
    }
  });
  const extremes = buckets.flatMap(({lowestItem, highestItem}) => [lowestItem, highestItem]);
  return [...new Set([items[0], ...extremes, items.at(-1)])].sort((first, second) => first.time - second.time);
}
