import {selectHistoryData} from '../../src/redux/selectors/historyData';
import {FAST_PAIR_DEVICE, HEADPHONES_DEVICE, createTestRuntime} from '../support/createTestRuntime';

async function startWithHeadphones() {
  const app = await createTestRuntime({devices: [FAST_PAIR_DEVICE, HEADPHONES_DEVICE]});
  await app.connect(HEADPHONES_DEVICE);
  return app;
}

test('a reading appears before the store clock advances', async () => {
  const app = await startWithHeadphones();
  await app.advance(50000);
  await app.reportSystemLevel(HEADPHONES_DEVICE, 70);
  expect(app.select(selectHistoryData, HEADPHONES_DEVICE.id).series).toMatchObject([
    {key: 'single', segments: [[{level: 70}]]},
  ]);
});

test('a reading of another device keeps the identity of the result', async () => {
  const app = await startWithHeadphones();
  const previousData = app.select(selectHistoryData, FAST_PAIR_DEVICE.id);
  await app.reportSystemLevel(HEADPHONES_DEVICE, 70);
  expect(app.select(selectHistoryData, FAST_PAIR_DEVICE.id)).toBe(previousData);
});
