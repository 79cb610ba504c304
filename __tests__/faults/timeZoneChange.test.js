import {runInThisContext} from 'node:vm';
import fc from 'fast-check';
import {createSampleItems, SAMPLE_DEVICE_IDS} from '../../dev/sampleData/createSampleItems';
import {DEFAULT_START_TIME} from '../../dev/fakes/virtualClock';
import {selectBattery, selectDeviceSummary, selectRemainingMinutes} from '../../src/redux/selectors/battery';
import {selectReadings} from '../../src/redux/selectors/history';
import {selectHistoryData} from '../../src/redux/selectors/historyData';
import {MINUTE_MS} from '../../src/rules/time';
import {PROPERTY_OPTIONS} from '../support/arbitraryEvents';
import {createTestRuntime} from '../support/createTestRuntime';

// Jest gives each test a copy of process.env, and only the real one changes the zone of Date.
const environment = runInThisContext('process.env');
const INITIAL_ZONE = environment.TZ;
const DEVICE_ID = SAMPLE_DEVICE_IDS.apple;

const zone = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'Europe/London');

afterEach(() => {
  environment.TZ = INITIAL_ZONE;
});

/** Moves a running app through arbitrary zones, and calls `verifyApp(app, timeZone)` a minute after each move. */
async function assertInEachZone(app, verifyApp) {
  await fc.assert(
    fc.asyncProperty(zone, async timeZone => {
      environment.TZ = timeZone;
      await app.advance(MINUTE_MS);
      verifyApp(app, timeZone);
    }),
    {...PROPERTY_OPTIONS, numRuns: 12},
  );
}

const createSampleApp = () => createTestRuntime({storedItems: createSampleItems({time: DEFAULT_START_TIME})});

const formatClockTime = (time, timeZone) =>
  new Date(time).toLocaleTimeString('en-GB', {timeZone, hour: '2-digit', minute: '2-digit'});

test('the readings and the estimate do not depend on the zone', async () => {
  const getData = app => [app.select(selectReadings, DEVICE_ID), app.select(selectRemainingMinutes, DEVICE_ID)];
  const app = await createSampleApp();
  const expectedData = getData(app);
  await assertInEachZone(app, () => expect(getData(app)).toEqual(expectedData));
});

test("a reading's clock time follows the zone", async () =>
  assertInEachZone(await createSampleApp(), (app, timeZone) => {
    const {advertAt} = app.select(selectBattery, DEVICE_ID);
    expect(app.select(selectDeviceSummary, DEVICE_ID).readingTimeText).toContain(formatClockTime(advertAt, timeZone));
  }));

test("History's days start at midnight in the zone", async () =>
  assertInEachZone(await createSampleApp(), (app, timeZone) => {
    const startTimes = app.select(selectHistoryData, DEVICE_ID).days.map(day => formatClockTime(day.start, timeZone));
    expect(startTimes).toEqual(Array(7).fill('00:00'));
  }));
