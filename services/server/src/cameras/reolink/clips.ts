import * as z from 'zod';
import type { SdClip } from '../cameraDriver';
import { CameraError } from '../cameraError';
import {
  convertToLocalTime,
  convertToUtc,
  localTimeSchema,
  type TimeSettings,
  timeSettingsSchema,
} from './cameraTime';
import type { ReolinkContext } from './reolinkContext';
import { createListSchema } from './reolinkRequest';

const MAX_SEARCH_DAYS = 31;
const MAX_FILES_PER_DAY = 10_000;
const DAY_MS = 86_400_000;

const fileSchema = z.object({
  name: z.string().min(1),
  StartTime: localTimeSchema,
  EndTime: localTimeSchema,
});
/** `File` is absent on a day without recordings. */
const searchSchema = z.object({
  SearchResult: z.object({ File: createListSchema(fileSchema, MAX_FILES_PER_DAY).default([]) }),
});

function convertFileToClip(file: z.infer<typeof fileSchema>, settings: TimeSettings): SdClip {
  const start = convertToUtc(file.StartTime, settings);
  const end = convertToUtc(file.EndTime, settings);
  // In the hour that repeats when DST ends, only the file name distinguishes the two passes.
  const startMs = file.name.includes('_DST') ? start.earlierMs : start.laterMs;
  const endMs = end.earlierMs >= startMs ? end.earlierMs : end.laterMs;
  return {
    fileName: file.name,
    startAt: new Date(startMs),
    durationSec: Math.max(endMs - startMs, 0) / 1000,
  };
}

/** Search returns the files of one camera-local day at a time. */
function listLocalDays(from: Date, to: Date, settings: TimeSettings) {
  const days = [];
  let cursorMs = from.getTime();
  while (cursorMs < to.getTime()) {
    const localTime = convertToLocalTime(cursorMs, settings);
    const start = { ...localTime, hour: 0, min: 0, sec: 0 };
    const end = { ...localTime, hour: 23, min: 59, sec: 59 };
    days.push({ start, end });
    cursorMs = convertToUtc(end, settings).laterMs + 1000;
  }
  return days;
}

/** Returns the clips that start at or after `from` and before `to`, oldest first. */
export async function searchClips(
  { client, connection: { channel } }: ReolinkContext,
  from: Date,
  to: Date,
): Promise<SdClip[]> {
  if (to.getTime() - from.getTime() > MAX_SEARCH_DAYS * DAY_MS) {
    throw new CameraError('unsupported', `A clip search spans at most ${MAX_SEARCH_DAYS} days.`);
  }
  const settings = await client.sendCommand({ name: 'GetTime', valueSchema: timeSettingsSchema });

  // A clip that spans midnight can be listed on both days.
  const clipsByName = new Map<string, SdClip>();
  for (const { start, end } of listLocalDays(from, to, settings)) {
    const { SearchResult: result } = await client.sendCommand({
      name: 'Search',
      param: {
        Search: { channel, onlyStatus: 0, streamType: 'main', StartTime: start, EndTime: end },
      },
      valueSchema: searchSchema,
    });
    for (const file of result.File) clipsByName.set(file.name, convertFileToClip(file, settings));
  }
  return [...clipsByName.values()]
    .filter(({ startAt }) => startAt >= from && startAt < to)
    .sort((first, second) => first.startAt.getTime() - second.startAt.getTime());
}
