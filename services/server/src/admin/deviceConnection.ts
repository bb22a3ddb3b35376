import { printableTextSchema } from '@tiltwatch/contracts';
import type { CameraConnection } from '../cameras/cameraDriver';
import { parseCameraUrl } from '../cameras/cameraUrl';
import { probeCamera, type ProbedCamera } from '../cameras/connectCamera';
import { createIntegerSchema } from '../runtime/settings';
import type { AdminContext } from './adminContext';
import { AdminError } from './adminError';
import { parseArgument } from './arguments';

/** The value that clears an optional setting. */
const NONE = 'none';
const portSchema = createIntegerSchema(1, 65535);

export interface ConnectionOptions {
  url?: string;
  username?: string;
  channel?: string;
  rtspPort?: string;
  apiUrl?: string;
  sirenRelay?: string;
  lightRelay?: string;
}

function parseUrl(text: string): string {
  try {
    return parseCameraUrl(text);
  } catch (error) {
    throw new AdminError('invalid_input', (error as Error).message);
  }
}

function parseUnlessNone<Value>(text: string, parseValue: (text: string) => Value): Value | null {
  return text.trim().toLowerCase() === NONE ? null : parseValue(text.trim());
}

/** Returns only the fields that were given. */
export function parseConnectionOptions(options: ConnectionOptions): Partial<CameraConnection> {
  const { url, username, channel, rtspPort, apiUrl, sirenRelay, lightRelay } = options;
  const change: Partial<CameraConnection> = {};
  if (url !== undefined) change.url = parseUrl(url);
  if (username !== undefined)
    change.username = parseArgument('--username', printableTextSchema, username.trim());
  if (channel !== undefined)
    change.channel = parseArgument('--channel', createIntegerSchema(0, 255), channel);
  if (rtspPort !== undefined)
    change.rtspPort = parseUnlessNone(rtspPort, (text) =>
      parseArgument('--rtsp-port', portSchema, text),
    );
  if (apiUrl !== undefined)
    change.vendorApiUrl = parseUnlessNone(apiUrl, (text) => new URL(parseUrl(text)).origin);
  if (sirenRelay !== undefined) change.sirenRelayToken = parseUnlessNone(sirenRelay, String);
  if (lightRelay !== undefined) change.lightRelayToken = parseUnlessNone(lightRelay, String);
  return change;
}

/** Asks the camera, so that only a connection that works is ever stored. */
export async function verifyConnection(
  { clock }: AdminContext,
  connection: CameraConnection,
): Promise<ProbedCamera> {
  const { url, vendorApiUrl, sirenRelayToken, lightRelayToken } = connection;
  if (vendorApiUrl && new URL(vendorApiUrl).hostname !== new URL(url).hostname) {
    throw new AdminError('invalid_input', "--api-url must be on the camera's own host.");
  }
  if (sirenRelayToken !== null && sirenRelayToken === lightRelayToken) {
    throw new AdminError('invalid_input', 'One relay cannot be both the siren and the light.');
  }

  const camera = await probeCamera(connection, clock);
  // Storing the ONVIF driver instead would silently drop the battery, sleep and SD card features.
  if (vendorApiUrl && camera.kind !== 'reolink') {
    throw new AdminError(
      'camera_unreachable',
      `No Reolink HTTP API answers at ${vendorApiUrl}. Give --api-url its address, or "${NONE}".`,
    );
  }
  const { relayTokens } = camera.description;
  for (const token of [sirenRelayToken, lightRelayToken]) {
    if (token === null || relayTokens.includes(token)) continue;
    throw new AdminError(
      'invalid_input',
      `The camera has no relay ${JSON.stringify(token)}. Its relays are ${JSON.stringify(relayTokens)}.`,
    );
  }
  return camera;
}
