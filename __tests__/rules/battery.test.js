import {getActiveLevel, getEstimateLevel} from '../../src/rules/activeLevel';
import {EMPTY_BATTERY, applyFrame, applySystemLevel, createReading, getComponentState} from '../../src/rules/battery';
import {MINUTE_MS} from '../../src/rules/time';

const createFrame = fields => ({
  ...{left: null, right: null, case: null, single: null, leftInCase: null, rightInCase: null},
  ...{leftCharging: false, rightCharging: false, caseCharging: false, singleCharging: false},
  ...fields,
});
const createBattery = fields => applyFrame(EMPTY_BATTERY, createFrame(fields), 1000);

test.each([
  [10999, 60],
  [11000, null],
])('a frame without the case at %i ms leaves its level at %s', (time, level) => {
  const battery = applyFrame(createBattery({left: 80, case: 60}), createFrame({left: 80}), time);
  expect(battery.case).toMatchObject({level, lastKnownLevel: 60, receivedAt: 1000});
});

test.each([
  [30 * MINUTE_MS, false],
  [30 * MINUTE_MS + 1, true],
])('at an age of %i ms isStale is %s', (ageMs, isStale) => {
  expect(getComponentState(createBattery({left: 80}).left, 1000 + ageMs).isStale).toBe(isStale);
});

test.each([
  [30999, true],
  [31000, false],
])('with a 30 s hold, a cleared charging bit at %i ms gives isCharging %s', (time, isCharging) => {
  const battery = applyFrame(createBattery({single: 50, singleCharging: true}), createFrame({single: 50}), time, 30000);
  expect(battery.single.isCharging).toBe(isCharging);
});

test.each([
  [140, 100],
  [-5, 0],
])('a system level of %i is clamped to %i', (level, expectedLevel) => {
  expect(applySystemLevel(EMPTY_BATTERY, level, 0).single.level).toBe(expectedLevel);
});

test('a system level does not replace a single level that is being advertised', () => {
  expect(applySystemLevel(createBattery({single: 70}), 75, 2000).single.level).toBe(70);
});

test('a system reading does not repeat the levels of the buds', () => {
  const battery = applySystemLevel(createBattery({left: 80, right: 70}), 65, 2000);
  const reading = createReading({id: 'r', deviceId: 'd', battery, source: 'system', time: 2000});
  expect(reading).toMatchObject({left: null, right: null, single: 65});
});

test.each([
  [{left: 80, right: 70}, 70],
  [{left: 80, right: 10, rightCharging: true}, 80],
  [{left: 0, right: 70}, 0],
  [{left: null, right: 70, case: 5}, 70],
  [{left: 80, right: 70, leftCharging: true, rightCharging: true}, undefined],
])('the active level of %j is %s', (fields, level) => {
  expect(getActiveLevel(createBattery(fields), 1000)?.level).toBe(level);
});

test('with both buds charging the estimate uses the lower one', () => {
  expect(getEstimateLevel(createBattery({left: 80, right: 70, leftCharging: true, rightCharging: true}), 1000)).toBe(
    70,
  );
});

test('a split frame ends the use of an advertised single level', () => {
  const battery = applyFrame(createBattery({single: 90}), createFrame({left: 10, right: 10}), 2000);
  expect(getActiveLevel(battery, 2000).level).toBe(10);
});
