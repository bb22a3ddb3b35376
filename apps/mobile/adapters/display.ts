import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import type { Display } from '../src/platform';

export const display: Display = {
  setKeepAwake(enabled) {
    if (enabled) activateKeepAwake();
    else deactivateKeepAwake();
  },

  setLandscapeLock: (locked) => (locked ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()),
};
