import type { OutputName } from '@tiltwatch/server/cameras/cameraDriver';
import type { CameraState } from './cameraState';

export const RELAY_TOKENS = { siren: 'AlarmOut_0', light: 'AlarmOut_1' } as const;
/** The connection options that name both relays. */
export const RELAY_OPTIONS = {
  sirenRelayToken: RELAY_TOKENS.siren,
  lightRelayToken: RELAY_TOKENS.light,
};
export const SIREN_AUTO_OFF_MS = 10_000;

/** The siren relay is monostable, and the light relay is bistable. */
export function switchRelay(camera: CameraState, output: OutputName, active: boolean): void {
  camera.setProperty(output, active);
  if (output !== 'siren') return;
  camera.sirenTimer?.cancel();
  if (!active) return;
  camera.sirenTimer = camera.config.clock.setTimeout(
    () => camera.setProperty('siren', false),
    SIREN_AUTO_OFF_MS,
  );
}
