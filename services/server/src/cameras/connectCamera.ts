import type { Clock } from '../runtime/clock';
import type { CameraConnection, CameraDescription, CameraDriver, DriverKind } from './cameraDriver';
import { createOnvifDriver } from './onvif/onvifDriver';
import { listApiOrigins } from './reolink/apiOrigins';
import { hasReolinkApi } from './reolink/reolinkClient';
import { createReolinkDriver } from './reolink/reolinkDriver';

export interface ProbedCamera {
  kind: DriverKind;
  /** The given connection, with `vendorApiUrl` set to what was found. */
  connection: CameraConnection;
  description: CameraDescription;
}

export function createConnection(
  { url, username, password }: Pick<CameraConnection, 'url' | 'username' | 'password'>,
  options: Partial<CameraConnection> = {},
): CameraConnection {
  return {
    url,
    username,
    password,
    channel: 0,
    rtspPort: null,
    vendorApiUrl: null,
    sirenRelayToken: null,
    lightRelayToken: null,
    ...options,
  };
}

export function createCameraDriver(
  kind: DriverKind,
  connection: CameraConnection,
  clock: Clock,
): CameraDriver {
  return kind === 'reolink'
    ? createReolinkDriver(connection, clock)
    : createOnvifDriver(connection, clock);
}

async function probeWithDriver(
  kind: DriverKind,
  connection: CameraConnection,
  clock: Clock,
): Promise<ProbedCamera> {
  const driver = createCameraDriver(kind, connection, clock);
  try {
    return { kind, connection, description: await driver.describeCamera() };
  } finally {
    await driver.close();
  }
}

/**
 * Asks a camera what it is, and chooses its driver. A Reolink device whose HTTP API is switched off
 * gets the ONVIF driver. Fails with a `CameraError`.
 */
export async function probeCamera(
  connection: CameraConnection,
  clock: Clock,
): Promise<ProbedCamera> {
  const onvifCamera = await probeWithDriver('onvif', { ...connection, vendorApiUrl: null }, clock);
  if (!/reolink/i.test(onvifCamera.description.manufacturer)) return onvifCamera;

  for (const origin of listApiOrigins(connection)) {
    if (await hasReolinkApi(origin, clock)) {
      return probeWithDriver('reolink', { ...connection, vendorApiUrl: origin }, clock);
    }
  }
  return onvifCamera;
}
