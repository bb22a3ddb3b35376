/** Size and rate limits that the server enforces. */
export const LIMITS = {
  maxBodyBytes: 64 * 1024,
  maxNameLength: 60,
  maxUsernameLength: 64,
  minPasswordLength: 8,
  maxPasswordLength: 256,
  defaultPageSize: 50,
  maxPageSize: 200,
  maxSocketsPerUser: 32,
  maxRequestsPerSessionPerMinute: 12_000,
  maxRequestsPerAddressPerMinute: 120_000,
  maxFailedSignInsPerUsername: 10,
  maxFailedSignInsPerAddress: 200,
  maxFailedPairingsPerUser: 20,
  failureWindowMs: 10 * 60_000,
} as const;
