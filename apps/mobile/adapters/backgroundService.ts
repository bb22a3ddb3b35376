import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundService } from '../src/platform';
import { prepareAndroidOptions } from './notificationOptions';

const foregroundService: BackgroundService = {
  async start({ title, body, channelName }) {
    const androidOptions = await prepareAndroidOptions({
      id: 'monitoring',
      name: channelName,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false,
    });
    // The service's type comes from AndroidManifest.xml.
    await notifee.displayNotification({
      id: 'monitoring',
      title,
      body,
      android: { ...androidOptions, asForegroundService: true, ongoing: true },
    });
  },

  stop: () => notifee.stopForegroundService(),
};

export const backgroundService = Platform.OS === 'android' ? foregroundService : null;

/** React Native runs timers in the background only while a task is pending, so it never settles. */
export function registerBackgroundTask(): void {
  notifee.registerForegroundService(() => new Promise(() => {}));
}
