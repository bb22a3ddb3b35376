import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationText, Notifier } from '../src/platform';
import { runInBackground } from '../src/services/appLog';
import { prepareAndroidOptions } from './notificationOptions';

const ALARM_ID_PREFIX = 'alarm';
const WARNING_ID = 'warning';
/** Android silently drops new notifications once an app shows 24 to 50, depending on the phone. */
const MAX_DISPLAYED_ALARM_COUNT = 15;

let alarmOpenedHandler: ((alarmId: string) => void) | null = null;
/** The alarm of a tap that arrived before the app set its handler. */
let pendingAlarmId: string | null = null;

function buildNotificationId(deviceId: string, alarmId: string): string {
  return `${ALARM_ID_PREFIX}:${deviceId}:${alarmId}`;
}

/** Returns null for a notification that is not an alarm's. */
function parseNotificationId(notificationId = ''): { deviceId: string; alarmId: string } | null {
  const [prefix, deviceId, alarmId] = notificationId.split(':');
  return prefix === ALARM_ID_PREFIX && deviceId && alarmId ? { deviceId, alarmId } : null;
}

function handlePress(notification: Notification | undefined): void {
  const alarmId = parseNotificationId(notification?.id)?.alarmId;
  if (!alarmId) return;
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
    runInBackground(
      'Reading the initial notification',
      notifee.getInitialNotification().then((initial) => handlePress(initial?.notification)),
    );
  }
}

/** On Android, Notifee parses the title and body as HTML, and they hold device names. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function prepareNotification(
  id: string,
  channelId: string,
  { title, body, channelName }: NotificationText,
): Promise<Notification> {
  const androidOptions = await prepareAndroidOptions({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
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
  };
}

function prepareWarning(text: NotificationText): Promise<Notification> {
  return prepareNotification(WARNING_ID, 'warnings', text);
}

/** Newest first. */
async function listDisplayedAlarms(): Promise<{ notificationId: string; deviceId: string }[]> {
  const notifications = await notifee.getDisplayedNotifications();
  return notifications
    .sort((first, second) => Number(second.date) - Number(first.date))
    .flatMap(({ id = '' }) => {
      const deviceId = parseNotificationId(id)?.deviceId;
      return deviceId ? [{ notificationId: id, deviceId }] : [];
    });
}

async function clearOldestAlarms(): Promise<void> {
  const alarms = await listDisplayedAlarms();
  for (const { notificationId } of alarms.slice(MAX_DISPLAYED_ALARM_COUNT)) {
    await notifee.cancelDisplayedNotification(notificationId);
  }
}

export const notifier: Notifier = {
  async showAlarm(alarm, text) {
    const notificationId = buildNotificationId(alarm.deviceId, alarm.id);
    await notifee.displayNotification(await prepareNotification(notificationId, 'alarms', text));
    await clearOldestAlarms();
  },
  async showWarning(text) {
    await notifee.displayNotification(await prepareWarning(text));
  },
  clearWarning: () => notifee.cancelDisplayedNotification(WARNING_ID),
  async scheduleWarning(text, delayMs) {
    await notifee.createTriggerNotification(await prepareWarning(text), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + delayMs,
      // This type fires in Doze, and is inexact, so it needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancelScheduledWarning: () => notifee.cancelTriggerNotification(WARNING_ID),
  async clearAlarms(keptDeviceIds) {
    for (const { notificationId, deviceId } of await listDisplayedAlarms()) {
      if (!keptDeviceIds?.has(deviceId)) await notifee.cancelDisplayedNotification(notificationId);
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
