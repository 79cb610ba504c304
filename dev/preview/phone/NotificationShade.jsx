import moment from 'moment';
import NotificationCard from './NotificationCard';

const NotificationShade = ({simulator: {phone, app}, onClose}) => {
  const alerts = phone.notifications.getVisible().reverse();
  // Without the permission Android runs the service but hides its notification.
  const serviceNotification = phone.permissions.isGranted('notifications') && phone.foregroundService.getNotification();

  const runAndClose = action => () => {
    action();
    onClose();
  };

  return (
    <section
      className="system shade"
      aria-label="Notification shade"
      onClick={event => event.target === event.currentTarget && onClose()}
    >
      <h2>{moment(phone.clock.getTime()).format('ddd, D MMM')}</h2>
      {alerts.map(notification => (
        <NotificationCard
          key={notification.id}
          notification={notification}
          onTap={runAndClose(() => phone.notifications.tap(notification.id))}
          actionLabel="Dismiss"
          onAction={() => phone.notifications.dismiss(notification.id)}
        />
      ))}
      {serviceNotification && (
        <NotificationCard
          notification={serviceNotification}
          onTap={runAndClose(app.openApp)}
          actionLabel="Stop"
          onAction={phone.foregroundService.pressStop}
        />
      )}
      {alerts.length === 0 && !serviceNotification && <p>No notifications</p>}
      <button className="pill" onClick={onClose}>
        Close shade
      </button>
    </section>
  );
};

export default NotificationShade;
