import type { MoveCommand, PtzVector, SteeringSettings } from '@tiltwatch/contracts';

/** Roughly geometric, because equal ratios of speed feel like equal steps. */
const SPEED_FACTORS = [0.05, 0.17, 0.36, 0.63, 1];
/** At full zoom, pan and tilt run at a quarter of their speed. */
const ZOOM_SLOWDOWN = 3;

/** Converts a move to the fraction of the camera's top speed on each axis. */
export function calculateVelocity(
  command: MoveCommand,
  settings: SteeringSettings,
  zoomLevel: number,
): PtzVector {
  const speedFactor = SPEED_FACTORS[command.speed - 1] ?? 1;
  // Rounded, so that noise in the reported zoom does not turn a repeat into a new move.
  const turnFactor = speedFactor / (1 + (ZOOM_SLOWDOWN * Math.round(zoomLevel * 20)) / 20);
  return {
    pan: command.pan * turnFactor * (settings.reversePan ? -1 : 1),
    tilt: command.tilt * turnFactor * (settings.reverseTilt ? -1 : 1),
    zoom: command.zoom * speedFactor,
  };
}

export function isZeroVector({ pan, tilt, zoom }: PtzVector): boolean {
  return pan === 0 && tilt === 0 && zoom === 0;
}
