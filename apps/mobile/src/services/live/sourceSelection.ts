import type { SourceKind } from '@tiltwatch/contracts';

const VIDEO_TIMEOUTS_MS = { webrtc: 8000, hls: 30_000 };
/** With no stills to show meanwhile, HLS needs the rest of the first-frame timeout. */
const WEBRTC_TIMEOUT_WITHOUT_STILLS_MS = 5000;
const VIDEO_RETRY_DELAY_MS = 10_000;

export type VideoKind = Exclude<SourceKind, 'stills'>;

/** Which sources of one stream run, and which is on screen. */
export interface SourceSelection {
  /** Best first. Empty until the server has answered. */
  offeredKinds: SourceKind[];
  /** Null until a fresh frame arrives. */
  visibleKind: SourceKind | null;
  /** The video source that is connecting or playing. */
  videoKind: VideoKind | null;
  /** When the next video source is tried. Infinity once video plays. */
  videoDeadlineMs: number;
  /** No video was offered, or all of it has failed. */
  isStillsOnly: boolean;
}

export const EMPTY_SELECTION: SourceSelection = {
  offeredKinds: [],
  visibleKind: null,
  videoKind: null,
  videoDeadlineMs: Infinity,
  isStillsOnly: false,
};

/** Moves to the next video source. After the last, it waits and starts again from the first. */
export function selectNextVideo(selection: SourceSelection, nowMs: number): SourceSelection {
  const videoKinds = selection.offeredKinds.filter((kind) => kind !== 'stills');
  const nextIndex = selection.videoKind ? videoKinds.indexOf(selection.videoKind) + 1 : 0;
  const videoKind = videoKinds[nextIndex];
  if (!videoKind) {
    const videoDeadlineMs = videoKinds.length > 0 ? nowMs + VIDEO_RETRY_DELAY_MS : Infinity;
    return { ...selection, videoKind: null, videoDeadlineMs, isStillsOnly: true };
  }
  const timeoutMs =
    videoKind === 'webrtc' && !selection.offeredKinds.includes('stills')
      ? WEBRTC_TIMEOUT_WITHOUT_STILLS_MS
      : VIDEO_TIMEOUTS_MS[videoKind];
  return { ...selection, videoKind, videoDeadlineMs: nowMs + timeoutMs };
}

/** Stills run until video is on screen. */
export function isSourceRunning(selection: SourceSelection, kind: SourceKind): boolean {
  if (kind !== 'stills') return kind === selection.videoKind;
  const { offeredKinds, visibleKind } = selection;
  return offeredKinds.includes('stills') && (visibleKind === null || visibleKind === 'stills');
}

export function showSource(selection: SourceSelection, kind: SourceKind): SourceSelection {
  return kind === 'stills'
    ? { ...selection, visibleKind: kind }
    : { ...selection, visibleKind: kind, videoDeadlineMs: Infinity, isStillsOnly: false };
}
