import type { Preset } from '@tiltwatch/contracts';

/** A patrol point whose ID is its name. */
export function createPreset(name: string, overrides: Partial<Preset> = {}): Preset {
  return {
    id: name,
    deviceId: 'device',
    kind: 'patrol',
    name,
    order: 0,
    dwellSec: 10,
    lost: false,
    thumbnailUrl: null,
    savedAt: '2026-10-03T12:00:00.000Z',
    ...overrides,
  };
}
