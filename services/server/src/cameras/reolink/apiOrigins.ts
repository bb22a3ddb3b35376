import type { CameraConnection } from '../cameraDriver';

const DEFAULT_ONVIF_PORT = '8000';

/** Lists the origins at which the HTTP API may answer, best first. All are on the ONVIF host. */
export function listApiOrigins({
  url,
  vendorApiUrl,
}: Pick<CameraConnection, 'url' | 'vendorApiUrl'>): string[] {
  const { origin, hostname, port } = new URL(url);
  const origins = new Set<string>();

  const configuredUrl = vendorApiUrl === null ? null : new URL(vendorApiUrl);
  if (configuredUrl?.hostname === hostname) origins.add(configuredUrl.origin);
  origins.add(origin);
  // Any other ONVIF port suggests port forwarding, where 443 and 80 may lead to another device.
  if (port === DEFAULT_ONVIF_PORT) {
    origins.add(`https://${hostname}`);
    if (origin.startsWith('http:')) origins.add(`http://${hostname}`);
  }
  return [...origins];
}
