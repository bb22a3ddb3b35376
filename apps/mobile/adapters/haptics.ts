import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../src/platform';
import { runInBackground } from '../src/services/appLog';

export const haptics: Haptics = {
  playSelectionFeedback() {
    // On Android, selectionAsync drives the vibrator and ignores the touch feedback setting.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    runInBackground('Playing haptic feedback', feedback);
  },
};
