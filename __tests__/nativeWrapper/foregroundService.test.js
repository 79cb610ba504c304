import {createServicesOnMocks, flushPromises} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  ({native, services} = createServicesOnMocks());
});

afterEach(() => {
  jest.useRealTimers();
});

const CONNECTED_DEVICE = 16;
const LOCATION = 8;
const NOTIFEE_EVENT = 'app.notifee.notification-event';
const STOP_EVENT = {type: 2, detail: {notification: {id: 'monitoring', data: {}}, pressAction: {id: 'stop'}}};

const showService = (usesLocation = false) =>
  services.foregroundService.show({title: 'Gym buds', body: 'Left 80%', usesLocation});
const getAndroidOptions = () => native.NotifeeApiModule.displayedNotifications.get('monitoring').android;
const getServiceTypes = () => getAndroidOptions().foregroundServiceTypes;

describe('lifecycle', () => {
  test('the notification is ongoing and has a Stop action that does not open the app', async () => {
    await showService();
    expect(getAndroidOptions()).toMatchObject({asForegroundService: true, ongoing: true, channelId: 'monitoring'});
    expect(getAndroidOptions().actions).toEqual([{title: 'Stop', pressAction: {id: 'stop'}}]);
  });

  test('the headless task runs until stop', async () => {
    const handleTaskEnd = jest.fn();
    await showService();
    native.NotifeeApiModule.service.task.then(handleTaskEnd);
    await flushPromises();
    expect(handleTaskEnd).not.toHaveBeenCalled();

    await services.foregroundService.stop();
    await flushPromises();
    expect(handleTaskEnd).toHaveBeenCalledTimes(1);
    expect(native.NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('overlapping show, stop and show leave the service running', async () => {
    await Promise.all([showService(), services.foregroundService.stop(), showService()]);
    expect(native.NotifeeApiModule.service.task).not.toBeNull();
  });

  test('nothing is posted without the bluetooth permission', async () => {
    native.permissionStatuses.BLUETOOTH_CONNECT = 'denied';
    await expect(showService()).rejects.toThrow('requires the bluetooth permission');
    expect(native.NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
  });

  test('a start that Android refuses rejects, and a later one succeeds', async () => {
    native.NotifeeApiModule.displayNotification.mockRejectedValueOnce(
      new Error('startForegroundService() not allowed'),
    );
    await expect(showService()).rejects.toThrow('not allowed');
    await expect(showService()).resolves.toBeUndefined();
  });

  test('a start whose runner never begins rejects and stops the service', async () => {
    native.NotifeeApiModule.displayNotification.mockResolvedValueOnce(null);
    const result = showService().catch(error => error);
    await jest.advanceTimersByTimeAsync(10000);
    expect((await result).message).toContain('timed out');
    expect(native.NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('a runner that begins after the start timed out ends at once', async () => {
    const handleTaskEnd = jest.fn();
    native.NotifeeApiModule.displayNotification.mockResolvedValueOnce(null);
    showService().catch(() => {});
    await jest.advanceTimersByTimeAsync(10000);

    native.runHeadlessTask('app.notifee.foreground-service-headless-task', {notification: {}}).then(handleTaskEnd);
    await flushPromises();
    expect(handleTaskEnd).toHaveBeenCalledTimes(1);
  });
});

describe('service types', () => {
  beforeEach(() => {
    native.permissionStatuses.ACCESS_BACKGROUND_LOCATION = 'denied';
  });

  test.each([
    [true, 'active', 'granted', 'denied', [CONNECTED_DEVICE, LOCATION]],
    [true, 'background', 'granted', 'granted', [CONNECTED_DEVICE, LOCATION]],
    [true, 'background', 'granted', 'denied', [CONNECTED_DEVICE]],
    [true, 'active', 'denied', 'denied', [CONNECTED_DEVICE]],
    [false, 'active', 'granted', 'granted', [CONNECTED_DEVICE]],
  ])(
    'usesLocation %s, app %s, location %s and background location %s give %j',
    async (usesLocation, appState, location, backgroundLocation, expectedTypes) => {
      native.permissionStatuses.ACCESS_COARSE_LOCATION = location;
      native.permissionStatuses.ACCESS_BACKGROUND_LOCATION = backgroundLocation;
      native.setAppState(appState);
      await showService(usesLocation);
      expect(getServiceTypes()).toEqual(expectedTypes);
    },
  );

  test('an update adds the location type once the app is visible', async () => {
    await showService(true);
    native.setAppState('active');
    await showService(true);
    expect(getServiceTypes()).toEqual([CONNECTED_DEVICE, LOCATION]);
  });

  describe('after a start in the foreground', () => {
    beforeEach(async () => {
      native.setAppState('active');
      await showService(true);
      native.setAppState('background');
    });

    test('a background update keeps the location type', async () => {
      await showService(true);
      expect(getServiceTypes()).toEqual([CONNECTED_DEVICE, LOCATION]);
    });

    test('the location type is dropped when usesLocation turns false', async () => {
      await showService(false);
      expect(getServiceTypes()).toEqual([CONNECTED_DEVICE]);
    });

    test('a restart in the background does not inherit the location type', async () => {
      await services.foregroundService.stop();
      await showService(true);
      expect(getServiceTypes()).toEqual([CONNECTED_DEVICE]);
    });
  });
});

describe('Stop action', () => {
  test('a foreground event calls the listener', () => {
    const listener = jest.fn();
    services.foregroundService.addStopActionListener(listener);
    native.emitLibraryEvent(NOTIFEE_EVENT, STOP_EVENT);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the background task ends after the listener, also when that rejects', async () => {
    const steps = [];
    services.foregroundService.addStopActionListener(async () => {
      await flushPromises();
      steps.push('listener');
      throw new Error('The write failed.');
    });
    await native.runHeadlessTask(NOTIFEE_EVENT, STOP_EVENT);
    steps.push('task');
    expect(steps).toEqual(['listener', 'task']);
  });
});
