import type { PtzVector } from '@tiltwatch/contracts';

export const ZERO_VECTOR: PtzVector = { pan: 0, tilt: 0, zoom: 0 };

export function isSameVector(first: PtzVector, second: PtzVector): boolean {
  return first.pan === second.pan && first.tilt === second.tilt && first.zoom === second.zoom;
}
