import { readdir, rm, rmdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { getPathName } from '../../live/mediaMtxClient';
import { getRecordingsDirectory } from '../../live/pathDefaults';
import type { Settings } from '../../runtime/settings';
import { ignoreMissingFile } from '../fileErrors';
import type { TimeRange } from '../localDay';

const MAX_SEGMENT_DURATION_MS = 300_000;
// MediaMTX writes <path name>/<its local date>/<epoch seconds>-<microseconds>.mp4.
const SEGMENT_NAME_PATTERN = /^(\d{10})-(\d{6})\.mp4$/;

interface SegmentFile {
  filePath: string;
  startMs: number;
  /** RFC 3339 with microseconds, by which MediaMTX finds the segment. */
  exactStartAt: string;
}

interface Segment extends SegmentFile {
  durationMs: number;
}

function getDeviceDirectory(settings: Settings, deviceId: string): string {
  return path.join(getRecordingsDirectory(settings.dataDirectory), getPathName(deviceId));
}

async function listFileNames(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory).catch(ignoreMissingFile);
  return fileNames?.sort() ?? [];
}

/** Returns the directories that can hold a segment of the range, whatever MediaMTX's time zone is. */
async function listDayDirectories(
  deviceDirectory: string,
  fromMs: number,
  toMs: number,
): Promise<string[]> {
  return (await listFileNames(deviceDirectory))
    .filter((date) => {
      const utcMidnightMs = Date.parse(date);
      return (
        utcMidnightMs + 2 * millisecondsInDay > fromMs && utcMidnightMs - millisecondsInDay < toMs
      );
    })
    .map((date) => path.join(deviceDirectory, date));
}

function parseSegmentName(directory: string, fileName: string): SegmentFile | null {
  const match = SEGMENT_NAME_PATTERN.exec(fileName);
  if (!match) return null;
  const [, epochSeconds, microseconds] = match;
  const startMs = Number(epochSeconds) * 1000 + Math.floor(Number(microseconds) / 1000);
  return {
    filePath: path.join(directory, fileName),
    startMs,
    exactStartAt: new Date(startMs).toISOString().replace(/\d{3}Z$/, `${microseconds}Z`),
  };
}

/** Returns the files that start in the range, oldest first. */
async function listSegmentFiles(
  deviceDirectory: string,
  fromMs: number,
  toMs: number,
): Promise<SegmentFile[]> {
  const files: SegmentFile[] = [];
  for (const directory of await listDayDirectories(deviceDirectory, fromMs, toMs)) {
    for (const fileName of await listFileNames(directory)) {
      const file = parseSegmentName(directory, fileName);
      if (file && file.startMs >= fromMs && file.startMs < toMs) files.push(file);
    }
  }
  return files.sort((first, second) => first.startMs - second.startMs);
}

/** A segment ends at its last write. The other bounds cover a copy that lost its modification time. */
async function measureDurationMs(
  { filePath, startMs }: SegmentFile,
  nextStartMs = Infinity,
): Promise<number> {
  const stats = await stat(filePath).catch(ignoreMissingFile);
  if (!stats?.size) return 0;
  return Math.min(stats.mtimeMs - startMs, nextStartMs - startMs, MAX_SEGMENT_DURATION_MS);
}

/** Returns the `limit` oldest non-empty segments that start in the range. */
export async function listSegments(
  settings: Settings,
  deviceId: string,
  { from, to }: TimeRange,
  limit: number,
): Promise<Segment[]> {
  const files = await listSegmentFiles(
    getDeviceDirectory(settings, deviceId),
    from.getTime(),
    to.getTime(),
  );
  const segments: Segment[] = [];
  for (const [index, file] of files.entries()) {
    if (segments.length === limit) break;
    const durationMs = await measureDurationMs(file, files[index + 1]?.startMs);
    if (durationMs > 0) segments.push({ ...file, durationMs });
  }
  return segments;
}

export async function countSegments(settings: Settings, deviceId: string): Promise<number> {
  const files = await listSegmentFiles(getDeviceDirectory(settings, deviceId), 0, Infinity);
  return files.length;
}

export async function deleteSegmentsBefore(
  settings: Settings,
  deviceId: string,
  before: Date,
): Promise<void> {
  const deviceDirectory = getDeviceDirectory(settings, deviceId);
  const latestStartMs = before.getTime() - MAX_SEGMENT_DURATION_MS;
  for (const { filePath } of await listSegmentFiles(deviceDirectory, 0, latestStartMs)) {
    await rm(filePath, { force: true });
  }
  for (const directory of await listDayDirectories(deviceDirectory, 0, latestStartMs)) {
    if ((await listFileNames(directory)).length === 0) await rmdir(directory);
  }
}

export function deleteAllSegments(settings: Settings, deviceId: string): Promise<void> {
  return rm(getDeviceDirectory(settings, deviceId), { recursive: true, force: true });
}
