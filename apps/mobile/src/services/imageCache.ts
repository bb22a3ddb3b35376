import { Image } from 'expo-image';
import * as z from 'zod';
import { runInBackground } from './appLog';
import type { Session } from './session';
import { readStoredValue, writeStoredValue } from './storage';

const CLEAR_PENDING_KEY = 'tiltwatch.imageClearPending';

/** Returns the address and headers of a server image. `version` gives a changed image a new cache key. */
export function getImageSource(
  { serverUrl, vmsToken }: Session,
  url: string,
  version?: string | null,
) {
  return {
    uri: serverUrl + url + (version ? `?v=${encodeURIComponent(version)}` : ''),
    headers: { Authorization: `Bearer ${vmsToken}` },
  };
}

async function deleteCachedImages(): Promise<void> {
  await Image.clearMemoryCache();
  // On Android, expo-image clears nothing and returns false while the app has no activity.
  const isCleared = await Image.clearDiskCache();
  await writeStoredValue(CLEAR_PENDING_KEY, isCleared ? undefined : true);
}

/** expo-image cannot delete single entries, so removing one device's pictures removes them all. */
export function clearImageCache(): void {
  runInBackground('Clearing the image cache', deleteCachedImages());
}

export function retryImageCacheClear(): void {
  void readStoredValue(CLEAR_PENDING_KEY, z.boolean()).then((isPending) => {
    if (isPending) clearImageCache();
  });
}
