import {resolveEarbudState} from '../../../dev/encoders/earbudState';

test('a level outside 0-100 is rejected', () => {
  expect(() => resolveEarbudState({left: 101})).toThrow('left is 101');
});

test('an unknown position is rejected', () => {
  expect(() => resolveEarbudState({rightPosition: 'pocket'})).toThrow('rightPosition is "pocket"');
});

test.each([
  ['case', true],
  ['ear', false],
])('with a bud in position %s, lidOpen defaults to %s', (leftPosition, expected) => {
  expect(resolveEarbudState({leftPosition}).lidOpen).toBe(expected);
});
