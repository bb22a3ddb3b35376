import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MIN_POOL_SIZE = 5;
// SQLSTATEs: connection exception, no resources, database not accepting connections, shutdown.
const UNAVAILABLE_SQLSTATE = /^(08|53|55000|57)/;

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
}

export interface Queryable {
  queryRows<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Returns the first row, or null if there is none. */
  queryRow<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<Row | null>;
}

export interface Database extends Queryable {
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Opens the connections that the pool keeps while idle. */
  fillPool(): Promise<void>;
  close(): Promise<void>;
}

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'tiltwatch',
  };
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

function rethrowDatabaseError(error: Error): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? ''))
    throw error;
  throw new DatabaseUnavailableError(`PostgreSQL is unavailable: ${error.message}`);
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  async function queryRows<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]) {
    const result = await client.query<Row>(sql, values).catch(rethrowDatabaseError);
    return result.rows;
  }
  async function queryRow<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]) {
    const [row] = await queryRows<Row>(sql, values);
    return row ?? null;
  }
  return { queryRows, queryRow };
}

export function createDatabase(databaseUrl: string): Database {
  // Idle connections stay open, so that the first steering command never waits for a new one.
  const pool = new pg.Pool({ ...getClientConfig(databaseUrl), min: MIN_POOL_SIZE });
  // A broken connection also fails its next query. Without a listener, its event ends the process.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  return {
    ...createQueryable(pool),
    async runTransaction(operation) {
      const client = await pool.connect().catch(rethrowDatabaseError);
      const transaction = createQueryable(client);
      try {
        await transaction.queryRows('BEGIN');
        const result = await operation(transaction);
        await transaction.queryRows('COMMIT');
        return result;
      } catch (error) {
        await transaction.queryRows('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },
    async fillPool() {
      const { queryRows } = createQueryable(pool);
      await Promise.all(Array.from({ length: MIN_POOL_SIZE }, () => queryRows('SELECT 1')));
    },

    close: () => pool.end(),
  };
}
