import type { CameraConnection } from '../cameraDriver';

const DEFAULT_ONVIF_PORT = '8000';

/** Lists the origins at which the HTTP API may answer, best first. All are on the ONVIF host. */
export function listApiOrigins({
  url,
  vendorApiUrl,
}: Pick<CameraConnection, 'url' | 'vendorApiUrl'>): string[] {
  const { origin, protocol, hostname, port } = new URL(url);
  const configuredUrl = vendorApiUrl === null ? null : new URL(vendorApiUrl);
  if (configuredUrl?.hostname === hostname) return [configuredUrl.origin];

  // Any other ONVIF port suggests port forwarding, where 443 and 80 may lead to another device.
  if (port !== DEFAULT_ONVIF_PORT) return [origin];
  if (protocol === 'https:') return [origin, `https://${hostname}`];
  return [origin, `https://${hostname}`, `http://${hostname}`];
}
