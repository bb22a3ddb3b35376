import type { PtzVector } from '@tiltwatch/contracts';
import type { Clock } from '@tiltwatch/server/runtime/clock';

const STEP_MS = 5;
/** Position units per second at velocity 1. */
const TOP_SPEED = 0.6;
const PRESET_SPEED = 1.5;
/** The time to go from rest to velocity 1, or back. */
const ACCELERATION_MS = 140;
const MINIMUM_POSITION: PtzVector = { pan: -1, tilt: -1, zoom: 0 };

export const ZERO_VECTOR: PtzVector = { pan: 0, tilt: 0, zoom: 0 };

type Command =
  | { kind: 'stop' }
  | { kind: 'move'; velocity: PtzVector; deadlineMs: number }
  | { kind: 'goTo'; destination: PtzVector };

export function mapAxes(getValue: (axis: keyof PtzVector) => number): PtzVector {
  return { pan: getValue('pan'), tilt: getValue('tilt'), zoom: getValue('zoom') };
}

export function areVectorsEqual(first: PtzVector, second: PtzVector): boolean {
  return first.pan === second.pan && first.tilt === second.tilt && first.zoom === second.zoom;
}

function approachTarget(current: PtzVector, target: PtzVector, maximumDelta: number): PtzVector {
  return mapAxes((axis) => {
    const delta = target[axis] - current[axis];
    if (Math.abs(delta) <= maximumDelta) return target[axis];
    return current[axis] + Math.sign(delta) * maximumDelta;
  });
}

function clampPosition(position: PtzVector): PtzVector {
  return mapAxes((axis) => Math.min(Math.max(position[axis], MINIMUM_POSITION[axis]), 1));
}

/** A pan, tilt and zoom motor. It holds no timer: each call integrates up to `clock.now()`. */
export class Motor {
  private position = ZERO_VECTOR;
  private velocity = ZERO_VECTOR;
  private command: Command = { kind: 'stop' };
  private updatedAtMs: number;

  constructor(private readonly clock: Clock) {
    this.updatedAtMs = clock.now();
  }

  startMove(velocity: PtzVector, timeoutMs: number): void {
    this.setCommand({ kind: 'move', velocity, deadlineMs: this.clock.now() + timeoutMs });
  }

  stopMove(): void {
    this.setCommand({ kind: 'stop' });
  }

  goToPosition(destination: PtzVector): void {
    this.setCommand({ kind: 'goTo', destination });
    this.velocity = ZERO_VECTOR;
  }

  setPosition(position: Partial<PtzVector>): void {
    this.stopMove();
    this.velocity = ZERO_VECTOR;
    this.position = clampPosition({ ...this.position, ...position });
  }

  getPosition(): PtzVector {
    this.integrateToNow();
    return { ...this.position };
  }

  getCommandedVelocity(): PtzVector {
    this.integrateToNow();
    return { ...this.getTargetVelocity(this.clock.now()) };
  }

  isMoving(): boolean {
    const isDriven = !areVectorsEqual(this.getCommandedVelocity(), ZERO_VECTOR);
    const isCoasting = !areVectorsEqual(this.velocity, ZERO_VECTOR);
    return isDriven || isCoasting || this.command.kind === 'goTo';
  }

  private setCommand(command: Command): void {
    this.integrateToNow();
    this.command = command;
  }

  private getTargetVelocity(timeMs: number): PtzVector {
    const { command } = this;
    return command.kind === 'move' && timeMs < command.deadlineMs ? command.velocity : ZERO_VECTOR;
  }

  private integrateToNow(): void {
    const nowMs = this.clock.now();
    while (this.updatedAtMs + STEP_MS <= nowMs) {
      const { position, velocity } = this;
      this.integrateStep();
      const isAtRest =
        areVectorsEqual(position, this.position) && areVectorsEqual(velocity, this.velocity);
      this.updatedAtMs = isAtRest ? nowMs : this.updatedAtMs + STEP_MS;
    }
  }

  private integrateStep(): void {
    const stepSec = STEP_MS / 1000;
    if (this.command.kind === 'goTo') {
      const { destination } = this.command;
      this.position = approachTarget(this.position, destination, PRESET_SPEED * stepSec);
      if (areVectorsEqual(this.position, destination)) this.command = { kind: 'stop' };
      return;
    }
    const targetVelocity = this.getTargetVelocity(this.updatedAtMs);
    const velocity = approachTarget(this.velocity, targetVelocity, STEP_MS / ACCELERATION_MS);
    const unclamped = mapAxes((axis) => this.position[axis] + velocity[axis] * TOP_SPEED * stepSec);
    this.position = clampPosition(unclamped);
    this.velocity = mapAxes((axis) =>
      unclamped[axis] === this.position[axis] ? velocity[axis] : 0,
    );
  }
}
