import fc from 'fast-check';
import {downsampleItems} from '../../../src/rules/history/downsample';

const BUCKET_MS = 10;

const assertForPoints = assertResult =>
  fc.assert(
    fc.property(fc.array(fc.integer({min: 0, max: 100}), {minLength: 1, maxLength: 200, size: 'max'}), levels => {
      const points = levels.map((level, time) => ({time, level}));
      assertResult(
        points,
        downsampleItems(points, point => point.level, BUCKET_MS),
      );
    }),
    {seed: 1},
  );

function getBucketRange(points, time) {
  const levels = points
    .filter(point => Math.floor(point.time / BUCKET_MS) === Math.floor(time / BUCKET_MS))
    .map(point => point.level);
  return [Math.min(...levels), Math.max(...levels)];
}

test('keeps the minimum and maximum of every bucket', () =>
  assertForPoints((points, keptPoints) => {
    points
      .filter(({time}) => time % BUCKET_MS === 0)
      .forEach(({time}) => expect(getBucketRange(keptPoints, time)).toEqual(getBucketRange(points, time)));
  }));

test('keeps the end points', () =>
  assertForPoints((points, keptPoints) => {
    expect([keptPoints[0], keptPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
  }));

test('keeps the order and repeats no point', () =>
  assertForPoints((points, keptPoints) => {
    expect(keptPoints).toEqual(points.filter(point => keptPoints.includes(point)));
  }));

test('keeps at most two points a bucket besides the end points', () =>
  assertForPoints((points, keptPoints) => {
    expect(keptPoints.length).toBeLessThanOrEqual(2 * Math.ceil(points.length / BUCKET_MS) + 2);
  }));
