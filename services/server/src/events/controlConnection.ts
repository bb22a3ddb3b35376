import pg from 'pg';
import { connectClient } from '../database/connectClient';
import type { Clock } from '../runtime/clock';
import { ConfigurationError } from '../runtime/configurationError';
import type { Logger } from '../runtime/logger';
import { createTaskGroup } from '../runtime/taskGroup';
import type { EventBus } from './eventBus';

const SERVER_LOCK_ID = 0x74696c74;
const LOCK_NOT_AVAILABLE = '55P03';

class ServerLockError extends ConfigurationError {
  constructor() {
    super(
      'Another Tiltwatch server is running on this database. Only one may drive the cameras: stop it first.',
    );
  }
}

interface ControlConnectionOptions {
  databaseUrl: string;
  events: EventBus;
  clock: Clock;
  logger: Logger;
  /** Another server took the lock while the connection was down. This one must stop. */
  onLockLost(error: Error): void;
}

async function connectWithLock(databaseUrl: string): Promise<pg.Client> {
  const client = await connectClient(databaseUrl);
  try {
    // The timeout covers a predecessor that is just exiting. Keepalives free a dead host's lock.
    await client.query(`
      SET lock_timeout = '1s';
      SET tcp_keepalives_idle = 10;
      SET tcp_keepalives_interval = 2;
      LISTEN user_changed;
      LISTEN devices_changed`);
    await client.query('SELECT pg_advisory_lock($1)', [SERVER_LOCK_ID]);
    return client;
  } catch (error) {
    await client.end();
    const isLockHeld = error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
    throw isLockHeld ? new ServerLockError() : error;
  }
}

/** Holds the single-server lock and relays change notifications, across PostgreSQL restarts. */
export async function openControlConnection({
  databaseUrl,
  events,
  clock,
  logger,
  onLockLost,
}: ControlConnectionOptions) {
  const tasks = createTaskGroup(clock, logger);
  let client: pg.Client;

  async function connect(): Promise<void> {
    client = await connectWithLock(databaseUrl);
    client.on('notification', ({ channel, payload }) => {
      if (channel === 'user_changed') events.emit('database.userChanged', payload ?? null);
      else events.emit('database.devicesChanged');
    });
    client.once('end', () => tasks.retryTask('reconnect to PostgreSQL', reconnect));
  }

  async function reconnect(): Promise<void> {
    try {
      await connect();
    } catch (error) {
      if (error instanceof ServerLockError) return onLockLost(error);
      throw error;
    }
    logger.info('Reconnected to PostgreSQL and reacquired the server lock');
    // PostgreSQL does not replay the notifications that were sent in the gap.
    events.emit('database.userChanged', null);
    events.emit('database.devicesChanged');
  }

  await connect();
  return {
    async close() {
      await tasks.close();
      await client.end();
    },
  };
}
