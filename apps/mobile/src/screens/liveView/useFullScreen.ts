import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getPlatform } from '../../platform';
import { runInBackground } from '../../services/appLog';

function setLandscapeLock(locked: boolean): void {
  runInBackground('Setting the landscape lock', getPlatform().display.setLandscapeLock(locked));
}

/** Full screen forces landscape, but only while this screen is in front. */
export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return;
      setLandscapeLock(true);
      return () => setLandscapeLock(false);
    }, [isFullScreen]),
  );

  return { isFullScreen, setIsFullScreen };
}
