import { isIPv6 } from 'node:net';

const DEVICE_SERVICE_PATH = '/onvif/device_service';
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
const ADDRESS_EXAMPLES = '192.168.1.20, 192.168.1.20:8000 or https://camera.example.org';

/**
 * Converts a host, `host:port` or URL to the canonical URL of the ONVIF device service.
 * Errors never include `text`, because it may contain a password.
 */
export function parseCameraUrl(text: string): string {
  const address = text.normalize('NFKC').trim();
  const scheme = SCHEME_PATTERN.exec(address)?.[1]?.toLowerCase();

  if (scheme === 'rtsp' || scheme === 'rtsps') {
    throw new Error(
      `That is an RTSP stream address. Give the camera's ONVIF address, such as ${ADDRESS_EXAMPLES}.`,
    );
  }
  if (address.includes('@')) {
    throw new Error(
      'The address must not contain a login. Give the username and password separately.',
    );
  }
  if (scheme && scheme !== 'http' && scheme !== 'https') {
    throw new Error('The address must use http:// or https://.');
  }

  const authority = isIPv6(address) ? `[${address}]` : address;
  const absoluteAddress = scheme ? address : `http://${authority}`;
  // The URL parser drops tabs and newlines, and reads the "http" of "http:/host" as a host name.
  const isMalformed = /\s/.test(address) || /^https?(:\/(?!\/)|\/)/i.test(address);
  if (isMalformed || !URL.canParse(absoluteAddress)) {
    throw new Error(`That is not a camera address. Examples: ${ADDRESS_EXAMPLES}.`);
  }

  const url = new URL(absoluteAddress);
  return url.origin + (url.pathname === '/' ? DEVICE_SERVICE_PATH : url.pathname);
}
