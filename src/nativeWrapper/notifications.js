import {createTaskQueue} from './support/createTaskQueue';

export function createNotifications(notifeeClient) {
  // Notifee posts from a thread pool, so concurrent calls can finish in any order.
  const enqueue = createTaskQueue();

  const show = async notification => {
    // Posting an update after the user dismissed the original would alert again.
    if (!notification.isUpdate || (await notifeeClient.isDisplayed(notification.id))) {
      await notifeeClient.displayAlert(notification);
    }
  };

  return {
    show: notification => enqueue(() => show(notification)),
    cancel: id => enqueue(() => notifeeClient.cancelNotification(id)),
  };
}
