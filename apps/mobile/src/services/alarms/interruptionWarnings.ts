import { AppState } from 'react-native';
import { getPlatform } from '../../platform';
import { runInBackground } from '../appLog';
import { feedStore, subscribeToFeed } from '../eventFeed';
import { sessionStore } from '../session';
import { areNotificationsEnabled } from './notificationPreferences';
import { getWarningText } from './warningText';

// Longer than a handover between Wi-Fi and mobile data, or a server restart.
const FEED_DOWN_WARNING_DELAY_MS = 30_000;

function showWarningIfInBackground(reason: 'feedDown' | 'signedOut'): void {
  // In the foreground, the connection banner or Sign-in already says it.
  if (AppState.currentState === 'active' || !areNotificationsEnabled()) return;
  runInBackground('Showing a warning', getPlatform().notifier.showWarning(getWarningText(reason)));
}

function clearWarning(): void {
  runInBackground('Clearing the warning', getPlatform().notifier.clearWarning());
}

/** Posts a notification when alarms stop in the background: the feed is down, or the session ended. */
export function startInterruptionWarnings(): () => void {
  let warningTimer: ReturnType<typeof setTimeout> | undefined;

  function restartWarningTimer(): void {
    clearTimeout(warningTimer);
    if (!feedStore.getState().isDown) return;
    warningTimer = setTimeout(
      () => showWarningIfInBackground('feedDown'),
      FEED_DOWN_WARNING_DELAY_MS,
    );
  }

  const appStateSubscription = AppState.addEventListener('change', restartWarningTimer);
  const unsubscribers = [
    subscribeToFeed('feed.ready', clearWarning),
    feedStore.subscribe(({ isDown }, previous) => {
      if (isDown !== previous.isDown) restartWarningTimer();
    }),
  ];

  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(warningTimer);
    if (sessionStore.getState().wasEndedByServer) showWarningIfInBackground('signedOut');
    else clearWarning();
  };
}
