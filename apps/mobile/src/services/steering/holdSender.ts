import type { PtzVector } from '@tiltwatch/contracts';
import { Hold, type HoldDependencies } from './hold';
import { isSameVector, ZERO_VECTOR } from './ptzVector';

/** A shorter press lasts this long, so that every tap moves the camera by the same amount. */
export const NUDGE_DURATION_MS = 200;
/** How much longer a nudge waits for its move's reply, so that its stop does not overtake it. */
export const NUDGE_REPLY_TIMEOUT_MS = 200;

export type InputSource = 'pad' | 'zoomButtons' | 'pinch';
export type InputAxes = Partial<PtzVector>;

interface Input {
  axes: InputAxes;
  pressedAtMs: number;
  /** The finger has lifted, and the input remains only to complete its nudge. */
  isReleased: boolean;
}

/** Merges the pad, the zoom buttons and the pinch into one hold, which lasts while any axis moves. */
export class HoldSender {
  private readonly inputs = new Map<InputSource, Input>();
  private activeHold: Hold | null = null;
  private previousHold: Hold | null = null;

  constructor(
    private readonly dependencies: HoldDependencies,
    private readonly onError: (error: unknown) => void,
  ) {}

  pressInput(source: InputSource, axes: InputAxes): void {
    const pressedAtMs = this.dependencies.clock.now();
    this.inputs.set(source, { axes, pressedAtMs, isReleased: false });
    this.applyInputs();
  }

  /** Does nothing after `cancelInputs`, so a finger that stays down cannot restart the camera. */
  updateInput(source: InputSource, axes: InputAxes): void {
    const input = this.inputs.get(source);
    if (!input || input.isReleased) return;
    input.axes = axes;
    this.applyInputs();
  }

  releaseInput(source: InputSource): void {
    const input = this.inputs.get(source);
    if (!input || input.isReleased) return;
    input.isReleased = true;

    const { clock } = this.dependencies;
    const remainingMs = input.pressedAtMs + NUDGE_DURATION_MS - clock.now();
    if (remainingMs <= 0) this.removeInput(source, input);
    else clock.setTimeout(() => this.finishNudge(source, input), remainingMs);
  }

  nudgeInput(source: InputSource, axes: InputAxes): void {
    this.pressInput(source, axes);
    this.releaseInput(source);
  }

  /** Stops at once. Only a new press moves the camera again. */
  cancelInputs(): void {
    this.inputs.clear();
    this.stopHold();
  }

  private finishNudge(source: InputSource, input: Input): void {
    const removeInput = () => this.removeInput(source, input);
    if (!this.activeHold) return removeInput();
    void this.activeHold.firstReply.then(removeInput);
    this.dependencies.clock.setTimeout(removeInput, NUDGE_REPLY_TIMEOUT_MS);
  }

  /** Does nothing if a newer press of `source` has replaced `input`. */
  private removeInput(source: InputSource, input: Input): void {
    if (this.inputs.get(source) !== input) return;
    this.inputs.delete(source);
    this.applyInputs();
  }

  private applyInputs(): void {
    const vector = { ...ZERO_VECTOR };
    for (const { axes } of this.inputs.values()) Object.assign(vector, axes);

    if (isSameVector(vector, ZERO_VECTOR)) this.stopHold();
    else if (this.activeHold) this.activeHold.setVector(vector);
    else this.startHold(vector);
  }

  private startHold(vector: PtzVector): void {
    // Not aborted at the stop, because the reply to a tap may still report a failure.
    this.previousHold?.abortUnansweredMoves();
    this.activeHold = new Hold(vector, this.dependencies, {
      onExpired: () => this.replaceHold(),
      onMoveFailed: (error) => {
        this.cancelInputs();
        this.onError(error);
      },
      onStopFailed: this.onError,
    });
  }

  private replaceHold(): void {
    this.stopHold();
    for (const [source, input] of this.inputs) {
      if (input.isReleased) this.inputs.delete(source);
    }
    this.applyInputs();
  }

  private stopHold(): void {
    if (!this.activeHold) return;
    this.activeHold.stopMoving();
    this.previousHold = this.activeHold;
    this.activeHold = null;
  }
}
