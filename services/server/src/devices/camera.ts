import { isDeepStrictEqual } from 'node:util';
import {
  buildPath,
  endpoints,
  hasCapability,
  isWithinWorkingHours,
  SNAPSHOT_CAPABILITY,
  type Capability,
  type Device,
} from '@tiltwatch/contracts';
import type { CameraDriver } from '../cameras/cameraDriver';
import { isCameraError } from '../cameras/cameraError';
import { createCameraDriver } from '../cameras/connectCamera';
import { getLocalTime, SERVER_TIME_ZONE } from '../runtime/localTime';
import type { Logger } from '../runtime/logger';
import { createTaskGroup, type TaskGroup } from '../runtime/taskGroup';
import type { CoreServices } from '../serverContext';
import { decryptConnection, type DeviceRecord } from './deviceQueries';
import type { DeviceStatus } from './statusQueries';
import { getDeviceThumbnailKey, resizeJpeg } from './thumbnails';

const THUMBNAIL_WIDTH = 640;

/** What the server is doing with the camera. Each feature restores its own flag at start-up. */
interface CameraActivity {
  touring: boolean;
  formatting: boolean;
  rebooting: boolean;
}

/** The live state of one device: its stored record, last known status and driver. */
export class Camera {
  readonly id: string;
  readonly logger: Logger;
  /** Closes when the device is erased or the server stops. */
  readonly tasks: TaskGroup;
  /** Replaced when the address or login changes, so read it at each use. */
  driver: CameraDriver;
  private activity: CameraActivity = { touring: false, formatting: false, rebooting: false };
  private readonly thumbnailUrl: string;
  private lastUsedAtMs: number;

  constructor(
    private readonly services: CoreServices,
    public record: DeviceRecord,
    public status: DeviceStatus,
  ) {
    this.id = record.id;
    this.thumbnailUrl = buildPath(endpoints.getDeviceThumbnail, { deviceId: record.id });
    this.logger = services.logger.child({ deviceId: record.id });
    this.tasks = createTaskGroup(services.clock, this.logger);
    this.driver = this.createDriver();
    this.lastUsedAtMs = services.clock.now();
  }

  get isAssigned(): boolean {
    return this.record.historyFrom !== null;
  }

  get isOnline(): boolean {
    return this.status.online && !this.activity.rebooting;
  }

  get timeZone(): string {
    return this.record.timeZone ?? SERVER_TIME_ZONE;
  }

  get hasSnapshots(): boolean {
    return this.hasCapability(SNAPSHOT_CAPABILITY);
  }

  hasCapability(capability: Capability): boolean {
    return hasCapability(this.record.description, capability);
  }

  isWithinWorkingHours(): boolean {
    const { day, time } = getLocalTime(this.services.clock.now(), this.timeZone);
    return isWithinWorkingHours(this.record.workingHours, day, time);
  }

  toDevice(): Device {
    const { id, record, status, activity } = this;
    return {
      id,
      name: record.name,
      model: record.description.model,
      online: this.isOnline,
      asleep: this.isOnline && status.asleep,
      touring: activity.touring,
      batteryPct: status.batteryPct,
      charging: status.charging,
      signalBars: status.signalBars,
      firmwareVersion: record.description.firmwareVersion,
      capabilities: record.description.capabilities,
      thumbnailUrl: status.thumbnailAt && this.thumbnailUrl,
      thumbnailAt: status.thumbnailAt?.toISOString() ?? null,
      sdStatus: activity.formatting ? 'formatting' : status.sdStatus,
      lastSeenAt: status.lastSeenAt.toISOString(),
    };
  }

  /** Restarts the idle timeout of a battery camera. Call it when a user watches or commands it. */
  markUsed(): void {
    this.lastUsedAtMs = this.services.clock.now();
  }

