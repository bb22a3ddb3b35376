import { PATROL, type TourState } from '@tiltwatch/contracts';
import { isCameraError } from '../cameras/cameraError';
import type { Clock, Timer } from '../runtime/clock';
import type { PresetRecord } from './presetQueries';
import type { TourRecord } from './steeringQueries';

const RETRY_DELAY_MS = 2000;

type TourStopReason = NonNullable<TourState['lastStop']>['reason'];

interface TourHost {
  isOnline(): boolean;
  /** Calls `onDeparture` once the camera has accepted the command, and resolves when it arrives. */
  travelToPoint(point: PresetRecord, onDeparture: () => void): Promise<void>;
  onChange(): void;
}

/** Visits a camera's patrol points in order, and counts each dwell from arrival. */
export class Tour {
  private phase: TourState['phase'];
  /** While stopped: the point after which a resumed tour goes on. */
  private currentId: string | null;
  private lastStop: TourState['lastStop'];
  private arrivedAtMs = 0;
  private timer: Timer | null = null;
  /** Rises whenever a step is abandoned, so that its late result is ignored. */
  private stepNumber = 0;

  constructor(
    private readonly clock: Clock,
    private readonly host: TourHost,
    private points: PresetRecord[],
    record: TourRecord,
  ) {
    this.phase = record.running ? 'waiting' : 'stopped';
    this.currentId = record.currentPresetId;
    this.lastStop = record.lastStop;
  }

  get isRunning(): boolean {
    return this.phase !== 'stopped';
  }

  get hasEnoughPoints(): boolean {
    return this.points.filter(isReachable).length >= PATROL.minTourPointCount;
  }

  getState(): Omit<TourState, 'deviceId'> {
    return {
      running: this.isRunning,
      phase: this.phase,
      currentPresetId: this.currentId,
      nextPresetId: this.findNextPoint()?.id ?? null,
      dwellRemainingMs: this.phase === 'dwelling' ? this.getDwellRemainingMs() : null,
      lastStop: this.lastStop,
    };
  }

  start({ resume }: { resume: boolean }): void {
    if (!resume) this.currentId = null;
    this.lastStop = null;
    this.visitNextPoint();
  }

  stop(reason: TourStopReason, username: string | null = null): void {
    if (!this.isRunning) return;
    this.abandonStep();
    this.lastStop = { reason, username, at: new Date(this.clock.now()).toISOString() };
    this.setPhase('stopped');
  }

  /** Goes to the current point again, or waits while the camera is offline. */
  repeatStep(): void {
    if (!this.isRunning) return;
    this.visitPoint(this.findCurrentPoint() ?? this.findNextPoint(), 'waiting');
  }

  setPoints(points: PresetRecord[]): void {
    // A deleted current point passes its turn to the nearest earlier one, so the next stays the same.
    const remainingIds = new Set(points.map(({ id }) => id));
    const pointsUpToCurrent = this.points.slice(0, this.getCurrentIndex() + 1);
    const previousId = this.currentId;
    this.currentId = pointsUpToCurrent.findLast(({ id }) => remainingIds.has(id))?.id ?? null;
    this.points = points;
    const isCurrentPointGone = this.currentId !== previousId || !this.findCurrentPoint();

    if (this.isRunning && (isCurrentPointGone || !this.hasEnoughPoints)) this.visitNextPoint();
    else if (this.phase === 'dwelling') this.scheduleDeparture();
    else this.host.onChange();
  }

  /** Leaves the stored state as it is, so that a running tour goes on after a restart. */
  close(): void {
    this.abandonStep();
  }

  private visitNextPoint(): void {
    this.visitPoint(this.findNextPoint(), 'moving');
  }

  private visitPoint(point: PresetRecord | undefined, initialPhase: 'moving' | 'waiting'): void {
    if (!point || !this.hasEnoughPoints) return this.stop('too_few_points');
    this.abandonStep();
    this.currentId = point.id;
    if (!this.host.isOnline()) return this.setPhase('waiting');
    this.setPhase(initialPhase);
    void this.runStep(point, this.stepNumber);
  }

  private async runStep(point: PresetRecord, stepNumber: number): Promise<void> {
    const isAbandoned = () => stepNumber !== this.stepNumber;
    try {
      await this.host.travelToPoint(point, () => {
        if (!isAbandoned() && this.phase === 'waiting') this.setPhase('moving');
      });
      if (isAbandoned()) return;
      this.arrivedAtMs = this.clock.now();
      this.scheduleDeparture();
    } catch (error) {
      if (isAbandoned()) return;
      // One point that the camera always refuses must not block the others.
      const retryStep = isCameraError(error, 'refused')
        ? () => this.visitNextPoint()
        : () => this.repeatStep();
      this.timer = this.clock.setTimeout(retryStep, RETRY_DELAY_MS);
      this.setPhase('waiting');
    }
  }

  private scheduleDeparture(): void {
    this.timer?.cancel();
    this.timer = this.clock.setTimeout(() => this.visitNextPoint(), this.getDwellRemainingMs());
    this.setPhase('dwelling');
  }

  private abandonStep(): void {
    this.timer?.cancel();
    this.stepNumber += 1;
  }

  private setPhase(phase: TourState['phase']): void {
    this.phase = phase;
    this.host.onChange();
  }

  private getDwellRemainingMs(): number {
    const dwellMs = (this.findCurrentPoint()?.dwellSec ?? 0) * 1000;
    return Math.max(this.arrivedAtMs + dwellMs - this.clock.now(), 0);
  }

  private getCurrentIndex(): number {
    return this.points.findIndex(({ id }) => id === this.currentId);
  }

  private findCurrentPoint(): PresetRecord | undefined {
    return this.points.filter(isReachable).find(({ id }) => id === this.currentId);
  }

  private findNextPoint(): PresetRecord | undefined {
    return [...this.points.slice(this.getCurrentIndex() + 1), ...this.points].find(isReachable);
  }
}

function isReachable(point: PresetRecord): boolean {
  return point.cameraToken !== null;
}
