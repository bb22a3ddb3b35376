import { CameraError, isCameraError } from './cameraError';

const HTTP_PARSER_CODE_PREFIX = 'HPE_';
const CAUSES_BY_CODE: Record<string, string> = {
  ECONNREFUSED: 'the connection was refused',
  ENOTFOUND: 'the host name was not found',
  EAI_AGAIN: 'the DNS lookup failed',
  EHOSTUNREACH: 'there is no route to the host',
  ENETUNREACH: 'there is no route to the network',
  ETIMEDOUT: 'the connection timed out',
  ECONNRESET: 'the connection closed before a complete reply',
  EPIPE: 'the connection closed before a complete reply',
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

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : 'no error code';
}

export function isConnectionReset(error: unknown): boolean {
  return ['ECONNRESET', 'EPIPE'].includes(getErrorCode(error));
}

/** Maps a socket or HTTP client error by its code alone, because its message may quote a URL. */
export function toCameraError(error: unknown, host: string): CameraError {
  if (isCameraError(error)) return error;
  const code = getErrorCode(error);
  if (code.startsWith(HTTP_PARSER_CODE_PREFIX)) {
    return new CameraError('bad_reply', `The reply from ${host} is not valid HTTP.`);
  }
  return new CameraError(
    'unreachable',
    `Cannot reach the camera at ${host}: ${describeCause(code)}.`,
  );
}

export function createTimeoutError(host: string, timeoutMs: number): CameraError {
  return new CameraError('timeout', `The camera at ${host} did not reply within ${timeoutMs} ms.`);
}
