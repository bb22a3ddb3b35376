import { openNotification } from '../standIns/notifications';
import { usePhoneState } from '../usePhoneState';

/** Collapsed while the app is in the foreground, so that it covers none of the app's controls. */
export function NotificationTray() {
  const { notifications, foreground } = usePhoneState();
  if (notifications.length === 0) return null;

  return (
    <section className="notification-tray" aria-label="Notification tray">
      <details open={foreground === 'home'}>
        <summary>Tray ({notifications.length})</summary>
        {notifications.map((notification) => (
          <button key={notification.alarmId} onClick={() => openNotification(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
        ))}
      </details>
    </section>
  );
}
