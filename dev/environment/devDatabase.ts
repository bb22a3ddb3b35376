import { getClientConfig } from '@tiltwatch/server/database/database';
import { ConfigurationError } from '@tiltwatch/server/runtime/configurationError';
import pg from 'pg';
import { describeConnectionFailure, describeMissingCreateRight } from './databaseMessages';
import { getDatabaseName } from './devSettings';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
const MARKER_TABLE = 'tiltwatch_dev_marker';

/** Returns false, without running `operation`, if the database does not exist. */
async function runOnDatabase(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<void>,
): Promise<boolean> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  try {
    const error = await client.connect().then(
      () => null,
      (reason: NodeJS.ErrnoException) => reason,
    );
    if (error?.code === UNKNOWN_DATABASE_SQLSTATE) return false;
    if (error) throw new ConfigurationError(describeConnectionFailure(client, error));
    await operation(client);
    return true;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new ConfigurationError(`Cannot set up the database in DATABASE_URL: ${error.message}`);
  } finally {
    await client.end();
  }
}

async function createDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client
    .query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`)
    .catch((error: pg.DatabaseError) => {
      if (error.code !== INSUFFICIENT_PRIVILEGE_SQLSTATE) throw error;
      throw new ConfigurationError(describeMissingCreateRight(client, databaseName));
    });
}

async function markDatabase(client: pg.Client): Promise<void> {
  const { rows: tables } = await client.query<{ tablename: string }>(
    `SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  if (tables.some(({ tablename }) => tablename === MARKER_TABLE)) return;
  if (tables.length > 0) {
    throw new ConfigurationError(
      `The database "${client.database}" has tables that npm run dev did not create, so it gets no test logins and was left unchanged.\n` +
        'Unset DATABASE_URL, or name a new database in it.',
    );
  }
  await client.query(`CREATE TABLE ${MARKER_TABLE} ()`);
}

/**
 * Creates the database if it is missing, and marks it as a dev database if it is empty.
 * Throws a `ConfigurationError` for any other unmarked database, which may be a real one.
 */
export async function claimDevDatabase(databaseUrl: string): Promise<void> {
  if (await runOnDatabase(databaseUrl, markDatabase)) return;
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  await runOnDatabase(maintenanceUrl.href, (client) =>
    createDatabase(client, getDatabaseName(databaseUrl)),
  );
  await runOnDatabase(databaseUrl, markDatabase);
}
