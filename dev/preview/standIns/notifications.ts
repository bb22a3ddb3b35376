import type { BackgroundService, Notifier } from '../../../apps/mobile/src/platform';
import {
  getPhoneState,
  type PhoneNotification,
  subscribeToPhoneState,
  updatePhoneState,
} from '../phoneState';

function listOtherNotifications(alarmId: string | null): PhoneNotification[] {
  return getPhoneState().notifications.filter((notification) => notification.alarmId !== alarmId);
}

/** As on a phone, a notification without the permission is dropped silently. */
function showNotification(notification: PhoneNotification): void {
  if (getPhoneState().permissions.notifications !== 'granted') return;
  updatePhoneState({
    notifications: [notification, ...listOtherNotifications(notification.alarmId)],
  });
}

export function openNotification({ alarmId }: PhoneNotification): void {
  updatePhoneState({
    foreground: 'app',
    openedAlarmId: alarmId,
    notifications: listOtherNotifications(alarmId),
  });
}

/** Unlike the system's timer, this one ends when the app is closed. */
let warningTimer: ReturnType<typeof setTimeout> | undefined;

export const notifier: Notifier = {
  showAlarm: async ({ id, deviceId }, text) => showNotification({ ...text, alarmId: id, deviceId }),
  showWarning: async (text) => showNotification({ ...text, alarmId: null }),
  clearWarning: async () => updatePhoneState({ notifications: listOtherNotifications(null) }),
  async scheduleWarning(text, delayMs) {
    clearTimeout(warningTimer);
    warningTimer = setTimeout(() => void notifier.showWarning(text), delayMs);
  },
  cancelScheduledWarning: async () => clearTimeout(warningTimer),
  async clearAlarms(keptDeviceIds) {
    const notifications = getPhoneState().notifications.filter(
      ({ deviceId }) => !deviceId || keptDeviceIds?.has(deviceId),
    );
    updatePhoneState({ notifications });
  },
  onAlarmOpened(handler) {
    function deliverOpenedAlarm() {
      const { openedAlarmId } = getPhoneState();
      if (openedAlarmId === null) return;
      updatePhoneState({ openedAlarmId: null });
      handler(openedAlarmId);
    }
    deliverOpenedAlarm();
    return subscribeToPhoneState(deliverOpenedAlarm);
  },
};

export const backgroundService: BackgroundService = {
  start: async () => updatePhoneState({ backgroundServiceRunning: true }),
  stop: async () => updatePhoneState({ backgroundServiceRunning: false }),
};
