import {HOUR_MS, MINUTE_MS} from '../../src/rules/time';
import {describeBudStates, formatComponentCaption, formatEstimate} from '../../src/text/formatLevels';
import {formatAge, formatDayAndTime, formatDuration} from '../../src/text/formatTime';

const TIME = new Date(2027, 0, 13, 9, 41).getTime();

test.each([
  [-MINUTE_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [59 * MINUTE_MS, '59 min ago'],
  [23 * HOUR_MS, '23 h ago'],
  [49 * HOUR_MS, '2 days ago'],
])('an age of %i ms is "%s"', (ageMs, text) => {
  expect(formatAge(TIME - ageMs, TIME)).toBe(text);
});

test.each([
  [45, '45 min'],
  [119.7, '2 h'],
  [250, '4 h 10 min'],
])('%s minutes is "%s"', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});

test.each([
  [new Date(2027, 0, 12, 18, 42), true, 'Yesterday, 18:42'],
  [new Date(2027, 0, 12, 18, 42), false, 'Yesterday, 6:42 PM'],
  [new Date(2027, 0, 9, 7, 15), true, 'Sat, 07:15'],
  [new Date(2027, 0, 3, 7, 15), true, '3 Jan, 07:15'],
])('%s with is24HourFormat %s is "%s"', (date, is24HourFormat, text) => {
  expect(formatDayAndTime(date.toISOString(), {time: TIME, is24HourFormat})).toBe(text);
});

test.each([
  [27, 'About 27 min left'],
  [187, 'About 3 h 5 min left'],
  [841, 'About 14 h left'],
])('an estimate of %i minutes is "%s"', (minutes, text) => {
  expect(formatEstimate(minutes)).toBe(text);
});

test('an unknown level keeps its last value in the caption', () => {
  const component = {level: null, lastKnownLevel: 60, isStale: true, receivedAt: TIME - 40 * MINUTE_MS};
  expect(formatComponentCaption(component, TIME)).toBe('was 60%, 40 min ago');
});

test.each([
  [{isInCase: true, level: 10}, {isInCase: false, level: 40}, 'Left was in the case, right was out, 40%'],
  [{isInCase: true, level: 90}, {isInCase: true, level: 70}, 'Both were in the case, 70%'],
  [{isInCase: false, level: null}, {isInCase: false, level: null}, 'Both were out of the case'],
])('the buds %j and %j are described as "%s"', (left, right, text) => {
  expect(describeBudStates({left, right})).toBe(text);
});
