import { CameraError, isCameraError } from './cameraError';

const CAUSES_BY_CODE: Record<string, string> = {
  ECONNREFUSED: 'the connection was refused',
  ENOTFOUND: 'the host name was not found',
  EAI_AGAIN: 'the DNS lookup failed',
  EHOSTUNREACH: 'there is no route to the host',
  ENETUNREACH: 'there is no route to the network',
  ETIMEDOUT: 'the connection timed out',
  UND_ERR_CONNECT_TIMEOUT: 'the connection timed out',
  ECONNRESET: 'the connection closed before a complete reply',
  EPIPE: 'the connection closed before a complete reply',
  UND_ERR_SOCKET: 'the connection closed before a complete reply',
  UND_ERR_RES_CONTENT_LENGTH_MISMATCH: 'the connection closed before a complete reply',
  UND_ERR_DESTROYED: 'the driver is closed',
  ERR_SSL_WRONG_VERSION_NUMBER: 'the port does not use TLS. Try an http:// address',
  ERR_TLS_CERT_ALTNAME_INVALID: 'its TLS certificate was issued for another host name',
  CERT_HAS_EXPIRED: 'its TLS certificate has expired',
};

function describeCause(code: string): string {
  const knownCause = CAUSES_BY_CODE[code];
  if (knownCause) return knownCause;
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return 'its TLS certificate is not trusted. Add it, or its CA, to the file in NODE_EXTRA_CA_CERTS';
  }
  return `the connection failed (${code})`;
}

/** Maps a socket or HTTP client error by its code alone, because its message may quote a URL. */
export function toCameraError(error: unknown, host: string): CameraError {
  if (isCameraError(error)) return error;
  if (error instanceof Error && /^(HTTPParser|HeadersOverflow)Error$/.test(error.name)) {
    return new CameraError('bad_reply', `The reply from ${host} is not valid HTTP.`);
  }
  const code = error instanceof Error && 'code' in error ? String(error.code) : 'no error code';
  return new CameraError(
    'unreachable',
    `Cannot reach the camera at ${host}: ${describeCause(code)}.`,
  );
}

export function createTimeoutError(host: string, timeoutMs: number): CameraError {
  return new CameraError('timeout', `The camera at ${host} did not reply within ${timeoutMs} ms.`);
}
