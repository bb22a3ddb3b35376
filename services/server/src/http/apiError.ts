import type { ErrorCode } from '@tiltwatch/contracts';
import { CameraError, type CameraErrorKind } from '../cameras/cameraError';
import { DatabaseUnavailableError } from '../database/database';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const CAMERA_ERROR_CODES: Partial<Record<CameraErrorKind, ErrorCode>> = {
  login_refused: 'camera_login_failed',
  busy: 'camera_busy',
  presets_full: 'camera_presets_full',
  preset_missing: 'preset_lost',
  unsupported: 'capability_missing',
};

/** Express and its body parser report a bad request as an error with a 4xx `status`. */
function convertExpressError(error: Error & { status: unknown }): ApiError | null {
  if (typeof error.status !== 'number' || error.status >= 500) return null;
  if (error.status === 413)
    return new ApiError('body_too_large', 'The request body is over the size limit.');
  if (error.status === 404) return new ApiError('not_found', 'No such file.');
  // A parse error's message quotes the body, which may hold a password.
  if (error instanceof SyntaxError)
    return new ApiError('invalid_request', 'The request body is not valid JSON.');
  return new ApiError('invalid_request', error.message);
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof CameraError)
    return new ApiError(CAMERA_ERROR_CODES[error.kind] ?? 'camera_failed', error.message);
  if (error instanceof DatabaseUnavailableError)
    return new ApiError('service_unavailable', 'The database is unavailable.');
  const expressError =
    error instanceof Error && 'status' in error ? convertExpressError(error) : null;
  return (
    expressError ?? new ApiError('internal_error', 'The server failed. Its log has the cause.')
  );
}
