import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ConfigurationError } from '@tiltwatch/server/runtime/configurationError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tiltwatch_dev';
const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../../.dev-data', import.meta.url));
const DEFAULT_PREVIEW_PORT = 4401;

export function getDatabaseName(databaseUrl: string): string {
  const isValid = /^postgres(ql)?:\/\//.test(databaseUrl) && URL.canParse(databaseUrl);
  const databaseName = isValid && decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (databaseName) return databaseName;
  throw new ConfigurationError(
    'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  );
}

export function readDevSettings(environment: NodeJS.ProcessEnv) {
  const databaseUrl = environment.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  // Images and camera presets belong to one database's rows.
  const dataDirectory = path.resolve(
    environment.DEV_DATA_DIR || DEFAULT_DATA_DIRECTORY,
    encodeURIComponent(getDatabaseName(databaseUrl)),
  );
  return {
    databaseUrl,
    dataDirectory,
    previewPort: Number(environment.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
    /** Replaces any production secret and data directory that the shell has set. */
    serverEnvironment: {
      DATABASE_URL: databaseUrl,
      TILTWATCH_SECRET: 'a secret that only npm run dev ever uses',
      TILTWATCH_DATA_DIR: path.join(dataDirectory, 'server'),
    },
  };
}

export type DevSettings = ReturnType<typeof readDevSettings>;
