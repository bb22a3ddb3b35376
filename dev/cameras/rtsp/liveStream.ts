import type { CameraState } from '../cameraState';
import type { PictureSource } from '../picture';
import { streamAudio } from './microphone';
import type { TrackName } from './sdp';
import { streamVideo } from './videoEncoder';

interface StreamClient {
  sendPacket(track: TrackName, packet: Buffer): void;
}

/** Shares one encoder among all playing RTSP clients. */
export class LiveStream {
  private readonly clients = new Set<StreamClient>();
  private encoding: AbortController | null = null;

  constructor(
    private readonly camera: CameraState,
    private readonly picture: PictureSource,
  ) {}

  addClient(client: StreamClient): void {
    this.clients.add(client);
    this.startEncoding();
  }

  removeClient(client: StreamClient): void {
    this.clients.delete(client);
    if (this.clients.size === 0 && !this.camera.config.video?.alwaysRunning) this.stopEncoding();
  }

  startEncoding(): void {
    const { video } = this.camera.config;
    if (this.encoding || !video) return;
    this.encoding = new AbortController();
    const { signal } = this.encoding;
    streamAudio(this.camera, (packet) => this.broadcastPacket('audio', packet), signal);
    streamVideo(
      video,
      this.picture,
      (packet) => this.broadcastPacket('video', packet),
      signal,
    ).catch((error) => console.error('Simulated camera cannot encode video:', error));
  }

  stopEncoding(): void {
    this.encoding?.abort();
    this.encoding = null;
  }

  private broadcastPacket(track: TrackName, packet: Buffer): void {
    if (this.camera.isStalled) return;
    for (const client of this.clients) client.sendPacket(track, packet);
  }
}
