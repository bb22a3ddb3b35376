import { isDeepStrictEqual } from 'node:util';
import type { PtzVector } from '@tiltwatch/contracts';
import { Mutex } from 'async-mutex';
import type { CameraDriver } from '../cameras/cameraDriver';
import { isCameraError } from '../cameras/cameraError';
import { getBackoffMs, type Clock, type Timer } from '../runtime/clock';
import { isZeroVector } from './velocity';

const INITIAL_STOP_RETRY_MS = 100;
const MAX_STOP_RETRY_MS = 5000;
const REPEATED_STOP_DELAY_MS = 2000;

export type PtzDriver = Pick<
  CameraDriver,
  'startMove' | 'stopMove' | 'goToPreset' | 'getPtzStatus'
>;

type ContinuousMove = { kind: 'move'; velocity: PtzVector };
type MotorCommand = ContinuousMove | { kind: 'stop' } | { kind: 'goTo'; token: string };

/**
 * Sends one command to a camera at a time, and only the newest one waits. Each method resolves when
 * the camera has accepted its command or a newer one has replaced it.
 */
export class MotorQueue {
  private readonly mutex = new Mutex();
  private newestCommand: MotorCommand | null = null;
  private followUpTimer: Timer | null = null;
  /** True from any move or requested stop until the camera has confirmed a stop. */
  private needsStop = false;
  private hasTimedOutMove = false;
  private stopFailureCount = 0;

  constructor(
    private readonly getDriver: () => PtzDriver,
    private readonly clock: Clock,
  ) {}

  /** A velocity that is already in force sends nothing. */
  async setVelocity(velocity: PtzVector): Promise<void> {
    const command: MotorCommand = isZeroVector(velocity)
      ? { kind: 'stop' }
      : { kind: 'move', velocity };
    if (!isDeepStrictEqual(command, this.newestCommand)) await this.enqueueCommand(command);
  }

  /** Rejects if the first attempt fails. The queue goes on trying until the camera confirms. */
  stopMotor(): Promise<void> {
    return this.enqueueCommand({ kind: 'stop' });
  }

  /** Like `stopMotor`, but sends nothing to a camera that is known to have no move in force. */
  async endMove(): Promise<void> {
    if (this.needsStop) await this.stopMotor();
  }

  /** Call `endMove` first: a camera that refuses the preset would go on with its move. */
  goToPreset(token: string): Promise<void> {
    return this.enqueueCommand({ kind: 'goTo', token });
  }

  /** Makes one last attempt to stop a camera that may be moving. */
  async close(): Promise<void> {
    this.followUpTimer?.cancel();
    this.newestCommand = null;
    await this.mutex.runExclusive(() => (this.needsStop ? this.sendStop() : undefined));
  }

  private enqueueCommand(command: MotorCommand): Promise<void> {
    this.followUpTimer?.cancel();
    this.newestCommand = command;
    if (command.kind === 'stop') this.needsStop = true;

    return this.mutex.runExclusive(async () => {
      if (command !== this.newestCommand) return;
      try {
        await this.sendCommand(command);
      } catch (error) {
        if (this.needsStop) this.scheduleFollowUp(command, { kind: 'stop' }, this.getStopRetryMs());
        throw error;
      }
    });
  }

  private async sendCommand(command: MotorCommand): Promise<void> {
    switch (command.kind) {
      case 'move':
        return this.sendMove(command);
      case 'goTo':
        return this.getDriver().goToPreset(command.token);
      case 'stop':
        await this.sendStop();
        // A move that timed out can still reach the camera after this stop.
        if (this.hasTimedOutMove) this.scheduleFollowUp(command, command, REPEATED_STOP_DELAY_MS);
        this.hasTimedOutMove = false;
    }
  }

  private async sendMove(command: ContinuousMove): Promise<void> {
    this.needsStop = true;
    const sentAtMs = this.clock.now();
    try {
      const { timeoutMs } = await this.getDriver().startMove(command.velocity);
      if (timeoutMs !== null)
        this.scheduleFollowUp(command, command, sentAtMs + timeoutMs / 2 - this.clock.now());
    } catch (error) {
      if (isCameraError(error, 'timeout')) this.hasTimedOutMove = true;
      throw error;
    }
  }

  private async sendStop(): Promise<void> {
    this.stopFailureCount += 1;
    await this.getDriver().stopMove();
    this.stopFailureCount = 0;
    this.needsStop = false;
  }

  private getStopRetryMs(): number {
    if (this.stopFailureCount === 0) return 0;
    return getBackoffMs(this.stopFailureCount, INITIAL_STOP_RETRY_MS, MAX_STOP_RETRY_MS);
  }

  private scheduleFollowUp(
    sentCommand: MotorCommand,
    followUp: MotorCommand,
    delayMs: number,
  ): void {
    if (sentCommand !== this.newestCommand) return;
    this.followUpTimer = this.clock.setTimeout(
      () => {
        // No caller waits for a follow-up, and its failure schedules a stop.
        this.enqueueCommand(followUp).catch(() => undefined);
      },
      Math.max(delayMs, 0),
    );
  }
}
