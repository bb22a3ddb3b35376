export interface SimulatedClip {
  startMs: number;
  durationSec: number;
}

/** What tests and the dev page can set, at start-up or later. */
export interface HubState {
  /** False is a camera out of the hub's range. The hub still answers. */
  channelOnline: boolean;
  /** Lists a second camera on the hub, which shares the SD card. */
  hasSecondChannel: boolean;
  batteryPct: number;
  charging: boolean;
  signalBars: number;
  /** The camera falls asleep after this long without use. */
  idleTimeoutMs: number;
  speakerVolume: number;
  talkVolume: number;
  sdStatus: 'none' | 'ok' | 'formatting' | 'error';
  clips: SimulatedClip[];
  formatDurationMs: number;
  formatFails: boolean;
  availableFirmwareVersion: string | null;
  firmwareDownloadMs: number;
  /** `download` ends without a reboot. `install` reboots into the old version. */
  firmwareFailure: 'download' | 'install' | null;
}

export const DEFAULT_HUB_STATE: HubState = {
  channelOnline: true,
  hasSecondChannel: false,
  batteryPct: 76,
  charging: false,
  signalBars: 3,
  idleTimeoutMs: 30_000,
  speakerVolume: 80,
  talkVolume: 60,
  sdStatus: 'ok',
  clips: [],
  formatDurationMs: 6000,
  formatFails: false,
  availableFirmwareVersion: 'v3.1.0.412',
  firmwareDownloadMs: 9000,
  firmwareFailure: null,
};
