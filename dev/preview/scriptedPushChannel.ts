import type { Alarm, AlarmType } from '@tiltwatch/contracts';
import type { PushChannel } from '../../apps/mobile/src/platform/push';

const handlers = new Set<(alarm: Alarm) => void>();
let registeredTypes: AlarmType[] = [];

/** A `PushChannel` that delivers only the alarms passed to `emitScriptedAlarm`. */
export const scriptedPushChannel: PushChannel = {
  async register(alarmTypes) {
    registeredTypes = alarmTypes;
  },
  async unregister() {
    registeredTypes = [];
  },
  onAlarm(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** Returns false, and delivers nothing, if the app has not registered for `alarm.type`. */
export function emitScriptedAlarm(alarm: Alarm): boolean {
  if (!registeredTypes.includes(alarm.type)) return false;
  handlers.forEach((handler) => handler(alarm));
  return true;
}
