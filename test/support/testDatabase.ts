import { randomBytes } from 'node:crypto';
import { connectClient } from '@tiltwatch/server/database/connectClient';

const BASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function buildDatabaseUrl(baseUrl: string, databaseName: string): string {
  const url = new URL(baseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceSql(baseUrl: string, sql: string): Promise<void> {
  const client = await connectClient(buildDatabaseUrl(baseUrl, 'postgres'));
  await client.query(sql).finally(() => client.end());
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL, whose own database is never touched. */
export async function createTestDatabase(baseUrl = BASE_URL) {
  const name = `tiltwatch_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceSql(baseUrl, `CREATE DATABASE ${name}`);
  return {
    url: buildDatabaseUrl(baseUrl, name),
    /** Has the effect of stopping PostgreSQL, on this database alone. */
    async refuseConnections() {
      await runMaintenanceSql(baseUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runMaintenanceSql(
        baseUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
      );
    },
    acceptConnections: () =>
      runMaintenanceSql(baseUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => runMaintenanceSql(baseUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
