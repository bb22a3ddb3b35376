const RESPONSE_CODES = {
  'param error': -4,
  'max session': -5,
  'please login first': -6,
  'login failed': -7,
  'not support': -9,
  'same version': -30,
  busy: -31,
  'device offline': -99,
  'get upgrade status failed': -103,
  'the video file does not exist': -222,
};

/** Thrown by a command handler, and sent as the API's error reply. */
export class ApiError extends Error {
  readonly rspCode: number;

  constructor(detail: keyof typeof RESPONSE_CODES) {
    super(detail);
    this.rspCode = RESPONSE_CODES[detail];
  }
}
