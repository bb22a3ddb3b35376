import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type pg from 'pg';
import { ConfigurationError } from '../runtime/configurationError';
import type { Secrets } from '../runtime/secrets';
import { connectClient } from './connectClient';

const packagePath = createRequire(import.meta.url).resolve('@tiltwatch/server/package.json');
const MIGRATIONS_DIRECTORY = path.join(path.dirname(packagePath), 'migrations');

async function isSchemaCurrent(client: pg.Client): Promise<boolean> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).sort();
  // It fails in a new database. The runner reports any other cause.
  const applied = await client
    .query<{ name: string }>('SELECT name FROM migrations ORDER BY id')
    .catch(() => null);
  return isDeepStrictEqual(
    applied?.rows.map(({ name }) => `${name}.sql`),
    fileNames,
  );
}

async function runMigrations(client: pg.Client): Promise<void> {
  // Loaded on demand, because it takes longer to load than an admin command takes to run.
  const { runner } = await import('node-pg-migrate');
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
  } catch (error) {
    // The runner appends the stack trace of its cause to the message.
    const [reason] = (error as Error).message.split('\n');
    throw new ConfigurationError(`Cannot migrate the database in DATABASE_URL: ${reason}`);
  }
}

async function verifySecret(client: pg.Client, secrets: Secrets): Promise<void> {
  const secretCheck = secrets.signText('secret check');
  await client.query('INSERT INTO installation (secret_check) VALUES ($1) ON CONFLICT DO NOTHING', [
    secretCheck,
  ]);
  const { rowCount } = await client.query('SELECT FROM installation WHERE secret_check = $1', [
    secretCheck,
  ]);
  if (rowCount === 0) {
    throw new ConfigurationError(
      'TILTWATCH_SECRET is not the secret that this database was set up with, so its camera passwords cannot be decrypted',
    );
  }
}

/** Brings the schema up to date, and checks that the secret belongs to this database. */
export async function prepareDatabase(databaseUrl: string, secrets: Secrets): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    if (!(await isSchemaCurrent(client))) await runMigrations(client);
    await verifySecret(client, secrets);
  } finally {
    await client.end();
  }
}
