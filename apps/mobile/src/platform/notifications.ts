export interface NotificationText {
  title: string;
  body: string;
  /** The name of its Android channel, which users see in the system's Settings. */
  channelName: string;
}

export interface Notifier {
  /** A second call with the same `alarmId` replaces the first notification. */
  showAlarm(alarmId: string, text: NotificationText): Promise<void>;
  /** Reports that alarms have stopped. There is at most one such notification. */
  showWarning(text: NotificationText): Promise<void>;
  clearWarning(): Promise<void>;
  clearAlarms(): Promise<void>;
  /** Also delivers the tap that launched the app. Returns a function that removes the handler. */
  onAlarmOpened(handler: (alarmId: string) => void): () => void;
}

/** Keeps JavaScript and the event feed running in the background: Android's foreground service. */
export interface BackgroundService {
  start(text: NotificationText): Promise<void>;
  stop(): Promise<void>;
}
