import type { Alarm } from '@tiltwatch/contracts';

export interface NotificationText {
  title: string;
  body: string;
  /** The name of its Android channel, which users see in the system's Settings. */
  channelName: string;
}

export interface Notifier {
  /** A second call with the same `alarm.id` replaces the first notification. */
  showAlarm(alarm: Pick<Alarm, 'id' | 'deviceId'>, text: NotificationText): Promise<void>;
  /** Reports that alarms have stopped. There is at most one such notification. */
  showWarning(text: NotificationText): Promise<void>;
  clearWarning(): Promise<void>;
  /** The system shows the warning after `delayMs`, even if the app has died. Replaces the last. */
  scheduleWarning(text: NotificationText, delayMs: number): Promise<void>;
  cancelScheduledWarning(): Promise<void>;
  /** Removes the alarm notifications of every device that is not in `keptDeviceIds`. */
  clearAlarms(keptDeviceIds?: ReadonlySet<string>): Promise<void>;
  /** Also delivers the tap that launched the app. Returns a function that removes the handler. */
  onAlarmOpened(handler: (alarmId: string) => void): () => void;
}

/** Keeps JavaScript and the event feed running in the background: Android's foreground service. */
export interface BackgroundService {
  start(text: NotificationText): Promise<void>;
  stop(): Promise<void>;
}
