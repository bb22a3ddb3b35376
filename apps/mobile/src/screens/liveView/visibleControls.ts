import {
  hasCapability,
  SNAPSHOT_CAPABILITY,
  type Capability,
  type Device,
} from '@tiltwatch/contracts';

const DEVICE_CONTROL_CAPABILITIES: Capability[] = ['talk', 'siren', 'light', SNAPSHOT_CAPABILITY];

interface VisibleControls {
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
  const isAvailable = (capability: Capability) =>
    device.online && hasCapability(device, capability);
  const panTilt = isAvailable('ptz');
  const zoom = isAvailable('zoom');
  const deviceControls = DEVICE_CONTROL_CAPABILITIES.some(isAvailable);
  return { panTilt, zoom, steering: panTilt || zoom, deviceControls };
}
