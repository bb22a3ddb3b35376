import type { SourceKind, StreamSource } from '@tiltwatch/contracts';
import { logError } from '../appLog';
import type { ConnectionEvent } from './connectionMachine';
import { playHls } from './hlsSource';
import type { VideoKind } from './sourceSelection';
import { requestStream } from './streamRequests';
import type { PlayVideo, VideoListener, VideoOutput } from './videoSource';
import { playWhep } from './whepSource';

const VIDEO_PLAYERS: Record<VideoKind, PlayVideo> = { webrtc: playWhep, hls: playHls };

export interface StillsOutput {
  url: string;
  onFrame(): void;
}

interface VideoPlayback {
  kind: VideoKind;
  controller: AbortController;
  output: VideoOutput | null;
  hasSound: boolean;
}

/** Opens one stream and plays its sources. It reports nothing once closed. */
export class StreamPlayback {
  stills: StillsOutput | null = null;
  video: VideoPlayback | null = null;
  /** Why the server did not open the stream. */
  openError: unknown = null;
  private sources: StreamSource[] = [];
  private isClosed = false;
  private readonly request;
  private readonly listener;

  constructor(
    deviceId: string,
    listener: { onEvent(event: ConnectionEvent): void; onOutputChange(): void },
  ) {
    this.listener = listener;
    this.request = requestStream(deviceId);
    this.request.sources.then(
      (sources) => this.handleOpened(sources),
      (error: unknown) => {
        this.openError = error;
        this.reportEvent({ type: 'openFailed' });
      },
    );
  }

  /** Replaces the video source, unless `kind` already runs. */
  selectVideo(kind: VideoKind | null): void {
    if (kind === (this.video?.kind ?? null)) return;
    this.video?.controller.abort();
    const url = kind && this.findUrl(kind);
    this.video = kind && url ? this.startVideo(kind, url) : null;
  }

  close(): void {
    this.isClosed = true;
    this.selectVideo(null);
    this.request.close();
  }

  private handleOpened(sources: StreamSource[]): void {
    this.sources = sources;
    const url = this.findUrl('stills');
    const onFrame = () => this.reportEvent({ type: 'frameReceived', kind: 'stills' });
    this.stills = url ? { url, onFrame } : null;
    this.reportEvent({ type: 'opened', kinds: sources.map(({ kind }) => kind) });
  }

  private startVideo(kind: VideoKind, url: string): VideoPlayback {
    const controller = new AbortController();
    const { signal } = controller;
    const video: VideoPlayback = { kind, controller, output: null, hasSound: false };
    const videoListener: VideoListener = {
      onOutput: (output) => {
        video.output = output;
        if (!signal.aborted) this.listener.onOutputChange();
      },
      onSoundDetected: () => {
        video.hasSound = true;
      },
      onFrame: () => {
        if (!signal.aborted) this.reportEvent({ type: 'frameReceived', kind });
      },
      onError: (error) => {
        if (signal.aborted) return;
        logError(`Playing ${kind}`, error);
        this.reportEvent({ type: 'videoFailed', kind });
      },
    };
    VIDEO_PLAYERS[kind](url, videoListener, signal).catch(videoListener.onError);
    return video;
  }

  private findUrl(kind: SourceKind): string | undefined {
    return this.sources.find((source) => source.kind === kind)?.url;
  }

  private reportEvent(event: ConnectionEvent): void {
    if (!this.isClosed) this.listener.onEvent(event);
  }
}
