import { AppState } from 'react-native';
import { i18n } from '../../i18n';
import type { BackgroundService } from '../../platform';
import { runInBackground } from '../appLog';
import { areNotificationsEnabled, preferenceStore } from './notificationPreferences';

/** Runs `service` while any alarm type notifies, so that the feed stays open in the background. */
export function startBackgroundMonitoring(service: BackgroundService): () => void {
  const stopService = () => runInBackground('Stopping the background service', service.stop());

  function updateService(): void {
    // Android 12 and later refuse to start a foreground service from the background.
    if (AppState.currentState !== 'active') return;
    if (!areNotificationsEnabled()) return stopService();
    const text = i18n.t('notifications:monitoring', { returnObjects: true });
    runInBackground('Starting the background service', service.start(text));
  }

  const unsubscribe = preferenceStore.subscribe(updateService);
  const appStateSubscription = AppState.addEventListener('change', updateService);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    stopService();
  };
}
