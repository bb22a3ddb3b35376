import type { MoveCommand, SteeringSettings } from '@tiltwatch/contracts';
import type { Clock } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import { readPtzStatus, waitUntilSettled } from './arrival';
import { MotorQueue, type PtzDriver } from './motorQueue';
import { calculateVelocity } from './velocity';

const ARRIVAL_TIMEOUT_MS = 15_000;

interface MotionHost {
  verifySlot(token: string): Promise<void>;
  onMotionChange(isMoving: boolean): void;
}

interface TravelListener {
  /** The camera has accepted the command, or a newer motion has replaced it. */
  onDeparture(): void;
  onArrival(signal: AbortSignal): void;
}

/** Carries out one motion at a time: each move, stop or travel replaces the one before it. */
export class CameraMotion {
  private readonly motor: MotorQueue;
  private currentMotion = new AbortController();
  private isMoving = false;
  private zoomLevel = 0;

  private readonly readZoomLevel = coalesceCalls(async () => {
    // Without a reading the last level stands. The move itself reports a camera that has failed.
    const status = await readPtzStatus(this.getDriver()).catch(() => null);
    this.zoomLevel = status?.zoomLevel ?? this.zoomLevel;
  });

  constructor(
    private readonly getDriver: () => PtzDriver,
    private readonly clock: Clock,
    private readonly host: MotionHost,
  ) {
    this.motor = new MotorQueue(getDriver, clock);
  }

  /** Uses the last known zoom level, so that a move never waits for a status request. */
  async move(command: MoveCommand, settings: SteeringSettings): Promise<void> {
    const mayHaveZoomed = !this.isMoving || command.zoom !== 0;
    this.replaceMotion();
    this.setMoving(true);
    await this.motor.setVelocity(calculateVelocity(command, settings, this.zoomLevel));
    if (mayHaveZoomed) void this.readZoomLevel();
  }

  async stop(): Promise<void> {
    const signal = this.replaceMotion();
    const wasMoving = this.isMoving;
    try {
      await this.motor.stopMotor();
      if (wasMoving) void this.readZoomLevel();
    } finally {
      if (!signal.aborted) this.setMoving(false);
    }
  }

  /** Resolves on arrival, or when replaced. */
  async travelToPreset(token: string, listener: TravelListener): Promise<void> {
    const signal = this.replaceMotion();
    this.setMoving(true);
    try {
      await this.motor.endMove();
      await this.host.verifySlot(token);
      if (!signal.aborted) await this.motor.goToPreset(token);
      listener.onDeparture();
      const status = await waitUntilSettled(
        this.getDriver(),
        this.clock,
        ARRIVAL_TIMEOUT_MS,
        signal,
      );
      this.zoomLevel = status.zoomLevel ?? this.zoomLevel;
      if (!signal.aborted) listener.onArrival(signal);
    } finally {
      if (!signal.aborted) this.setMoving(false);
    }
  }

  close(): Promise<void> {
    this.currentMotion.abort();
    return this.motor.close();
  }

  private replaceMotion(): AbortSignal {
    this.currentMotion.abort();
    this.currentMotion = new AbortController();
    return this.currentMotion.signal;
  }

  private setMoving(isMoving: boolean): void {
    if (isMoving === this.isMoving) return;
    this.isMoving = isMoving;
    this.host.onMotionChange(isMoving);
  }
}
