import {findOverviewZoom, getCloseUpZoom, getMetersPerPixel, MAX_ZOOM, MIN_ZOOM} from '../../src/map/zoomLevels';

const VIEW_SIZE = {x: 358, y: 300};

test.each([
  [0, 25],
  [51.5, 25],
  [78, 3000],
])('at latitude %d a radius of %d m fills a good part of the close-up', (lat, accuracyM) => {
  const diameterPx = (2 * accuracyM) / getMetersPerPixel(lat, getCloseUpZoom({lat, accuracyM}, VIEW_SIZE));

  expect(diameterPx).toBeGreaterThan(0.3 * VIEW_SIZE.y);
  expect(diameterPx).toBeLessThan(0.65 * VIEW_SIZE.y);
});

test('a radius of 0 gives the highest zoom', () => {
  expect(getCloseUpZoom({lat: 10, accuracyM: 0}, VIEW_SIZE)).toBe(MAX_ZOOM);
});

test('the overview zooms out until it has enough places', async () => {
  expect(await findOverviewZoom(18, zoom => (zoom <= 8 ? 3 : 1))).toBe(8);
});

test('the overview stays two zooms below the close-up', async () => {
  expect(await findOverviewZoom(11, () => 100)).toBe(9);
});

test('with no place anywhere the overview is the lowest zoom', async () => {
  expect(await findOverviewZoom(18, () => 0)).toBe(MIN_ZOOM);
});