  /** Whether work that no user asked for may use the camera now, without waking it or keeping it awake. */
  async allowsBackgroundWork(): Promise<boolean> {
    if (!this.isAssigned || !this.isOnline) return false;
    if (!this.hasCapability('sleep')) return true;
    if (this.isSleepDue()) return false;
    // It may have fallen asleep since the last check.
    return (await this.refreshStatus()) && !this.status.asleep;
  }

  /** Asks the camera for its status, without waking it. Returns whether it answered. */
  async refreshStatus(): Promise<boolean> {
    try {
      const report = await this.driver.getStatus();
      this.updateStatus({
        online: true,
        asleep: report.asleep,
        batteryPct: report.batteryPct ?? this.status.batteryPct,
        charging: report.charging ?? this.status.charging,
        signalBars: report.signalBars ?? this.status.signalBars,
        sdStatus: report.sdStatus ?? this.status.sdStatus,
        lastSeenAt: new Date(this.services.clock.now()),
      });
      return true;
    } catch (error) {
      if (!isCameraError(error)) throw error;
      if (this.status.online)
        this.logger.warn({ kind: error.kind, reason: error.message }, 'Status check failed');
      return false;
    }
  }

  /** For optional work. Logs a `CameraError` under `taskName`, and returns null in its place. */
  async ignoreCameraError<Value>(
    taskName: string,
    task: () => Promise<Value>,
  ): Promise<Value | null> {
    try {
      return await task();
    } catch (error) {
      if (!isCameraError(error)) throw error;
      this.logger.debug(
        { task: taskName, kind: error.kind, reason: error.message },
        'Camera call failed',
      );
      return null;
    }
  }

  /** Returns null if the camera has no snapshots, or must be left alone. */
  async takeBackgroundSnapshot(): Promise<Buffer | null> {
    if (!this.hasSnapshots || !(await this.allowsBackgroundWork())) return null;
    return this.driver.takeSnapshot(this.tasks.signal);
  }

  async saveThumbnail(snapshot: Buffer): Promise<void> {
    await this.services.images.writeImage(
      getDeviceThumbnailKey(this.id),
      await resizeJpeg(snapshot, THUMBNAIL_WIDTH),
    );
    this.updateStatus({ thumbnailAt: new Date(this.services.clock.now()) });
  }

  updateStatus(change: Partial<DeviceStatus>): void {
    const previous = this.status;
    this.status = { ...previous, ...change };
    // lastSeenAt moves at every check, and is not worth an event to every app by itself.
    if (!isDeepStrictEqual({ ...this.status, lastSeenAt: previous.lastSeenAt }, previous))
      this.emitChange();
  }

  updateActivity(change: Partial<CameraActivity>): void {
    const previous = this.activity;
    this.activity = { ...previous, ...change };
    if (!isDeepStrictEqual(this.activity, previous)) this.emitChange();
  }

  applyRecord(record: DeviceRecord): void {
    const { secrets } = this.services;
    const canKeepDriver =
      record.driverKind === this.record.driverKind &&
      isDeepStrictEqual(
        decryptConnection(record, secrets),
        decryptConnection(this.record, secrets),
      );
    if (!this.isAssigned) this.markUsed();
    this.record = record;
    if (!canKeepDriver) {
      void this.driver.close();
      this.driver = this.createDriver();
    }
    this.emitChange();
  }

  private isSleepDue(): boolean {
    switch (this.record.sleepMode) {
      case 'never':
        return false;
      case 'idle':
        return this.services.clock.now() - this.lastUsedAtMs >= this.record.sleepIdleSec * 1000;
      case 'schedule':
        return !this.isWithinWorkingHours();
    }
  }

  private createDriver(): CameraDriver {
    const { secrets, clock } = this.services;
    return createCameraDriver(
      this.record.driverKind,
      decryptConnection(this.record, secrets),
      clock,
    );
  }

  private emitChange(): void {
    this.services.events.emit('camera.changed', this.toDevice());
  }
}
