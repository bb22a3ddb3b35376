import type { Readable } from 'node:stream';
import { idSchema } from '@tiltwatch/contracts';
import * as z from 'zod';
import type { Camera } from '../../devices/camera';
import { ApiError } from '../../http/apiError';
import type { TimeRange } from '../localDay';

const sourceNameSchema = z.enum(['sd', 'server']);
type ClipSourceName = z.infer<typeof sourceNameSchema>;

export interface ClipKey {
  deviceId: string;
  sourceName: ClipSourceName;
  startMs: number;
}

export interface Clip extends ClipKey {
  /** Grows while the clip is still being recorded. */
  durationSec: number;
}

export interface SourceClip extends Clip {
  /** The source's own name for the clip. It never comes from a request, nor goes into a reply. */
  sourceKey: string;
}

export interface ClipSource {
  /** Returns the `limit` oldest clips that start in `range`, oldest first. */
  listClips(camera: Camera, range: TimeRange, limit: number): Promise<SourceClip[]>;
  /** Returns the clip as MP4. */
  openClip(camera: Camera, clip: SourceClip, signal: AbortSignal): Promise<Readable>;
}

export type ClipSources = Record<ClipSourceName, ClipSource>;

export const createClipNotFoundError = () =>
  new ApiError('not_found', 'No such recording on this account.');

const integerSchema = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform(Number);
const clipIdPartsSchema = z.tuple([idSchema, sourceNameSchema, integerSchema]);

export function formatClipId({ deviceId, sourceName, startMs }: ClipKey): string {
  return `${deviceId}_${sourceName}_${startMs}`;
}

export function parseClipId(clipId: string): ClipKey | null {
  const parts = clipIdPartsSchema.safeParse(clipId.split('_'));
  if (!parts.success) return null;
  const [deviceId, sourceName, startMs] = parts.data;
  return { deviceId, sourceName, startMs };
}

/** Holds the duration, so that the Range requests of one playback all read the same file. */
export function formatClipName(clip: Clip): string {
  return `${formatClipId(clip)}_${clip.durationSec}.mp4`;
}

export function parseClipName(clipName: string): Clip | null {
  const [, clipId = '', durationSec] = /^(.+)_(\d+)\.mp4$/.exec(clipName) ?? [];
  const key = parseClipId(clipId);
  return key && { ...key, durationSec: Number(durationSec) };
}
