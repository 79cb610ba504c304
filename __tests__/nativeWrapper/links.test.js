import {createServicesOnMocks, flushPromises, recordValues} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
});

const DEVICE_URL = 'earmark://device/1';
const NOTIFEE_EVENT = 'app.notifee.notification-event';

/** Posts an alert and taps it. Like notifee, it also keeps the tap as the initial notification. */
async function createTapEvent() {
  await services.notifications.show({id: 'low-1', kind: 'lowBattery', title: 'Low', body: '19%', url: DEVICE_URL});
  const detail = {
    notification: native.NotifeeApiModule.displayedNotifications.get('low-1'),
    pressAction: {id: 'default'},
  };
  native.NotifeeApiModule.getInitialNotification.mockResolvedValue(detail);
  return {type: 1, detail};
}

describe('notification taps', () => {
  test('a tap before the Activity exists is the initial URL, once', async () => {
    await native.runHeadlessTask(NOTIFEE_EVENT, await createTapEvent());
    expect([await services.links.getInitialUrl(), await services.links.getInitialUrl()]).toEqual([DEVICE_URL, null]);
  });

  test('a tap event that arrives while getInitialUrl is pending is delivered only as the initial URL', async () => {
    const event = await createTapEvent();
    const urls = recordValues(services.links.addUrlListener);
    const initialUrl = services.links.getInitialUrl();
    await native.runHeadlessTask(NOTIFEE_EVENT, event);
    expect([await initialUrl, urls]).toEqual([DEVICE_URL, []]);
  });

  test('a tap in the background reaches the listener and is not the next initial URL', async () => {
    const urls = recordValues(services.links.addUrlListener);
    await native.runHeadlessTask(NOTIFEE_EVENT, await createTapEvent());
    expect([urls, await services.links.getInitialUrl()]).toEqual([[DEVICE_URL], null]);
  });

  test('taps in the foreground on two postings of the same id both reach the listener', async () => {
    const urls = recordValues(services.links.addUrlListener);
    native.emitLibraryEvent(NOTIFEE_EVENT, await createTapEvent());
    native.emitLibraryEvent(NOTIFEE_EVENT, await createTapEvent());
    await flushPromises();
    expect(urls).toEqual([DEVICE_URL, DEVICE_URL]);
  });

  test('a dismissal opens nothing', async () => {
    const urls = recordValues(services.links.addUrlListener);
    await native.runHeadlessTask(NOTIFEE_EVENT, {...(await createTapEvent()), type: 0});
    expect(urls).toEqual([]);
  });

  test('a tap on the service notification has no URL', async () => {
    native.NotifeeApiModule.getInitialNotification.mockResolvedValue({notification: {id: 'monitoring', data: {}}});
    expect(await services.links.getInitialUrl()).toBeNull();
  });
});

describe('intents', () => {
  test("the Activity's intent is the initial URL", async () => {
    native.IntentAndroid.getInitialURL.mockResolvedValue(DEVICE_URL);
    expect(await services.links.getInitialUrl()).toBe(DEVICE_URL);
  });

  test('a new intent reaches the listener', () => {
    const urls = recordValues(services.links.addUrlListener);
    native.emitLibraryEvent('url', {url: DEVICE_URL});
    expect(urls).toEqual([DEVICE_URL]);
  });

  test('openUrl rejects when no app handles the URL', async () => {
    native.IntentAndroid.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await expect(services.links.openUrl('geo:0,0')).rejects.toThrow('No Activity found');
  });
});
