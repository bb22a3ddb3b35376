import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationText, Notifier } from '../src/platform';
import { prepareAndroidOptions } from './notificationOptions';

const ALARM_ID_PREFIX = 'alarm:';
const WARNING_ID = 'warning';

let alarmOpenedHandler: ((alarmId: string) => void) | null = null;
/** The alarm of a tap that arrived before the app set its handler. */
let pendingAlarmId: string | null = null;

function handlePress(notification: Notification | undefined): void {
  if (!notification?.id?.startsWith(ALARM_ID_PREFIX)) return;
  const alarmId = notification.id.slice(ALARM_ID_PREFIX.length);
  if (alarmOpenedHandler) alarmOpenedHandler(alarmId);
  else pendingAlarmId = alarmId;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

export function registerNotificationListeners(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
  }
}

/** On Android, Notifee parses the title and body as HTML, and they hold device names. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function showNotification(
  id: string,
  channelId: string,
  { title, body, channelName }: NotificationText,
): Promise<void> {
  const androidOptions = await prepareAndroidOptions({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      ...androidOptions,
      // Android 7 has no channels, and reads the importance and sound from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      onlyAlertOnce: true,
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  });
}

export const notifier: Notifier = {
  showAlarm: (alarmId, text) => showNotification(ALARM_ID_PREFIX + alarmId, 'alarms', text),
  showWarning: (text) => showNotification(WARNING_ID, 'warnings', text),
  clearWarning: () => notifee.cancelDisplayedNotification(WARNING_ID),

  async clearAlarms() {
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id?.startsWith(ALARM_ID_PREFIX)) await notifee.cancelDisplayedNotification(id);
    }
  },

  onAlarmOpened(handler) {
    alarmOpenedHandler = handler;
    if (pendingAlarmId) handler(pendingAlarmId);
    pendingAlarmId = null;
    return () => {
      if (alarmOpenedHandler === handler) alarmOpenedHandler = null;
    };
  },
};
