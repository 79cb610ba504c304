export const createFakeNotifications = ({clock, reportEffect, permissions, links}) => {
  const entries = new Map();

  const removeEntry = id => {
    clock.clearTimeout(entries.get(id)?.timerHandle);
    entries.delete(id);
  };

  const cancel = id => {
    if (entries.has(id)) {
      removeEntry(id);
      reportEffect('notificationRemoved', {id});
    }
  };

  const show = notification => {
    // Android drops the notification without an error.
    if (!permissions.isGranted('notifications')) {
      return;
    }
    const {id, timeoutMs, isUpdate} = notification;
    if (isUpdate && !entries.has(id)) {
      return;
    }
    removeEntry(id);
    entries.set(id, {notification, timerHandle: timeoutMs ? clock.setTimeout(() => cancel(id), timeoutMs) : null});
    reportEffect(isUpdate ? 'notificationUpdated' : 'notification', {notification});
  };

  return {
    service: {show, cancel},
    controls: {
      /** Oldest first. The foreground service's notification is not included. */
      getVisible: () => [...entries.values()].map(entry => entry.notification),
      dismiss: cancel,
      tap: id => {
        const {url} = entries.get(id).notification;
        cancel(id);
        links.deliverUrl(url);
      },
    },
  };
};
