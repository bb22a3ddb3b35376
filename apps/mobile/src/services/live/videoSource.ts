import type { RemoteTrack } from '../../platform';

/** What a video view needs to play a source. */
export type VideoOutput =
  | { kind: 'webrtc'; tracks: readonly RemoteTrack[] }
  | { kind: 'hls'; url: string; onProgress(positionSec: number): void; onError(): void };

export interface VideoListener {
  onOutput(output: VideoOutput): void;
  onSoundDetected(): void;
  onFrame(): void;
  onError(error: unknown): void;
}

/** Plays `url` until `signal` aborts. A rejection counts as `onError`. */
export type PlayVideo = (
  url: string,
  listener: VideoListener,
  signal: AbortSignal,
) => Promise<void>;
