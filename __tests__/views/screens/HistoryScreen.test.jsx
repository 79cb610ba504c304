import {fireEvent, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {LIGHT_PALETTE} from '../../../src/assets/palette';
import {updateStorageStatus} from '../../../src/redux/slices/storageStatus';
import {FAST_PAIR_DEVICE, HEADPHONES_DEVICE} from '../../support/createTestRuntime';
import {createHistoryTables, createReadingRecord, createSessionRecord} from '../../support/historyRecords';
import {renderApp} from '../../support/renderApp';

// The phone's clock starts on Monday 2027-01-04 at 03:00 local time.
const WEEKEND = {
  readings: [
    createReadingRecord('2027-01-02T15:00', {left: 95, right: 90, case: 100}),
    createReadingRecord('2027-01-03T18:00', {left: 60, right: 55, case: 70}),
    createReadingRecord('2027-01-03T18:20', {left: 50, right: 45}),
  ],
  sessions: [
    createSessionRecord('2027-01-02T15:00', '2027-01-02T16:00'),
    createSessionRecord('2027-01-03T10:00', '2027-01-03T11:30'),
    createSessionRecord('2027-01-03T17:00', '2027-01-03T18:30'),
  ],
};

const getChart = () => screen.getByRole('img', {name: /^Battery chart/});
const getToggle = name => screen.getByRole('checkbox', {name});

const getSolidLines = key =>
  screen
    .UNSAFE_getAllByType(Path)
    .filter(({props}) => props.stroke === LIGHT_PALETTE.series[key] && !props.strokeOpacity)
    .map(({props}) => props.d);

async function openHistory(device, history, options) {
  const app = await renderApp({devices: [device], tables: createHistoryTables(device, history), ...options});
  await app.openDevice(device);
  await app.press(/^History/);
  const layOutChart = width => app.perform(() => fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width}}}));
  const touchChart = (locationX, locationY) =>
    app.perform(() => getChart().props.onResponderGrant({nativeEvent: {locationX, locationY}}));
  return {...app, layOutChart, touchChart};
}

test('without readings it shows the empty state, which leads to Troubleshoot', async () => {
  const app = await openHistory(FAST_PAIR_DEVICE, {});
  expect(screen.getByText('History appears after first readings')).toBeOnTheScreen();
  await app.press('Check the connection');
  expect(screen.getByText('Live checks')).toBeOnTheScreen();
});

test('until the readings are loaded it shows the loading state and not the empty one', async () => {
  const app = await openHistory(FAST_PAIR_DEVICE, {});
  await app.dispatch(updateStorageStatus({isHistoryLoaded: false}));
  expect(screen.getByText('Loading history')).toBeOnTheScreen();
  expect(screen.queryByText('History appears after first readings')).toBeNull();
});

test('the chart has a TalkBack summary of each series', async () => {
  await openHistory(FAST_PAIR_DEVICE, WEEKEND);
  expect(getChart()).toHaveAccessibleName(
    /Left: lowest 50%, highest 95%, latest 50%\. Right: .* Case: lowest 70%, highest 100%, latest 70%\.$/,
  );
});

test('a toggle hides only its own line', async () => {
  const app = await openHistory(FAST_PAIR_DEVICE, WEEKEND);
  await app.layOutChart(300);
  await app.press('Left 50%', 'checkbox');
  expect(getToggle('Left 50%')).not.toBeChecked();
  expect(getSolidLines('left')).toEqual([]);
  expect(getSolidLines('right')).not.toEqual([]);
});

test('a touch shows the time and the levels of the nearest point', async () => {
  const app = await openHistory(FAST_PAIR_DEVICE, WEEKEND);
  await app.layOutChart(300);
  await app.touchChart(60, 10);
  expect(screen.getByText('Sat, 15:00')).toBeOnTheScreen();
  expect(getToggle('Left 95%')).toBeOnTheScreen();
  expect(getToggle('Case 100%')).toBeOnTheScreen();
});

test('a level that was not received at the touched point is unknown', async () => {
  const app = await openHistory(FAST_PAIR_DEVICE, WEEKEND);
  await app.layOutChart(300);
  await app.touchChart(175, 160);
  expect(getToggle('Case unknown')).toBeOnTheScreen();
});

test('a new reading extends the drawn line', async () => {
  const app = await openHistory(HEADPHONES_DEVICE, {
    readings: [createReadingRecord('2027-01-04T02:50', {single: 100, source: 'system'})],
  });
  await app.layOutChart(300);
  const previousLines = getSolidLines('single');
  await app.connect(HEADPHONES_DEVICE);
  await app.reportSystemLevel(HEADPHONES_DEVICE, 90);
  expect(getSolidLines('single')).not.toEqual(previousLines);
});

test('it shows the listening time of each day and their total', async () => {
  await openHistory(FAST_PAIR_DEVICE, WEEKEND);
  expect(screen.getByRole('img', {name: 'Sunday: 3 h'})).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: 'Monday: 0 min'})).toBeOnTheScreen();
  expect(screen.getByText('4 h')).toBeOnTheScreen();
});

test('it shows the average drain and the last full charge', async () => {
  await openHistory(FAST_PAIR_DEVICE, WEEKEND);
  expect(screen.getByText('15.0 %/h')).toBeOnTheScreen();
  expect(screen.getByText('Sat 15:00')).toBeOnTheScreen();
});

test('before three sessions the drain shows its progress', async () => {
  await openHistory(FAST_PAIR_DEVICE, {...WEEKEND, sessions: WEEKEND.sessions.slice(1)});
  expect(screen.getByText('2 of 3 sessions')).toBeOnTheScreen();
});

test('clock times follow the 12 hour setting', async () => {
  await openHistory(FAST_PAIR_DEVICE, WEEKEND, {preparePhone: phone => phone.clock.set24HourFormat(false)});
  expect(screen.getByText('Sat 3:00 PM')).toBeOnTheScreen();
});

test('a single-level device has no toggles', async () => {
  await openHistory(HEADPHONES_DEVICE, {
    readings: [createReadingRecord('2027-01-03T18:00', {single: 64, source: 'system'})],
  });
  expect(screen.getByText('64%')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('the system level of a split device is a series of its own', async () => {
  const systemReading = createReadingRecord('2027-01-03T18:10', {single: 52, source: 'system'});
  await openHistory(FAST_PAIR_DEVICE, {readings: [...WEEKEND.readings, systemReading]});
  expect(getToggle('Overall 52%')).toBeChecked();
});
