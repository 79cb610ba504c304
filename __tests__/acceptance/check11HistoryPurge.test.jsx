import {screen} from '@testing-library/react-native';
import {DEFAULT_START_TIME} from '../../dev/fakes/virtualClock';
import {selectReadings} from '../../src/redux/selectors/history';
import {DAY_MS} from '../../src/rules/time';
import {getStoredKeys} from '../support/appQueries';
import {HEADPHONES_DEVICE} from '../support/createTestRuntime';
import {createHistoryTables, createReadingRecord} from '../support/historyRecords';
import {renderApp} from '../support/renderApp';

test('check 11: after a relaunch, History covers only the last 7 days', async () => {
  const readings = [
    createReadingRecord(DEFAULT_START_TIME - 5 * DAY_MS, {single: 5, source: 'system'}),
    createReadingRecord(DEFAULT_START_TIME - DAY_MS, {single: 60, source: 'system'}),
  ];
  const app = await renderApp({
    devices: [HEADPHONES_DEVICE],
    tables: createHistoryTables(HEADPHONES_DEVICE, {readings}),
  });
  expect(app.select(selectReadings, HEADPHONES_DEVICE.id)).toHaveLength(2);

  app.phone.killProcess();
  app.phone.clock.setTime(DEFAULT_START_TIME + 3 * DAY_MS);
  await app.relaunch();
  await app.openDevice(HEADPHONES_DEVICE);
  await app.press(/^History/);

  expect(screen.getByRole('img', {name: /Battery: lowest 60%, highest 60%/})).toBeOnTheScreen();
  expect(getStoredKeys(app).filter(key => key.includes('/readings/'))).toEqual([expect.stringMatching(/2027-01-03$/)]);
});
