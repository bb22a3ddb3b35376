import { STEERING, type MoveCommand, type SteeringState } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/routeTable';
import type { Clock, Timer } from '../runtime/clock';

const ENDED_HOLD_RETENTION_MS = 60_000;

export type Operator = Pick<Session, 'id' | 'userId' | 'username'>;

interface Hold {
  key: string;
  sessionId: string;
  lastSeq: number;
}

interface HoldListener {
  /** The app went silent during its hold. */
  onHoldTimeout(): void;
  onOwnerChange(): void;
}

// The user is part of the key, so that a stop can never end someone else's hold.
const getHoldKey = (operator: Operator, holdId: string) => `${operator.userId}:${holdId}`;

/** Decides which moves count: one owner at a time, one hold at a time, and no move of an ended hold. */
export class HoldTracker {
  owner: SteeringState['steeredBy'] = null;
  private hold: Hold | null = null;
  /** The hold's timeout during a hold, and the takeover delay after it. */
  private timer: Timer | null = null;
  /** When each hold ended, oldest first. */
  private readonly endTimesMs = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    private readonly listener: HoldListener,
  ) {}

  get isHeld(): boolean {
    return this.hold !== null;
  }

  /** Returns false for a move that a newer one has overtaken. Throws a 409 for one that is refused. */
  acceptMove(operator: Operator, { holdId, seq }: MoveCommand): boolean {
    const key = getHoldKey(operator, holdId);
    if (this.endTimesMs.has(key))
      throw new ApiError(
        'hold_ended',
        `The hold ${holdId} has ended. Start one with a new holdId.`,
      );
    if (this.hold?.key === key && seq <= this.hold.lastSeq) return false;
    if (this.hold?.key !== key) this.claimCamera(operator);

    this.hold = { key, sessionId: operator.id, lastSeq: seq };
    this.restartTimer(STEERING.holdTimeoutMs, () => {
      this.releaseCamera();
      this.listener.onHoldTimeout();
    });
    return true;
  }

  /** Returns whether the stop ended the current hold. A stop that overtook its move is remembered. */
  acceptStop(operator: Operator, holdId: string): boolean {
    const key = getHoldKey(operator, holdId);
    const isCurrentHold = this.hold?.key === key;
    if (isCurrentHold) this.releaseCamera();
    else this.recordEnd(key);
    return isCurrentHold;
  }

  /** Throws a 409 while someone else has the camera. */
  assertAvailable(operator: Operator): void {
    if (!this.owner) return;
    // Two phones on one account would otherwise end each other's holds in turn.
    const isHeldElsewhere = this.hold !== null && this.hold.sessionId !== operator.id;
    if (isHeldElsewhere || this.owner.userId !== operator.userId) {
      throw new ApiError('steering_busy', `${this.owner.username} is steering.`);
    }
  }

  /** Ends the operator's own hold, if any, and makes them the owner for the takeover delay. */
  claimCamera(operator: Operator): void {
    this.assertAvailable(operator);
    this.releaseCamera();
    if (this.owner) return;
    const { userId, username } = operator;
    this.setOwner({ userId, username, since: new Date(this.clock.now()).toISOString() });
  }

  close(): void {
    this.timer?.cancel();
  }

  private releaseCamera(): void {
    if (this.hold) this.recordEnd(this.hold.key);
    this.hold = null;
    this.restartTimer(STEERING.takeoverDelayMs, () => this.setOwner(null));
  }

  private recordEnd(key: string): void {
    const nowMs = this.clock.now();
    for (const [oldKey, endMs] of this.endTimesMs) {
      if (nowMs - endMs <= ENDED_HOLD_RETENTION_MS) break;
      this.endTimesMs.delete(oldKey);
    }
    if (!this.endTimesMs.has(key)) this.endTimesMs.set(key, nowMs);
  }

  private setOwner(owner: SteeringState['steeredBy']): void {
    this.owner = owner;
    this.listener.onOwnerChange();
  }

  private restartTimer(delayMs: number, callback: () => void): void {
    this.timer?.cancel();
    this.timer = this.clock.setTimeout(callback, delayMs);
  }
}
