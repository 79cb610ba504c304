import {useEffect, useState} from 'react';
import NotificationCard from './NotificationCard';

const HEADS_UP_DURATION_MS = 5000;

const HeadsUpNotification = ({phone, isSuppressed}) => {
  const [notificationId, setNotificationId] = useState(null);

  useEffect(() => {
    let timerHandle = null;
    return phone.addEffectListener(effect => {
      if (effect.type === 'notification') {
        setNotificationId(effect.notification.id);
        phone.clock.clearTimeout(timerHandle);
        timerHandle = phone.clock.setTimeout(() => setNotificationId(null), HEADS_UP_DURATION_MS);
      }
    });
  }, [phone]);

  const notification = phone.notifications.getVisible().find(({id}) => id === notificationId);
  if (!notification || isSuppressed) {
    return null;
  }
  return (
    <div className="system heads-up" role="alert">
      <NotificationCard notification={notification} onTap={() => phone.notifications.tap(notification.id)} />
    </div>
  );
};

export default HeadsUpNotification;
