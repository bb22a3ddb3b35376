import { Platform } from 'react-native';
import { iosModules } from './iosModules';

const listeners = new Set<() => void>();

/** Leaves the record-only category that microphone capture sets. Android has no audio session. */
export async function restorePlayback(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await iosModules.TWAudioSession.restorePlayback();
  listeners.forEach((listener) => listener());
}

/** Returns a function that removes `listener`. */
export function addPlaybackRestoredListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
