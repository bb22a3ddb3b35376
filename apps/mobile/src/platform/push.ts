import type { Alarm, AlarmType } from '@tiltwatch/contracts';

export interface PushChannel {
  register(alarmTypes: AlarmType[]): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes the handler. */
  onAlarm(handler: (alarm: Alarm) => void): () => void;
}
