import {createLineData, findNearestPoint, getY} from '../../../../src/views/screens/history/chartGeometry';

const getX = time => time;
const SEGMENTS = [
  [
    {time: 10, level: 100},
    {time: 12, level: 20},
  ],
  [{time: 50, level: 60}],
];

test('each item is spaced by its time, with an item without a value before each segment', () => {
  expect(createLineData(SEGMENTS, getX).map(({value, spacing}) => [value, spacing])).toEqual([
    [undefined, 10],
    [100, 2],
    [20, 38],
    [undefined, 0],
    [60, 0],
  ]);
});

test('the end of a segment and a lone point have a dot', () => {
  const dots = createLineData(SEGMENTS, getX).filter(item => item.hideDataPoint === false);
  expect(dots.map(item => item.value)).toEqual([20, 60]);
});

test('the height of a touch selects among points that are close in time', () => {
  expect(findNearestPoint([{segments: SEGMENTS}], {x: 10, y: getY(25)}, getX)).toEqual({time: 12, level: 20});
});

test('a touch selects nothing while every series is hidden', () => {
  expect(findNearestPoint([], {x: 10, y: 10}, getX)).toBeNull();
});
