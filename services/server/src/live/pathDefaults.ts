import path from 'node:path';
import * as z from 'zod';
import type { MediaMtxClient } from './mediaMtxClient';

const appliedDefaultsSchema = z.object({ recordPath: z.string() });

export function getRecordingsDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'recordings');
}

/** The MediaMTX settings that every camera's path shares. */
export function getPathDefaults(dataDirectory: string) {
  return {
    rtspTransport: 'tcp',
    sourceOnDemandCloseAfter: '1s',
    // %s is Unix time, which stays unambiguous when the clocks go back.
    recordPath: path.join(getRecordingsDirectory(dataDirectory), '%path/%Y-%m-%d/%s-%f'),
    recordFormat: 'fmp4',
    // A segment runs on to the next keyframe, and must stay within five minutes.
    recordSegmentDuration: '4m50s',
    recordDeleteAfter: '0s',
  };
}

export type PathDefaults = ReturnType<typeof getPathDefaults>;

/** Lets MediaMTX also play back the recordings of a camera that has no path, such as an offline one. */
export async function applyPathDefaults(client: MediaMtxClient, defaults: PathDefaults) {
  const reply = await client.callApi('GET', '/v3/config/pathdefaults/get');
  if (appliedDefaultsSchema.parse(reply).recordPath === defaults.recordPath) return;
  await client.callApi('PATCH', '/v3/config/pathdefaults/patch', defaults);
}
