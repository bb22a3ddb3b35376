import {
  PATROL,
  type MoveCommand,
  type SteeringSettings,
  type SteeringState,
  type TourState,
} from '@tiltwatch/contracts';
import { isCameraError } from '../cameras/cameraError';
import { ApiError } from '../http/apiError';
import type { Clock, Timer } from '../runtime/clock';
import { CameraMotion } from './cameraMotion';
import { HoldTracker, type Operator } from './holdTracker';
import type { PtzDriver } from './motorQueue';
import type { PresetRecord } from './presetQueries';
import type { TourRecord } from './steeringQueries';
import { Tour } from './tour';

interface SteeredCamera {
  readonly id: string;
  readonly driver: PtzDriver;
  readonly isOnline: boolean;
  readonly isAssigned: boolean;
}

export interface StoredSteering {
  presets: PresetRecord[];
  tour: TourRecord;
  settings: SteeringSettings;
}

export interface SteeringListener {
  onSteeringChange(): void;
  onTourChange(): void;
  onMotionChange(isMoving: boolean): void;
  /** Runs before each travel, and throws to prevent it. */
  verifySlot(token: string): Promise<void>;
  /** `signal` aborts when the camera next moves. */
  onArrival(preset: PresetRecord, signal: AbortSignal): void;
  /** Must store the loss, and pass the new list to `setPresets`. */
  onPresetLost(preset: PresetRecord): Promise<void>;
  /** A command failed that no request was waiting for. */
  onCommandError(error: unknown): void;
}

const selectPatrolPoints = (presets: PresetRecord[]) =>
  presets.filter(({ kind }) => kind === 'patrol');

/** The one owner of a camera's motor. docs/steering.md has its states and timings. */
export class SteeringController {
  private readonly motion: CameraMotion;
  private readonly holds: HoldTracker;
  private readonly tour: Tour;
  private presets: PresetRecord[];
  private settings: SteeringSettings;
  private idleTimer: Timer | null = null;
  private wasOnline: boolean | null = null;
  /** An edit can finish after `close`, and must then start no timer. */
  private isClosed = false;

  constructor(
    private readonly camera: SteeredCamera,
    private readonly clock: Clock,
    private readonly listener: SteeringListener,
    stored: StoredSteering,
  ) {
    this.presets = stored.presets;
    this.settings = stored.settings;
    this.motion = new CameraMotion(() => camera.driver, clock, listener);
    this.holds = new HoldTracker(clock, {
      onHoldTimeout: () => this.stopInBackground(),
      onOwnerChange: listener.onSteeringChange,
    });
    const tourHost = {
      isOnline: () => camera.isOnline,
      travelToPoint: this.travelToPreset.bind(this),
      onChange: listener.onTourChange,
    };
    this.tour = new Tour(clock, tourHost, selectPatrolPoints(stored.presets), stored.tour);
  }

  /** Ends any move that an earlier server left running, then continues a stored tour. */
  start(): void {
    this.stopInBackground();
    this.restartIdleTimer();
    this.handleCameraChange();
  }

  getSteeringState(): SteeringState {
    return { deviceId: this.camera.id, steeredBy: this.holds.owner, settings: this.settings };
  }

  getTourState(): TourState {
    return { deviceId: this.camera.id, ...this.tour.getState() };
  }

  getPresets(): PresetRecord[] {
    return this.presets;
  }

  async moveCamera(operator: Operator, command: MoveCommand): Promise<void> {
    if (!this.holds.acceptMove(operator, command)) return;
    this.recordManualInput(operator);
    await this.motion.move(command, this.settings);
  }

  async stopHold(operator: Operator, holdId: string): Promise<void> {
    if (this.holds.acceptStop(operator, holdId)) await this.motion.stop();
  }

  /** Resolves when the camera departs, so that the caller does not wait for the whole travel. */
  async goToPreset(operator: Operator, preset: PresetRecord): Promise<void> {
    requireCameraToken(preset);
    this.holds.claimCamera(operator);
    this.recordManualInput(operator);
    await new Promise<void>(
      (resolve, reject) => void this.travelToPreset(preset, resolve).catch(reject),
    );
  }

  startTour(operator: Operator, options: { resume: boolean }): void {
    if (this.tour.isRunning) return;
    if (!this.camera.isOnline) throw new ApiError('device_offline', 'The device is offline.');
    if (!this.tour.hasEnoughPoints) {
      throw new ApiError(
        'tour_needs_points',
        `A tour needs at least ${PATROL.minTourPointCount} patrol points.`,
      );
    }
    this.holds.assertAvailable(operator);
    if (this.holds.isHeld) this.holds.claimCamera(operator);
    this.tour.start(options);
  }

  stopTour(operator: Operator): void {
    if (!this.tour.isRunning) return;
    this.tour.stop('switched_off', operator.username);
    this.stopInBackground();
    this.restartIdleTimer();
  }

  setPresets(presets: PresetRecord[]): void {
    this.presets = presets;
    if (!this.isClosed) this.tour.setPoints(selectPatrolPoints(presets));
  }

  setSettings(settings: SteeringSettings): void {
    this.settings = settings;
    if (!this.isClosed) this.restartIdleTimer();
    this.listener.onSteeringChange();
  }

  handleCameraChange(): void {
    if (!this.camera.isAssigned) this.tour.stop('device_deleted');
    if (this.camera.isOnline === this.wasOnline) return;
    this.wasOnline = this.camera.isOnline;
    this.tour.repeatStep();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.idleTimer?.cancel();
    this.holds.close();
    this.tour.close();
    return this.motion.close();
  }

  private async travelToPreset(
    preset: PresetRecord,
    onDeparture: () => void = () => undefined,
  ): Promise<void> {
    try {
      await this.motion.travelToPreset(requireCameraToken(preset), {
        onDeparture,
        onArrival: (signal) => this.listener.onArrival(preset, signal),
      });
    } catch (error) {
      if (isCameraError(error, 'preset_missing')) await this.listener.onPresetLost(preset);
      throw error;
    }
  }

  private recordManualInput(operator: Operator): void {
    this.tour.stop('manual_input', operator.username);
    this.restartIdleTimer();
  }

  private stopInBackground(): void {
    this.motion.stop().catch(this.listener.onCommandError);
  }

  private restartIdleTimer(): void {
    this.idleTimer?.cancel();
    if (this.settings.idleAction === 'stay') return;
    this.idleTimer = this.clock.setTimeout(
      () => this.runIdleAction(),
      this.settings.idleMinutes * 60_000,
    );
  }

  private runIdleAction(): void {
    if (this.tour.isRunning || !this.camera.isAssigned) return;
    if (!this.camera.isOnline) return this.restartIdleTimer();

    const { idleAction } = this.settings;
    const home = this.presets.find(({ kind }) => kind === 'home');
    if (idleAction === 'tour' && this.tour.hasEnoughPoints) this.tour.start({ resume: true });
    if (idleAction === 'home' && home)
      this.travelToPreset(home).catch(this.listener.onCommandError);
  }
}

function requireCameraToken({ cameraToken }: PresetRecord): string {
  if (cameraToken === null)
    throw new ApiError('preset_lost', 'The camera has lost this position. Save it again.');
  return cameraToken;
}
