import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../src/platform';

export const haptics: Haptics = {
  playSelectionFeedback() {
    // On Android, selectionAsync drives the vibrator and ignores the touch feedback setting.
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
    else void selectionAsync();
  },
};
