import {getDayQuarters} from '../../../src/rules/history/days';
import {getHistoryData} from '../../../src/rules/history/historyData';
import {getLevelAt} from '../../../src/rules/history/series';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/rules/time';
import {createReadingRecord, createSessionRecord} from '../../support/historyRecords';

// Text without an offset is local time, and jest.config.js sets America/New_York.
const parseTime = Date.parse;
const CLOCK_TIME = parseTime('2027-01-08T12:00');
const IN_CASE = {leftCharging: true, rightCharging: true};

const getData = input =>
  getHistoryData({readings: [], sessions: [], hasSplitBattery: true, clockTime: CLOCK_TIME, ...input});
const createReadingToday = (clockText, fields) => createReadingRecord(`2027-01-08T${clockText}`, fields);
const createSystemReading = (clockText, single) => createReadingToday(clockText, {single, source: 'system'});
const getSegmentLevels = (input, key) =>
  getData(input)
    .series.find(series => series.key === key)
    .segments.map(points => points.map(point => point.level));
const getListeningHours = input => getData(input).days.map(day => day.listeningMs / HOUR_MS);

describe('series', () => {
  test('exist only for components that have a level', () => {
    const readings = [createReadingToday('09:00', {left: 0, case: 40})];
    expect(getData({readings}).series.map(series => series.key)).toEqual(['left', 'case']);
  });

  test('have a gap after more than 30 min without a level', () => {
    const readings = [
      createReadingToday('09:00', {left: 90}),
      createReadingToday('09:30', {left: 80}),
      createReadingToday('10:01', {left: 70}),
    ];
    expect(getSegmentLevels({readings}, 'left')).toEqual([[90, 80], [70]]);
  });

  test('have a gap in the case while only the buds are heard', () => {
    const readings = [
      createReadingToday('09:00', {left: 90, case: 50}),
      createReadingToday('09:25', {left: 80}),
      createReadingToday('09:50', {left: 70, case: 50}),
    ];
    const sessions = [createSessionRecord('2027-01-08T09:00', '2027-01-08T09:50')];
    expect(getSegmentLevels({readings, sessions}, 'case')).toEqual([[50], [50]]);
  });

  test('keep a system reading apart from the buds without interrupting them', () => {
    const readings = [
      createReadingToday('09:00', {left: 90}),
      createSystemReading('09:02', 85),
      createReadingToday('09:05', {left: 80}),
    ];
    expect(getSegmentLevels({readings}, 'left')).toEqual([[90, 80]]);
    expect(getSegmentLevels({readings}, 'single')).toEqual([[85]]);
  });

  test('join system levels that are hours apart only inside one session', () => {
    const readings = [
      createSystemReading('06:00', 90),
      createSystemReading('08:00', 80),
      createSystemReading('11:00', 70),
    ];
    const sessions = [createSessionRecord('2027-01-08T06:00:00.004', '2027-01-08T10:00', {source: 'system'})];
    expect(getSegmentLevels({readings, sessions}, 'single')).toEqual([[90, 80], [70]]);
  });

  test('are in time order when the readings are not', () => {
    const readings = [createReadingToday('09:10', {left: 70}), createReadingToday('09:00', {left: 90})];
    expect(getSegmentLevels({readings}, 'left')).toEqual([[90, 70]]);
  });

  test('keep a one-reading dip and peak in a dense week', () => {
    const levelsByIndex = {500: 3, 501: 99};
    const readings = Array.from({length: 2016}, (_, index) =>
      createReadingRecord(CLOCK_TIME - index * 5 * MINUTE_MS, {left: levelsByIndex[index] ?? 40 + (index % 7)}),
    );
    const [levels] = getSegmentLevels({readings}, 'left');
    expect(levels.length).toBeLessThanOrEqual(340);
    expect(levels).toEqual(expect.arrayContaining([3, 99]));
  });

  test('give a level for up to 5 min after its reading', () => {
    const [series] = getData({readings: [createReadingToday('09:00', {left: 90})]}).series;
    const times = ['08:59', '09:00', '09:05', '09:06'].map(clockText => parseTime(`2027-01-08T${clockText}`));
    expect(times.map(time => getLevelAt(series, time))).toEqual([null, 90, 90, null]);
  });
});

