import {formatDistance} from '../../src/map/formatDistance';

test.each([
  [12.4, '12 m'],
  [999.6, '1 km'],
  [1240, '1.2 km'],
  [3000, '3 km'],
  [116400, '116 km'],
])('%d m reads as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});
