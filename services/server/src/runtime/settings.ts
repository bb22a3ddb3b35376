import path from 'node:path';
import * as z from 'zod';
import { ConfigurationError } from './configurationError';

export interface MediaMtxSettings {
  apiUrl: string;
  hlsUrl: string;
  webRtcUrl: string;
  playbackUrl: string;
  username: string;
  password: string;
}

export interface Settings {
  databaseUrl: string;
  secret: string;
  dataDirectory: string;
  host: string;
  port: number;
  /** The addresses whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  logLevel: string;
  /** Null means that nothing is deleted by age. */
  retentionDays: number | null;
  minFreeBytes: number;
  timelapseIntervalMs: number;
  mediaMtx: MediaMtxSettings | null;
}

export function createIntegerSchema(min: number, max: number) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

function createHttpUrlSchema(defaultUrl: string) {
  return z
    .url({ protocol: /^https?$/, error: `must be an HTTP address, such as ${defaultUrl}` })
    .overwrite((url) => url.replace(/\/+$/, ''))
    .default(defaultUrl);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, such as postgres://tiltwatch:PASSWORD@localhost:5432/tiltwatch')
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TILTWATCH_SECRET: z
    .string('is required. Generate one with: openssl rand -hex 32')
    .min(32, 'must have 32 characters or more'),
  TILTWATCH_DATA_DIR: z.string('is required: the directory where images are kept'),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65535).default(4400),
  TILTWATCH_RETENTION_DAYS: createIntegerSchema(1, 3650).optional(),
  TILTWATCH_MIN_FREE_MB: createIntegerSchema(0, 1_000_000_000).default(2048),
  TILTWATCH_TIMELAPSE_SEC: createIntegerSchema(10, 86_400).default(300),
  TRUSTED_PROXIES: z
    .string()
    .default('127.0.0.0/8,::1')
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every((entry) => proxySchema.safeParse(entry).success),
      'must be a comma-separated list of IP addresses or CIDR ranges',
    ),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  MEDIAMTX_PASSWORD: z.string().optional(),
  MEDIAMTX_USERNAME: z.string().default('tiltwatch'),
  MEDIAMTX_API_URL: createHttpUrlSchema('http://127.0.0.1:9997'),
  MEDIAMTX_HLS_URL: createHttpUrlSchema('http://127.0.0.1:8888'),
  MEDIAMTX_WEBRTC_URL: createHttpUrlSchema('http://127.0.0.1:8889'),
  MEDIAMTX_PLAYBACK_URL: createHttpUrlSchema('http://127.0.0.1:9996'),
});

/** Throws a `ConfigurationError` that names every invalid variable and its rule, but no value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new ConfigurationError(lines.join('\n'));
  }

  const values = result.data;
  const mentionsMediaMtx = nonEmptyEntries.some(
    ([name]) => name.startsWith('MEDIAMTX_') && name in values,
  );
  if (mentionsMediaMtx && !values.MEDIAMTX_PASSWORD) {
    throw new ConfigurationError(
      'MEDIAMTX_PASSWORD is required when another MEDIAMTX_ setting is given',
    );
  }

  return {
    databaseUrl: values.DATABASE_URL,
    secret: values.TILTWATCH_SECRET,
    dataDirectory: path.resolve(values.TILTWATCH_DATA_DIR),
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
    retentionDays: values.TILTWATCH_RETENTION_DAYS ?? null,
    minFreeBytes: values.TILTWATCH_MIN_FREE_MB * 1024 * 1024,
    timelapseIntervalMs: values.TILTWATCH_TIMELAPSE_SEC * 1000,
    mediaMtx: values.MEDIAMTX_PASSWORD
      ? {
          apiUrl: values.MEDIAMTX_API_URL,
          hlsUrl: values.MEDIAMTX_HLS_URL,
          webRtcUrl: values.MEDIAMTX_WEBRTC_URL,
          playbackUrl: values.MEDIAMTX_PLAYBACK_URL,
          username: values.MEDIAMTX_USERNAME,
          password: values.MEDIAMTX_PASSWORD,
        }
      : null,
  };
}
