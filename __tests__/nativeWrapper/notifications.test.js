import {createServicesOnMocks} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
});

const ALERT = {
  id: 'low-1',
  kind: 'lowBattery',
  deviceId: '1',
  title: 'Gym buds',
  body: 'Left is at 19%',
  url: 'earmark://device/1',
};

const getDisplayed = () => native.NotifeeApiModule.displayedNotifications.get(ALERT.id);
const getChannels = () => native.NotifeeApiModule.createChannels.mock.calls[0][0];

test('an alert opens the app when tapped and has no timeout', async () => {
  await services.notifications.show(ALERT);
  expect(getDisplayed().android).toMatchObject({autoCancel: true, pressAction: {launchActivity: 'default'}});
  expect(getDisplayed().android).not.toHaveProperty('timeoutAfter');
});

test('markup in a device name stays text', async () => {
  await services.notifications.show({...ALERT, title: `<b>&"'</b> 🎧`, body: '<i>\nسماعات'});
  expect(getDisplayed()).toMatchObject({
    title: '&lt;b&gt;&amp;&quot;&#39;&lt;/b&gt; 🎧',
    body: '&lt;i&gt;<br>سماعات',
    android: {style: {text: '&lt;i&gt;<br>سماعات'}},
  });
});

test('the service, alerts and the popup fallback each have a channel', async () => {
  await services.notifications.show(ALERT);
  expect(getChannels().map(({id, importance, sound}) => [id, importance, sound])).toEqual([
    ['monitoring', 2, undefined],
    ['alerts', 4, 'default'],
    ['popup', 4, undefined],
  ]);
});

test.each([
  ['lowBattery', 'alerts'],
  ['caseFull', 'alerts'],
  ['lowCase', 'alerts'],
  ['leftBehind', 'alerts'],
  ['popupFallback', 'popup'],
])('the kind %s uses the %s channel', async (kind, channelId) => {
  await services.notifications.show({...ALERT, kind});
  expect(getDisplayed().android.channelId).toBe(channelId);
});

test('timeoutMs becomes the notification timeout', async () => {
  await services.notifications.show({...ALERT, timeoutMs: 8000});
  expect(getDisplayed().android.timeoutAfter).toBe(8000);
});

test('an update that is not awaited replaces the notification silently', async () => {
  services.notifications.show(ALERT);
  await services.notifications.show({...ALERT, body: 'Left is at 18%', isUpdate: true});
  expect(getDisplayed()).toMatchObject({body: 'Left is at 18%', android: {onlyAlertOnce: true}});
});

test('an update does not restore a notification that is gone', async () => {
  await services.notifications.show(ALERT);
  await services.notifications.cancel(ALERT.id);
  await services.notifications.show({...ALERT, isUpdate: true});
  expect(getDisplayed()).toBeUndefined();
});
