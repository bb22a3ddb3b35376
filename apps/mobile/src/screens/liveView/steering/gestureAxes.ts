/** Clockwise from the top, 45° apart. */
export const PAD_DIRECTIONS = [
  'up',
  'upRight',
  'right',
  'downRight',
  'down',
  'downLeft',
  'left',
  'upLeft',
] as const;
export type PadDirection = (typeof PAD_DIRECTIONS)[number];

export const DIRECTION_STEP_DEG = 45;
/** Distances from the pad's centre, as fractions of its radius. */
export const DEAD_ZONE_RATIO = 0.3;
export const FULL_SPEED_RATIO = 0.76;

const SNAP_TOLERANCE_DEG = 15;
const MAGNITUDE_STEP_COUNT = 8;
/** In doublings of the distance between the fingers. */
const PINCH_DEAD_ZONE = 0.1;
const PINCH_FULL_SPEED = 0.8;

export interface Point {
  x: number;
  y: number;
}

export interface PadAxes {
  pan: number;
  tilt: number;
}

/** Maps `value` from `start`..`end` to a few steps of 0..1, so that a tremor sends no moves. */
function quantizeMagnitude(value: number, start: number, end: number): number {
  'worklet';
  const fraction = Math.min(Math.max((value - start) / (end - start), 0), 1);
  return Math.ceil(fraction * MAGNITUDE_STEP_COUNT) / MAGNITUDE_STEP_COUNT;
}

/** Snaps to one of the eight directions when near it, and otherwise to halfway between two. */
function snapAngle(angleDeg: number): number {
  'worklet';
  const nearestDeg = Math.round(angleDeg / DIRECTION_STEP_DEG) * DIRECTION_STEP_DEG;
  const offsetDeg = angleDeg - nearestDeg;
  if (Math.abs(offsetDeg) <= SNAP_TOLERANCE_DEG) return nearestDeg;
  return nearestDeg + (Math.sign(offsetDeg) * DIRECTION_STEP_DEG) / 2;
}

/** Rounds to two decimals, and never returns -0. */
function roundAxis(value: number): number {
  'worklet';
  return Math.round(value * 100) / 100 || 0;
}

/** Returns 0 to 360, clockwise from the top. */
export function getAngleDeg({ pan, tilt }: PadAxes): number {
  'worklet';
  return ((Math.atan2(pan, tilt) * 180) / Math.PI + 360) % 360;
}

export function getAxesAtAngle(angleDeg: number, magnitude: number): PadAxes {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    pan: roundAxis(Math.sin(angleRad) * magnitude),
    tilt: roundAxis(Math.cos(angleRad) * magnitude),
  };
}

/** `offset` is the finger's position from the pad's centre, with y pointing down. */
export function getPadAxes(offset: Point, padRadius: number): PadAxes {
  'worklet';
  const distanceRatio = Math.hypot(offset.x, offset.y) / padRadius;
  const magnitude = quantizeMagnitude(distanceRatio, DEAD_ZONE_RATIO, FULL_SPEED_RATIO);
  return getAxesAtAngle(snapAngle(getAngleDeg({ pan: offset.x, tilt: -offset.y })), magnitude);
}

/** Returns the index of the nearest of `PAD_DIRECTIONS`, or null at rest. */
export function getDirectionIndex(axes: PadAxes): number | null {
  'worklet';
  if (axes.pan === 0 && axes.tilt === 0) return null;
  return Math.round(getAngleDeg(axes) / DIRECTION_STEP_DEG) % PAD_DIRECTIONS.length;
}

export function clampOffset(offset: Point, maxDistance: number): Point {
  'worklet';
  const scale = Math.min(maxDistance / Math.hypot(offset.x, offset.y), 1);
  return { x: offset.x * scale, y: offset.y * scale };
}

/** A pinch sets the rate of zoom: the further the fingers have spread or closed, the faster. */
export function getPinchZoom(scale: number): number {
  'worklet';
  const doublings = Math.log2(scale);
  const magnitude = quantizeMagnitude(Math.abs(doublings), PINCH_DEAD_ZONE, PINCH_FULL_SPEED);
  return roundAxis(Math.sign(doublings) * magnitude);
}
