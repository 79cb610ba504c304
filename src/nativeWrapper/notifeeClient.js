import notifee, {AndroidForegroundServiceType, AndroidImportance, AndroidStyle, EventType} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {v4 as createUuid} from 'uuid';
import {LIGHT_PALETTE} from '../assets/palette';
import {createListenerSet} from './support/createListenerSet';

const CHANNELS = {
  service: {
    id: 'monitoring',
    name: 'Monitoring',
    description: 'Shows that Earmark is watching your earbuds',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
  alerts: {
    id: 'alerts',
    name: 'Alerts',
    description: 'Low battery, full case and earbuds left behind',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  popup: {
    id: 'popup',
    name: 'Battery popup',
    description: 'Shows the levels when the popup can’t appear over other apps',
    importance: AndroidImportance.HIGH,
    vibration: false,
    badge: false,
  },
};

const SERVICE_NOTIFICATION_ID = 'monitoring';
const STOP_ACTION_ID = 'stop';
const {FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE, FOREGROUND_SERVICE_TYPE_LOCATION} = AndroidForegroundServiceType;

// Notifee parses every text as HTML.
const convertToHtml = text => escapeHtml(text).replace(/\n/g, '<br>');

async function displayNotification({id, title, body, data = {}}, android) {
  // Creating an existing channel keeps the user's settings for it.
  await notifee.createChannels(Object.values(CHANNELS));
  await notifee.displayNotification({
    id,
    title: convertToHtml(title),
    body: convertToHtml(body),
    data,
    android: {
      smallIcon: 'ic_notification',
      color: LIGHT_PALETTE.primary,
      pressAction: {id: 'default'},
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: convertToHtml(body)}}),
      ...android,
    },
  });
}

const displayAlert = ({id, kind, title, body, url, timeoutMs, isUpdate = false}) =>
  displayNotification(
    {id, title, body, data: {url, tapId: createUuid()}},
    {
      channelId: kind === 'popupFallback' ? CHANNELS.popup.id : CHANNELS.alerts.id,
      onlyAlertOnce: isUpdate,
      showTimestamp: true,
      timeoutAfter: timeoutMs,
    },
  );

const displayServiceNotification = ({title, body, hasLocationType}) =>
  displayNotification(
    {id: SERVICE_NOTIFICATION_ID, title, body},
    {
      channelId: CHANNELS.service.id,
      asForegroundService: true,
      // The default is every type in the manifest, and a type without its permission crashes the process.
      foregroundServiceTypes: hasLocationType
        ? [FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE, FOREGROUND_SERVICE_TYPE_LOCATION]
        : [FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [{title: 'Stop', pressAction: {id: STOP_ACTION_ID}}],
    },
  );

/** Returns `{url, tapId}`, or null for a notification that opens no URL. `tapId` is unique to one posting. */
const readTap = notification => (notification?.data?.url ? notification.data : null);

/** Registers notifee's foreground and background event handlers, so it must be called while index.js is evaluated. */
export function createNotifeeClient() {
  const tapListeners = createListenerSet();
  const stopActionListeners = createListenerSet();

  // Never rejects: React Native does not finish a headless task whose promise rejects.
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.ACTION_PRESS && detail.pressAction.id === STOP_ACTION_ID) {
      await Promise.allSettled(stopActionListeners.emit());
    } else if (type === EventType.PRESS && readTap(detail.notification)) {
      await Promise.allSettled(tapListeners.emit(readTap(detail.notification)));
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    displayAlert,
    isDisplayed: async id => (await notifee.getDisplayedNotifications()).some(displayed => displayed.id === id),
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    getInitialTap: async () => readTap((await notifee.getInitialNotification())?.notification),
    addTapListener: tapListeners.add,
    displayServiceNotification,
    registerServiceRunner: runner => notifee.registerForegroundService(runner),
    stopService: () => notifee.stopForegroundService(),
    addStopActionListener: stopActionListeners.add,
  };
}
