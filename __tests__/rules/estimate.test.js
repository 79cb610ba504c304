import {getDrainRate} from '../../src/rules/estimate';
import {MINUTE_MS, toIsoString} from '../../src/rules/time';

const createSession = (minutes, drop) => ({
  start: toIsoString(0),
  end: toIsoString(minutes * MINUTE_MS),
  startLevel: 90,
  endLevel: 90 - drop,
});
const TWO_SESSIONS = [createSession(60, 20), createSession(30, 10)];

test.each([
  ['shorter than 15 min', createSession(14.9, 10)],
  ['with a drop of 2', createSession(60, 2)],
  ['that is open', {...createSession(60, 20), end: null, endLevel: null}],
])('a third session %s does not qualify', (description, session) => {
  expect(getDrainRate([...TWO_SESSIONS, session], true)).toEqual({sessionCount: 2, percentPerHour: null});
});

test('the rate is the summed drop over the summed hours', () => {
  expect(getDrainRate([...TWO_SESSIONS, createSession(15, 5)], false)).toEqual({sessionCount: 3, percentPerHour: 20});
});

test.each([
  [true, 10],
  [false, 20],
])('with hasCoarseLevels %s, a long session with no drop gives a rate of %i', (hasCoarseLevels, percentPerHour) => {
  const sessions = [...TWO_SESSIONS, createSession(30, 10), createSession(120, 0)];
  expect(getDrainRate(sessions, hasCoarseLevels).percentPerHour).toBe(percentPerHour);
});
