import * as z from 'zod';

export const capabilitySchema = z.enum([
  'ptz',
  'zoom',
  'talk',
  'siren',
  'light',
  'sd',
  'battery',
  'sleep',
  'timelapse',
]);
export type Capability = z.infer<typeof capabilitySchema>;

export function hasCapability(
  device: { capabilities: readonly Capability[] },
  capability: Capability,
): boolean {
  return device.capabilities.includes(capability);
}

/** There is no capability for snapshots alone: every camera that has them has `timelapse`. */
export const SNAPSHOT_CAPABILITY: Capability = 'timelapse';
