import type { IncomingHttpHeaders } from 'node:http';
import type { NightMode, PtzVector } from '@tiltwatch/contracts';
import type { OutputName } from '@tiltwatch/server/cameras/cameraDriver';
import type { Clock } from '@tiltwatch/server/runtime/clock';
import type { Quirks } from './quirks';
import type { SceneName } from './scene';

/** The defaults describe a full PTZ dome: every boolean is true. */
export interface CameraFeatures {
  /** Pan and tilt. */
  ptz: boolean;
  zoom: boolean;
  maximumPresets: number;
  snapshots: boolean;
  /** The speaker, its output level and the RTSP backchannel. */
  talk: boolean;
  /** The siren and light relays, named in `RELAY_TOKENS`. */
  relays: boolean;
  /** Motion events and their sensitivity. */
  motion: boolean;
  sensor: boolean;
  nightMode: boolean;
  flip: boolean;
}

export interface VideoOptions {
  codec: 'h264' | 'h265';
  bFrames?: boolean;
  /** Keeps ffmpeg running with no RTSP client, so that its start-up time is in no measurement. */
  alwaysRunning?: boolean;
}

export interface HttpRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  receivedAtMs: number;
}

export interface HttpReply {
  /** The default is 200. */
  status?: number;
  contentType: string;
  headers?: Record<string, string>;
  body: string | Buffer;
}

export interface SimulatedCameraOptions {
  /** The default for both ports is a free one. */
  port?: number;
  rtspPort?: number;
  manufacturer?: string;
  model?: string;
  /** The default is random, so that two cameras differ. */
  serialNumber?: string;
  firmwareVersion?: string;
  username?: string;
  password?: string;
  features?: Partial<CameraFeatures>;
  quirks?: Quirks;
  /** Drives the motor, timeouts, delays and reboots. Video always runs in real time. */
  clock?: Clock;
  /** A snapshot is captured when its request arrives, and delivered this much later. */
  snapshotDelayMs?: number;
  /** The default is 5000. With `Infinity` the camera stays down until `setOffline(false)`. */
  rebootDowntimeMs?: number;
  /** A JSON file in which presets and settings survive a restart. */
  stateFile?: string | null;
  /** The default, null, serves a small constant JPEG and loads no canvas library. */
  scene?: SceneName | null;
  /** The caption drawn in the picture. */
  label?: string;
  /** Needs ffmpeg. With the default, null, RTSP serves only the backchannel. */
  video?: VideoOptions | null;
  /** Serves `/cgi-bin/api.cgi` and `/api.cgi`, with its own authentication. */
  handleVendorRequest?: ((request: HttpRequest) => HttpReply | Promise<HttpReply>) | null;
}

/** A request that passed authentication, whether or not it then faulted. */
export interface LoggedRequest {
  protocol: 'onvif' | 'snapshot' | 'rtsp';
  /** The ONVIF operation, the RTSP method, or `Snapshot`. */
  operation: string;
  /** For ONVIF: `device`, `media`, `media2`, `ptz`, `imaging`, `analytics` or `events`. */
  service?: string;
  /** Fractional wall-clock milliseconds since the Unix epoch, whatever `clock` is. */
  receivedAtMs: number;
  /** As sent, with 0 for an omitted axis. */
  velocity?: PtzVector;
  timeoutMs?: number;
  presetToken?: string;
  profileToken?: string;
}

export interface CameraCounters {
  snapshots: number;
  /** Stream and backchannel sessions, each counted from its first SETUP. */
  openRtspSessions: number;
  totalRtspSessions: number;
  failedLogins: number;
  reboots: number;
  /** PullPoint subscriptions that have not ended or expired. */
  openSubscriptions: number;
}

export interface SimulatedSettings {
  /** `1920x1080`, `1280x720` or `640x360`. The served picture has a fixed size. */
  resolution: string;
  flip: boolean;
  nightMode: NightMode;
  /** 0 to 100. */
  motionSensitivity: number;
  /** 0 to 100. */
  outputLevel: number;
}

export interface SimulatedPreset {
  token: string;
  name: string;
  position: PtzVector;
}

/** The first three affect every HTTP reply, and the others only replies of that content type. */
export type Misbehaviour =
  'hang' | 'drip' | 'truncate' | `${'broken' | 'huge'}${'Xml' | 'Json' | 'Jpeg'}`;

export interface SimulatedCamera {
  /** The ONVIF device service. */
  readonly url: string;
  /** `http://127.0.0.1:<port>`, which is also the origin of the vendor API. */
  readonly origin: string;
  /** The main stream, with no login in it. */
  readonly rtspUrl: string;
  readonly port: number;
  readonly rtspPort: number;
  readonly username: string;
  readonly password: string;
  readonly serialNumber: string;

  /** Pan and tilt are -1 to 1, with right and up positive. Zoom is 0 to 1. */
  getPosition(): PtzVector;
  /** Ends any move. */
  setPosition(position: Partial<PtzVector>): void;
  /** True while driven, even against an end stop, and for up to 150 ms of `clock` after a stop. */
  isMoving(): boolean;
  /** The continuous move in force. It is zero as soon as a stop or the move timeout applies. */
  getCommandedVelocity(): PtzVector;
  getPresets(): SimulatedPreset[];
  /** Saves a preset as another client would. */
  setPreset(preset: SimulatedPreset): void;
  /** Removes a preset as another client would. */
  removePreset(token: string): void;

  /** The newest 2,000 requests, oldest first, or those of them with the given `operation`. */
  getRequests(operation?: string): LoggedRequest[];
  clearRequests(): void;
  /** Calls `listener` before each request is carried out. Returns the unsubscribe function. */
  onRequest(listener: (request: LoggedRequest) => void): () => void;
  getCounters(): CameraCounters;

  /** A change reaches only existing subscriptions: see `CameraCounters.openSubscriptions`. */
  setMotion(active: boolean): void;
  setSensor(active: boolean): void;
  getOutputs(): Record<OutputName, boolean>;
  /** Switches an output as the camera itself would, with no auto-off. */
  setOutput(output: OutputName, on: boolean): void;

  /** The newest 60 s of backchannel audio, as mono PCM at 8 kHz. */
  getTalkSamples(): Int16Array;
  /** The peak of the newest backchannel packet, 0 to 1. It is 0 once the session ends. */
  getTalkLevel(): number;

  getSettings(): SimulatedSettings;
  updateSettings(change: Partial<SimulatedSettings>): void;
  getFirmwareVersion(): string;
  setFirmwareVersion(version: string): void;

  /** While offline, the camera resets every connection. It keeps its ports. */
  setOffline(offline: boolean): void;
  /** False while offline or rebooting. */
  isOnline(): boolean;
  /** While stalled, snapshots hang and RTP stops, but ONVIF goes on. */
  setStalled(stalled: boolean): void;
  /** `downtimeMs` defaults to the `rebootDowntimeMs` option. */
  reboot(downtimeMs?: number): void;
  /** Calls `listener` as each reboot begins, whatever its cause. */
  onReboot(listener: () => void): void;
  /** Merges `change` into the current quirks. */
  setQuirks(change: Quirks): void;
  setMisbehaviour(misbehaviour: Misbehaviour | null): void;
  close(): Promise<void>;
}
