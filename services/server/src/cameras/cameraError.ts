export type CameraErrorKind =
  /** No connection, or the connection broke before a whole reply. */
  | 'unreachable'
  /** No whole reply before the deadline. The camera may still have carried the command out. */
  | 'timeout'
  | 'login_refused'
  /** The address answers, but not as an ONVIF device. */
  | 'not_onvif'
  /** Malformed, or past the size limit. */
  | 'bad_reply'
  /** Calibrating or still moving. The same command may succeed later. */
  | 'busy'
  | 'presets_full'
  | 'preset_missing'
  | 'unsupported'
  /** Any other fault that the camera answered with. */
  | 'refused';

/** The only error that a driver throws. Its message never holds a password or token. */
export class CameraError extends Error {
  override readonly name = 'CameraError';

  constructor(
    readonly kind: CameraErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export function isCameraError(error: unknown, ...kinds: CameraErrorKind[]): error is CameraError {
  return error instanceof CameraError && (kinds.length === 0 || kinds.includes(error.kind));
}

/** Returns `value`, or fails as `unsupported` if the camera has none. */
export function requireFeature<T>(value: T | null | undefined, featureName: string): T {
  if (value === null || value === undefined) {
    throw new CameraError('unsupported', `The camera does not support ${featureName}.`);
  }
  return value;
}
