import { getPlatform } from '../../platform';
import { runInBackground } from '../appLog';
import { subscribeToFeed } from '../eventFeed';
import { areNotificationsEnabled, preferenceStore } from './notificationPreferences';
import { getWarningText } from './warningText';

const WATCHDOG_TIMEOUT_MS = 120_000;

function cancelWarning(): void {
  runInBackground('Cancelling the warning', getPlatform().notifier.cancelScheduledWarning());
}

function rescheduleWarning(): void {
  if (!areNotificationsEnabled()) return cancelWarning();
  const text = getWarningText('noHeartbeat');
  const { notifier } = getPlatform();
  runInBackground('Scheduling the warning', notifier.scheduleWarning(text, WATCHDOG_TIMEOUT_MS));
}

/**
 * Schedules a warning with the system, and postpones it at each feed heartbeat. JavaScript timers
 * cannot report a killed process, and they do not advance while the CPU is suspended.
 */
export function startFeedWatchdog(): () => void {
  const unsubscribers = [
    preferenceStore.subscribe(rescheduleWarning),
    subscribeToFeed('feed.ready', rescheduleWarning),
    subscribeToFeed('feed.heartbeat', rescheduleWarning),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelWarning();
  };
}
