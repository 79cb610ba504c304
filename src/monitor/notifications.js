import {callService} from '../redux/thunks/callService';
import {createDeviceUrl} from '../rules/links';

const NOTIFICATION_KINDS = ['lowBattery', 'caseFull', 'lowCase', 'leftBehind', 'popupFallback'];

const getNotificationId = (kind, deviceId) => `${kind}:${deviceId}`;

/** A tap opens `screen` of the device. Resolves to whether the notification was posted. */
export const showNotification = ({kind, deviceId, screen = 'device', ...content}) =>
  callService(
    'notifications',
    async ({notifications}) => {
      const id = getNotificationId(kind, deviceId);
      await notifications.show({id, kind, deviceId, url: createDeviceUrl(screen, deviceId), ...content});
      return true;
    },
    false,
  );

export const cancelNotifications = (deviceId, kinds = NOTIFICATION_KINDS) =>
  callService('notifications', ({notifications}) =>
    Promise.all(kinds.map(kind => notifications.cancel(getNotificationId(kind, deviceId)))),
  );
