import type { PtzVector } from '@tiltwatch/contracts';
import type { PtzConfiguration } from './ptzConfiguration';
import { createElement, type XmlElement } from './xml';
import { clampToRange, type Range } from './xmlValues';

/** The fraction of top speed below which some motors do not turn. */
const MIN_MOTOR_SPEED = 0.1;

/**
 * Scales one axis of a vector so that `speed`, its fastest axis, maps from (0, 1] to
 * (MIN_MOTOR_SPEED, 1]. The direction is preserved, and different speeds stay different.
 */
function applyMinimumSpeed(axis: number, speed: number): number {
  return speed === 0 ? 0 : (axis / speed) * (MIN_MOTOR_SPEED + (1 - MIN_MOTOR_SPEED) * speed);
}

function formatAxis(value: number, range: Range): string {
  const scaledValue = Math.abs(value) * (value < 0 ? range.min : range.max);
  return clampToRange(scaledValue, range).toFixed(4);
}

/**
 * Includes every supported axis, because an omitted one keeps its last velocity, and no other axis,
 * because an unsupported one faults the whole move.
 */
export function createVelocityElements(
  { panTiltVelocitySpace, zoomVelocitySpace }: PtzConfiguration,
  { pan, tilt, zoom }: PtzVector,
): XmlElement[] {
  const elements: XmlElement[] = [];
  if (panTiltVelocitySpace) {
    const { uri, xRange, yRange } = panTiltVelocitySpace;
    const speed = Math.max(Math.abs(pan), Math.abs(tilt));
    const x = formatAxis(applyMinimumSpeed(pan, speed), xRange);
    const y = formatAxis(applyMinimumSpeed(tilt, speed), yRange);
    elements.push(createElement('tt:PanTilt', [], { x, y, space: uri }));
  }
  if (zoomVelocitySpace) {
    const { uri, xRange } = zoomVelocitySpace;
    const x = formatAxis(applyMinimumSpeed(zoom, Math.abs(zoom)), xRange);
    elements.push(createElement('tt:Zoom', [], { x, space: uri }));
  }
  return elements;
}
