import pg from 'pg';
import { ConfigurationError } from '../runtime/configurationError';
import { getClientConfig } from './database';

/** Opens one connection outside the pool. A failure names its cause, but never the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client(getClientConfig(databaseUrl));
    // The owner learns of a broken connection from its queries and the `end` event.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    // A refused dual-stack connection is an AggregateError with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL with DATABASE_URL: ${message || code}`,
    );
  }
}
