import type { Readable } from 'node:stream';
import type { AlarmType, Capability, NightMode, PtzVector, SdStatus } from '@tiltwatch/contracts';

export type DriverKind = 'onvif' | 'reolink';

/** What the administrator gave. A driver contacts no other host. */
export interface CameraConnection {
  /** The ONVIF device service, such as `http://192.168.1.20/onvif/device_service`. */
  url: string;
  username: string;
  password: string;
  /** The zero-based video source on a hub or recorder. */
  channel: number;
  /** Replaces the RTSP port that the camera names. */
  rtspPort: number | null;
  /** The origin of the vendor's HTTP API on the same host. */
  vendorApiUrl: string | null;
  sirenRelayToken: string | null;
  lightRelayToken: string | null;
}

export interface CameraDescription {
  manufacturer: string;
  model: string;
  serialNumber: string;
  firmwareVersion: string;
  /** Only what this driver can carry out. */
  capabilities: Capability[];
  alarmTypes: AlarmType[];
  relayTokens: string[];
  canUpdateFirmware: boolean;
}

/** An absent field is unknown for now: the last known value stands. */
export interface CameraStatus {
  asleep: boolean;
  batteryPct?: number;
  charging?: boolean;
  signalBars?: number;
  sdStatus?: SdStatus;
}

export interface PtzStatus {
  /** In the camera's own units, which are good for comparison only. Null if not reported. */
  position: PtzVector | null;
  /** 0 is widest and 1 is narrowest. Null if not reported. */
  zoomLevel: number | null;
  /** Null if not reported. Some cameras report true forever. */
  moving: boolean | null;
}

export interface CameraPreset {
  token: string;
  /** Whether its name came from `savePreset`. Always false on a camera that keeps no names. */
  hasGeneratedName: boolean;
}

/** A field that the camera does not support is absent. */
export interface CameraSettings {
  resolution?: string;
  resolutionOptions?: string[];
  flip?: boolean;
  nightMode?: NightMode;
  /** 1 to 5. */
  motionSensitivity?: number;
}

export type OutputName = 'siren' | 'light';

export type CameraEvent =
  | {
      kind: 'alarm';
      type: AlarmType;
      /** Distinguishes the detectors and inputs of one camera. */
      sourceId: string;
      active: boolean;
      /** The state at subscription, which is no alarm. */
      initial: boolean;
    }
  | { kind: 'output'; output: OutputName; on: boolean };

export interface EventSubscription {
  /** Waits for the next events, or returns none after a few seconds. Subscribe again if it throws. */
  pullEvents(signal: AbortSignal): Promise<CameraEvent[]>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** Both are 0 to 100. */
export interface VolumeLevels {
  speaker: number;
  talk: number;
}

export interface TalkChannel {
  /** Queues mono PCM at 8 kHz. The channel encodes it, and paces it in 20 ms packets. */
  writeSamples(samples: Int16Array): void;
  /** Resolves when the channel has ended, from either side. */
  readonly closed: Promise<void>;
  /** Sends what is queued, then tears the channel down. Never rejects. */
  close(): Promise<void>;
}

export interface SdClip {
  /** The camera's own name for the file. */
  fileName: string;
  startAt: Date;
  durationSec: number;
}

export interface SdCardDriver {
  listClips(from: Date, to: Date): Promise<SdClip[]>;
  /** Returns the clip as MP4. */
  downloadClip(fileName: string, signal: AbortSignal): Promise<Readable>;
  /** Resolves once the camera has accepted the command. `getStatus` tells the outcome. */
  formatCard(): Promise<void>;
}

export interface FirmwareDriver {
  /** Returns null when the firmware is current. */
  findAvailableVersion(): Promise<string | null>;
  startUpdate(): Promise<void>;
  /** Returns null when no download is under way. The camera reboots to install. */
  getDownloadPct(): Promise<number | null>;
}

/**
 * One camera. Every call has a deadline and a size limit, and fails only with a `CameraError`.
 * A call that the camera cannot carry out fails as `unsupported`.
 */
export interface CameraDriver {
  /** Asks the camera afresh what it is and supports. May wake a battery camera. */
  describeCamera(): Promise<CameraDescription>;
  /** A cheap authenticated check that throws if the camera is offline. Never wakes a battery camera. */
  getStatus(): Promise<CameraStatus>;
  /** Returns a whole JPEG. */
  takeSnapshot(signal?: AbortSignal): Promise<Buffer>;
  /** Returns the RTSP URL with the login in it. Never log it. */
  getStreamUrl(): Promise<string>;
  requestKeyframe(): Promise<void>;

  /**
   * Starts a continuous move, with a deadline of 1 s. Each axis is -1 to 1 of the camera's top speed,
   * and any non-zero value turns the motor. Returns the timeout that the camera was given, if any.
   */
  startMove(velocity: PtzVector): Promise<{ timeoutMs: number | null }>;
  /** Sends Stop and zero velocity. Resolves once the camera has answered both and accepted either. */
  stopMove(): Promise<void>;
  getPtzStatus(): Promise<PtzStatus>;
  /** Saves the position, over `token` if one is given. Returns the token that the camera chose. */
  savePreset(token: string | null): Promise<string>;
  /** Returns none if the camera refuses to list them. Some cameras also list their empty slots. */
  listPresets(): Promise<CameraPreset[]>;
  /** Resolves once the camera has accepted the command, which is before it arrives. */
  goToPreset(token: string): Promise<void>;

  subscribeToEvents(): Promise<EventSubscription>;
  getOutputs(): Promise<Partial<Record<OutputName, boolean>>>;
  setOutput(output: OutputName, on: boolean): Promise<void>;
  /** A level that the camera does not have is absent. */
  getVolume(): Promise<Partial<VolumeLevels>>;
  setVolume(levels: Partial<VolumeLevels>): Promise<void>;
  openTalkChannel(): Promise<TalkChannel>;

  getSettings(): Promise<CameraSettings>;
  updateSettings(change: Omit<CameraSettings, 'resolutionOptions'>): Promise<void>;
  reboot(): Promise<void>;

  /** Absent where the protocol has no such commands. */
  readonly sdCard?: SdCardDriver;
  readonly firmware?: FirmwareDriver;

  /** Ends every connection and pending call. Never rejects. */
  close(): Promise<void>;
}
