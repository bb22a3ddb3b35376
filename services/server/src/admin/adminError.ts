import { CameraError, type CameraErrorKind } from '../cameras/cameraError';
import { DatabaseUnavailableError } from '../database/database';
import { ConfigurationError } from '../runtime/configurationError';

export const EXIT_CODES = {
  failed: 1,
  invalid_input: 2,
  not_found: 3,
  already_exists: 4,
  camera_unreachable: 5,
  camera_login_refused: 6,
  not_onvif: 7,
} as const;

type AdminErrorCode = keyof typeof EXIT_CODES;

export class AdminError extends Error {
  override readonly name = 'AdminError';

  constructor(
    readonly code: AdminErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const CAMERA_ERROR_CODES: Partial<Record<CameraErrorKind, AdminErrorCode>> = {
  unreachable: 'camera_unreachable',
  timeout: 'camera_unreachable',
  login_refused: 'camera_login_refused',
  not_onvif: 'not_onvif',
};

/** Returns null for a defect, which should print its stack trace. */
export function convertToAdminError(error: unknown): AdminError | null {
  if (error instanceof AdminError) return error;
  if (error instanceof CameraError)
    return new AdminError(CAMERA_ERROR_CODES[error.kind] ?? 'failed', error.message);
  const isEnvironmentFault =
    error instanceof ConfigurationError || error instanceof DatabaseUnavailableError;
  return isEnvironmentFault ? new AdminError('failed', error.message) : null;
}
