import {recordNotifications} from '../support/appQueries';
import {FAST_PAIR_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';
import {fireSliderEvent} from '../support/thresholdSlider';

test('check 8: with a threshold of 20%, readings of 22, 19 and 18 cause exactly one notification', async () => {
  const app = await renderApp({devices: [FAST_PAIR_DEVICE], alertSettings: {lowThreshold: 5}});
  const getLowAlerts = recordNotifications(app, 'lowBattery');
  await app.openTab('Alerts');
  await fireSliderEvent(app, 'slidingComplete', 20);
  await app.connect(FAST_PAIR_DEVICE);

  await app.broadcast(FAST_PAIR_DEVICE, {left: 22, right: 40});
  expect(getLowAlerts()).toEqual([]);
  await app.broadcast(FAST_PAIR_DEVICE, {left: 19, right: 40});
  await app.broadcast(FAST_PAIR_DEVICE, {left: 18, right: 40});

  expect(getLowAlerts()).toMatchObject([
    {title: 'Commute buds: left earbud low', body: expect.stringContaining('19%')},
  ]);
});
