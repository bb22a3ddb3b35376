import * as z from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_pairing_code: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  token_expired: 401,
  not_permitted: 403,
  not_found: 404,
  unknown_pairing_code: 404,
  already_registered: 409,
  capability_missing: 409,
  device_offline: 409,
  camera_busy: 409,
  steering_busy: 409,
  hold_ended: 409,
  preset_limit_reached: 409,
  camera_presets_full: 409,
  preset_lost: 409,
  tour_needs_points: 409,
  talk_busy: 409,
  job_running: 409,
  sd_card_required: 409,
  battery_too_low: 409,
  firmware_up_to_date: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  camera_failed: 502,
  camera_login_failed: 502,
  video_unavailable: 502,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
