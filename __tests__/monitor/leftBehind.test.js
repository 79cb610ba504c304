import {recordNotifications} from '../support/appQueries';
import {APPLE_DEVICE, FAST_PAIR_DEVICE, OPEN_CASE, createTestRuntime} from '../support/createTestRuntime';

const DEVICE = {...APPLE_DEVICE, leftBehindEnabled: true};
const RIGHT_OUTSIDE = {left: 80, right: 40, leftPosition: 'case', rightPosition: 'hand', senderSide: 'right'};

async function disconnectAfter(state, device = DEVICE, options = {}) {
  const app = await createTestRuntime({devices: [device], ...options});
  app.phone.location.setFix({lat: 1, lon: 2, accuracyM: 10});
  await app.connect(device);
  await app.broadcast(device, {...state, seconds: 20});
  const getAlerts = recordNotifications(app, 'leftBehind');
  await app.disconnect(device);
  return {app, getAlerts};
}

test('fires once, 20 s after the link drops with a bud outside the case', async () => {
  const {app, getAlerts} = await disconnectAfter(RIGHT_OUTSIDE);
  await app.disconnect(DEVICE);
  await app.advance(19999);
  expect(getAlerts()).toEqual([]);
  await app.advance(60000);
  expect(getAlerts()).toMatchObject([
    {title: 'Did you leave Gym buds behind?', body: 'Right earbud was out of the case when the signal was lost.'},
  ]);
});

test.each([
  [true, 'earmark://last-seen/apple'],
  [false, 'earmark://find/apple'],
])('with lastSeenEnabled %s it opens %s', async (lastSeenEnabled, url) => {
  const {app, getAlerts} = await disconnectAfter(RIGHT_OUTSIDE, {...DEVICE, lastSeenEnabled});
  await app.advance(20000);
  expect(getAlerts()).toMatchObject([{url}]);
});

test('fires although frames arrive in the first seconds of walking away', async () => {
  const {app, getAlerts} = await disconnectAfter(RIGHT_OUTSIDE);
  await app.broadcast(DEVICE, {...RIGHT_OUTSIDE, seconds: 9});
  await app.advance(20000);
  expect(getAlerts()).toHaveLength(1);
});

test('the headless task of the disconnect lasts until the alert is posted', async () => {
  const {app, getAlerts} = await disconnectAfter(RIGHT_OUTSIDE);
  const event = {type: 'disconnect', macAddress: DEVICE.macAddress, at: app.phone.clock.getTime()};
  const alertCountAtEnd = app.runtime.handleSystemEvent(event).then(() => getAlerts().length);
  await app.advance(20000);
  expect(await alertCountAtEnd).toBe(1);
});

test('a reconnect withdraws the alert', async () => {
  const {app} = await disconnectAfter(RIGHT_OUTSIDE);
  await app.advance(20000);
  await app.connect(DEVICE);
  expect(app.phone.notifications.getVisible()).toEqual([]);
});

describe('stays silent', () => {
  test.each([
    ['when the pair switches to a laptop', app => app.broadcast(DEVICE, {...RIGHT_OUTSIDE, seconds: 12})],
    ['when the device reconnects', app => app.connect(DEVICE)],
    ['when Bluetooth is off', app => app.phone.bluetooth.setEnabled(false)],
    [
      'when the bud goes into the case after the disconnect',
      app => app.broadcast(DEVICE, {...RIGHT_OUTSIDE, ...OPEN_CASE}),
    ],
  ])('%s', async (condition, act) => {
    const {app, getAlerts} = await disconnectAfter(RIGHT_OUTSIDE);
    await act(app);
    await app.advance(60000);
    expect(getAlerts()).toEqual([]);
  });

  test.each([
    ['when both buds were in the case', {...RIGHT_OUTSIDE, ...OPEN_CASE}, DEVICE],
    ['when the battery was empty', {...RIGHT_OUTSIDE, right: 0}, DEVICE],
    ['when no frame says where the buds were', {...RIGHT_OUTSIDE, modelId: '0x1320'}, DEVICE],
    ['when it is switched off', RIGHT_OUTSIDE, APPLE_DEVICE],
    ['for a model that does not report the case', RIGHT_OUTSIDE, {...FAST_PAIR_DEVICE, leftBehindEnabled: true}],
    [
      'while monitoring is stopped',
      RIGHT_OUTSIDE,
      DEVICE,
      {appSettings: {isMonitoringEnabled: false}, isAppVisible: true},
    ],
  ])('%s', async (...[, state, device, options]) => {
    const {app, getAlerts} = await disconnectAfter(state, device, options);
    await app.advance(60000);
    expect(getAlerts()).toEqual([]);
  });
});
