import { hasCapability, type Device } from '@tiltwatch/contracts';

export interface VisibleControls {
  /** The pad, home, the patrol points and the tour. */
  panTilt: boolean;
  zoom: boolean;
  /** The speed slider, and the area that holds the pad and zoom. */
  steering: boolean;
  /** Talk, volume, siren, light and snapshot, each of which checks its own capability. */
  deviceControls: boolean;
}

export function getVisibleControls(
  device: Pick<Device, 'online' | 'capabilities'>,
): VisibleControls {
  const panTilt = device.online && hasCapability(device, 'ptz');
  const zoom = device.online && hasCapability(device, 'zoom');
  return { panTilt, zoom, steering: panTilt || zoom, deviceControls: device.online };
}
