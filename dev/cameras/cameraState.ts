import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { OutputName } from '@tiltwatch/server/cameras/cameraDriver';
import { systemClock, type Timer } from '@tiltwatch/server/runtime/clock';
import { Motor, ZERO_VECTOR } from './motor';
import type {
  CameraFeatures,
  LoggedRequest,
  Misbehaviour,
  SimulatedCameraOptions,
  SimulatedPreset,
  SimulatedSettings,
} from './types';

const REQUEST_LOG_LIMIT = 2000;

const DEFAULT_FEATURES: CameraFeatures = {
  ptz: true,
  zoom: true,
  maximumPresets: 255,
  snapshots: true,
  talk: true,
  relays: true,
  motion: true,
  sensor: true,
  nightMode: true,
  flip: true,
};

const DEFAULT_SETTINGS: SimulatedSettings = {
  resolution: '1920x1080',
  flip: false,
  nightMode: 'auto',
  motionSensitivity: 50,
  outputLevel: 70,
};

/** A boolean state that the camera reports as an ONVIF property event. */
export type PropertyName = 'motion' | 'sensor' | OutputName;

interface StoredState {
  presets: SimulatedPreset[];
  settings: SimulatedSettings;
}

interface CameraEvents {
  request: [LoggedRequest];
  propertyChange: [PropertyName];
  stallEnd: [];
  reboot: [];
  /** Every connection must be dropped. */
  disconnect: [];
  /** Volatile state must be dropped. */
  powerOff: [];
}

function resolveOptions(options: SimulatedCameraOptions) {
  return {
    port: options.port ?? 0,
    rtspPort: options.rtspPort ?? 0,
    manufacturer: options.manufacturer ?? 'Simulated',
    model: options.model ?? 'PTZ Dome',
    serialNumber: options.serialNumber ?? randomBytes(6).toString('hex').toUpperCase(),
    firmwareVersion: options.firmwareVersion ?? '1.0.0',
    username: options.username ?? 'admin',
    password: options.password ?? 'simulated-camera-password',
    features: { ...DEFAULT_FEATURES, ...options.features },
    quirks: { ...options.quirks },
    clock: options.clock ?? systemClock,
    snapshotDelayMs: options.snapshotDelayMs ?? 0,
    rebootDowntimeMs: options.rebootDowntimeMs ?? 5000,
    label: options.label ?? 'CAM 1',
    stateFile: options.stateFile,
    scene: options.scene,
    video: options.video,
    handleVendorRequest: options.handleVendorRequest,
  };
}

function readStoredState(stateFile?: string | null): StoredState {
  if (stateFile && existsSync(stateFile)) return JSON.parse(readFileSync(stateFile, 'utf8'));
  return { presets: [], settings: DEFAULT_SETTINGS };
}

export function getWallClockMs(): number {
  return performance.timeOrigin + performance.now();
}

/** The state that one camera's ONVIF, snapshot and RTSP handlers share. */
export class CameraState {
  readonly config;
  readonly motor;
  readonly events = new EventEmitter<CameraEvents>().setMaxListeners(0);
  readonly properties = { motion: false, sensor: false, siren: false, light: false };
  readonly counters = {
    snapshots: 0,
    openRtspSessions: 0,
    totalRtspSessions: 0,
    failedLogins: 0,
    reboots: 0,
  };
  readonly login = { digestNonce: randomUUID(), failureCount: 0, lockedUntilMs: -Infinity };
  requests: LoggedRequest[] = [];
  stored: StoredState;
  homePosition = ZERO_VECTOR;
  misbehaviour: Misbehaviour | null = null;
  sirenTimer: Timer | null = null;
  isStalled = false;
  private isOffline = false;
  /** In the future while the camera reboots. */
  private bootTimeMs: number;
  /** The `clock` time at which the camera's own clock read zero. */
  private clockEpochMs = 0;

  constructor(options: SimulatedCameraOptions) {
    this.config = resolveOptions(options);
    this.motor = new Motor(this.config.clock);
    this.stored = readStoredState(options.stateFile);
    this.bootTimeMs = this.config.clock.now();
  }

  updateStoredState(change: Partial<StoredState>): void {
    this.stored = { ...this.stored, ...change };
    const { stateFile } = this.config;
    if (!stateFile) return;
    mkdirSync(dirname(stateFile), { recursive: true });
    writeFileSync(stateFile, JSON.stringify(this.stored));
  }

  updateSettings(change: Partial<SimulatedSettings>): void {
    this.updateStoredState({ settings: { ...this.stored.settings, ...change } });
  }

  removePreset(token: string): void {
    const presets = this.stored.presets.filter((preset) => preset.token !== token);
    this.updateStoredState({ presets });
  }

  setProperty(name: PropertyName, active: boolean): void {
    if (this.properties[name] === active) return;
    this.properties[name] = active;
    this.events.emit('propertyChange', name);
  }

  logRequest(request: LoggedRequest): void {
    this.requests.push(request);
    if (this.requests.length > REQUEST_LOG_LIMIT) this.requests.shift();
    this.events.emit('request', request);
  }

  /** The camera's own clock, `delayMs` from now. */
  getCameraDate(delayMs = 0): Date {
    const { clock, quirks } = this.config;
    return new Date(clock.now() - this.clockEpochMs + (quirks.clockOffsetMs ?? 0) + delayMs);
  }

  getAdvertisedUrl(scheme: 'http' | 'rtsp', path: string): string {
    const { port, rtspPort, quirks } = this.config;
    // The inner address is on loopback too, so a client that trusts it sends nothing off the host.
    if (quirks.advertisesInnerAddress) return `${scheme}://127.0.0.2:${rtspPort}${path}`;
    return `${scheme}://127.0.0.1:${scheme === 'http' ? port : rtspPort}${path}`;
  }

  isOnline(): boolean {
    return !this.isOffline && this.config.clock.now() >= this.bootTimeMs;
  }

  isCalibrating(): boolean {
    const { clock, quirks } = this.config;
    return clock.now() < this.bootTimeMs + (quirks.calibrationMs ?? 0);
  }

  setOffline(offline: boolean): void {
    this.isOffline = offline;
    if (offline) this.events.emit('disconnect');
    else this.bootTimeMs = Math.min(this.bootTimeMs, this.config.clock.now());
  }

  powerOff(): void {
    this.events.emit('disconnect');
    this.events.emit('powerOff');
    this.motor.stopMove();
    this.sirenTimer?.cancel();
    this.properties.siren = false;
    this.properties.light = false;
  }

  reboot(downtimeMs = this.config.rebootDowntimeMs): void {
    const { clock, quirks } = this.config;
    this.powerOff();
    this.counters.reboots += 1;
    this.login.digestNonce = randomUUID();
    this.bootTimeMs = clock.now() + downtimeMs;
    if (quirks.resetsClockOnReboot) this.clockEpochMs = clock.now();
    this.events.emit('reboot');
  }

  /** Reboots once the reply to the current request has been written. */
  scheduleReboot(): void {
    setImmediate(() => this.reboot());
  }
}
