import SvgIcon from '../SvgIcon';

const NotificationCard = ({notification, onTap, actionLabel, onAction}) => (
  <div className="notification">
    <button className="notification-content" onClick={onTap}>
      <span className="app-icon">
        <SvgIcon name="earbuds" />
      </span>
      <span>
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
      </span>
    </button>
    {actionLabel && (
      <button className="notification-action" onClick={onAction}>
        {actionLabel}
      </button>
    )}
  </div>
);

export default NotificationCard;
