import type { ErrorCode } from '@tiltwatch/contracts';
import { i18n } from '../i18n';

export type RequestErrorCode =
  | ErrorCode
  | 'cancelled'
  | 'not_tiltwatch'
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'untrusted_certificate';

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** Null when no reply arrived. */
  readonly status: number | null;

  constructor(code: RequestErrorCode, status: number | null = null) {
    super(`Request failed with code ${code} and status ${status}`);
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof RequestError && error.status !== null && statuses.includes(error.status);
}

/** Returns the sentence that the user sees for any failure. */
export function describeError(error: unknown): string {
  return i18n.t(error instanceof RequestError ? error.code : 'unexpected', { ns: 'errors' });
}
