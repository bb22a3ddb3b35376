import { STEERING, type MoveCommand, type PtzVector } from '@tiltwatch/contracts';
import { hasErrorCode } from '../requestError';
import { isSameVector } from './ptzVector';

export const MIN_MOVE_INTERVAL_MS = 50;
/** Phones limit the connections to a host, and the stop must find a free one. */
export const MAX_UNANSWERED_MOVES = 2;
const MAX_STOP_ATTEMPTS = 3;
const STOP_RETRY_DELAY_MS = 100;

interface Timer {
  cancel(): void;
}

export interface HoldDependencies {
  clock: { now(): number; setTimeout(callback: () => void, delayMs: number): Timer };
  createHoldId(): string;
  getSpeed(): number;
  sendMove(move: MoveCommand, signal: AbortSignal): Promise<unknown>;
  sendStop(holdId: string): Promise<unknown>;
}

interface HoldListeners {
  /** The server ended the hold because it heard no move in time. */
  onExpired(): void;
  onMoveFailed(error: unknown): void;
  onStopFailed(error: unknown): void;
}

/** The requests of one hold ID: a first move at once, paced moves after it, and a final stop. */
export class Hold {
  /** Resolves when the first move has succeeded or failed. */
  readonly firstReply: Promise<void>;
  private readonly holdId: string;
  private readonly abortController = new AbortController();
  private sentVector: PtzVector;
  private sentAtMs = 0;
  private nextSeq = 0;
  private acceptedSeq = -1;
  private unansweredCount = 0;
  private moveTimer: Timer | undefined;
  private isStopped = false;

  constructor(
    private vector: PtzVector,
    private readonly dependencies: HoldDependencies,
    private readonly listeners: HoldListeners,
  ) {
    this.holdId = dependencies.createHoldId();
    this.sentVector = vector;
    this.firstReply = this.sendMove();
  }

  setVector(vector: PtzVector): void {
    this.vector = vector;
    this.scheduleMove();
  }

  /** Sends the stop at once, whatever is unanswered. No move follows it. */
  stopMoving(): void {
    this.isStopped = true;
    this.moveTimer?.cancel();
    this.sendStop(1);
  }

  abortUnansweredMoves(): void {
    this.abortController.abort();
  }

  private scheduleMove(): void {
    this.moveTimer?.cancel();
    if (this.isStopped || this.unansweredCount >= MAX_UNANSWERED_MOVES) return;

    const { clock } = this.dependencies;
    const isRepeat = isSameVector(this.vector, this.sentVector);
    const intervalMs = isRepeat ? STEERING.repeatIntervalMs : MIN_MOVE_INTERVAL_MS;
    const delayMs = this.sentAtMs + intervalMs - clock.now();
    if (delayMs <= 0) void this.sendMove();
    else this.moveTimer = clock.setTimeout(() => void this.sendMove(), delayMs);
  }

  private async sendMove(): Promise<void> {
    const { clock, getSpeed, sendMove } = this.dependencies;
    const seq = this.nextSeq++;
    const move = { holdId: this.holdId, seq, ...this.vector, speed: getSpeed() };
    this.sentVector = this.vector;
    this.sentAtMs = clock.now();
    this.unansweredCount++;
    this.scheduleMove();
    try {
      await sendMove(move, this.abortController.signal);
      this.acceptedSeq = Math.max(this.acceptedSeq, seq);
    } catch (error) {
      this.handleMoveError(error, seq);
    }
    this.unansweredCount--;
    this.scheduleMove();
  }

  private handleMoveError(error: unknown, seq: number): void {
    const isSuperseded = seq < this.acceptedSeq || this.abortController.signal.aborted;
    if (isSuperseded) return;
    const hasEnded = hasErrorCode(error, 'hold_ended');
    // The hold's own stop overtook this move.
    if (hasEnded && this.isStopped) return;
    // The hold is over, so the replies to its other moves no longer count.
    this.abortUnansweredMoves();
    // Replacing a hold whose first move is refused would loop.
    if (hasEnded && seq > 0) this.listeners.onExpired();
    else this.listeners.onMoveFailed(error);
  }

  private sendStop(attempt: number): void {
    const { clock, sendStop } = this.dependencies;
    sendStop(this.holdId).catch((error: unknown) => {
      if (attempt === MAX_STOP_ATTEMPTS) this.listeners.onStopFailed(error);
      else clock.setTimeout(() => this.sendStop(attempt + 1), STOP_RETRY_DELAY_MS);
    });
  }
}
