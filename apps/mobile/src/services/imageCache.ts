import { Image } from 'expo-image';
import { runInBackground } from './appLog';
import type { Session } from './session';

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

/** expo-image cannot delete single entries, so removing one device's pictures removes them all. */
export function clearImageCache(): void {
  runInBackground(
    'Clearing the image cache',
    Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  );
}