describe('time range', () => {
  test('starts at local midnight six days ago, although older readings await the purge', () => {
    const readings = [
      createReadingRecord('2027-01-01T23:59', {left: 10}),
      createReadingRecord('2027-01-02T00:00', {left: 20}),
    ];
    expect(getSegmentLevels({readings}, 'left')).toEqual([[20]]);
  });

  test('excludes a reading from before the clock was set back', () => {
    expect(getData({readings: [createReadingToday('13:00', {left: 10})]})).toMatchObject({
      series: [],
      time: CLOCK_TIME,
    });
  });

  test('includes a reading that is newer than the store clock, also across midnight', () => {
    const readings = [createReadingRecord('2027-01-09T00:00:20', {left: 10})];
    const {days, series} = getData({readings, clockTime: parseTime('2027-01-08T23:59:30')});
    expect(days.at(-1).start).toBe(parseTime('2027-01-09T00:00'));
    expect(series).toHaveLength(1);
  });

  test('of the chart starts on the day of the oldest reading', () => {
    const {chartDays, days} = getData({readings: [createReadingRecord(CLOCK_TIME - DAY_MS, {left: 10})]});
    expect(chartDays.map(day => day.start)).toEqual([parseTime('2027-01-07T00:00'), parseTime('2027-01-08T00:00')]);
    expect(days).toHaveLength(7);
  });

  test('of a 23 h day has a short first quarter', () => {
    const quarters = getDayQuarters(getData({clockTime: parseTime('2027-03-14T12:00')}).days.at(-1));
    expect(quarters.map(({start, end}) => (end - start) / HOUR_MS)).toEqual([5, 6, 6, 6]);
  });
});

describe('listening time', () => {
  test('splits a session at local midnight', () => {
    const sessions = [createSessionRecord('2027-01-06T23:30', '2027-01-07T01:00')];
    expect(getListeningHours({sessions})).toEqual([0, 0, 0, 0, 0.5, 1, 0]);
  });

  test.each([
    ['starts', '2027-03-13T23:00', '2027-03-15T01:00', 23],
    ['ends', '2027-11-06T23:00', '2027-11-08T01:00', 25],
  ])('follows the local day on which daylight saving %s', (_, start, end, expectedHours) => {
    const input = {sessions: [createSessionRecord(start, end)], clockTime: parseTime(end)};
    expect(getListeningHours(input)).toEqual([0, 0, 0, 0, 1, expectedHours, 1]);
  });

  test('counts the open session up to its last reading', () => {
    const sessions = [createSessionRecord('2027-01-08T09:00', '2027-01-08T10:30', {end: null, endLevel: null})];
    expect(getListeningHours({sessions}).at(-1)).toBe(1.5);
  });

  test('counts nothing before the first day or in the future', () => {
    const sessions = [
      createSessionRecord('2027-01-01T22:00', '2027-01-02T01:00'),
      createSessionRecord('2027-01-08T11:00', '2027-01-08T13:00'),
      createSessionRecord('2027-01-08T15:00', '2027-01-08T16:00'),
    ];
    expect(getListeningHours({sessions})).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });
});

describe('last full charge', () => {
  test.each([
    ['the case at 100', true, {case: 100}, true],
    ['both buds at 100 in the case', true, {left: 100, right: 100, ...IN_CASE}, true],
    ['both buds at 100 while worn', true, {left: 100, right: 100}, false],
    ['one bud at 100 in the case', true, {left: 100, right: 90, ...IN_CASE}, false],
    ['the system level of a split device at 100', true, {single: 100, source: 'system'}, false],
    ['a single-level device at 100', false, {single: 100, source: 'system'}, true],
  ])('with %s', (_, hasSplitBattery, fields, isExpected) => {
    const {lastFullChargeTime} = getData({readings: [createReadingRecord(CLOCK_TIME, fields)], hasSplitBattery});
    expect(lastFullChargeTime).toBe(isExpected ? CLOCK_TIME : null);
  });

  test('is the latest by time that is not in the future', () => {
    const readings = ['10:00', '18:00', '08:00'].map(clockText => createReadingToday(clockText, {case: 100}));
    expect(getData({readings}).lastFullChargeTime).toBe(parseTime('2027-01-08T10:00'));
  });
});
