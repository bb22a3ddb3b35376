import type { ServerContext } from '../serverContext';
import { addAuthRoutes } from './authRoutes';
import { listUsers } from './userQueries';

const CLEANUP_INTERVAL_MS = 60 * 60_000;

export async function startAuth(context: ServerContext): Promise<void> {
  const { tasks, sessions, database, logger } = context;
  addAuthRoutes(context);
  tasks.repeatTask('delete expired sessions', CLEANUP_INTERVAL_MS, sessions.deleteExpiredSessions);

  if ((await listUsers(database)).length === 0) {
    logger.warn(
      'There are no users yet. Add the first with: npm run admin -- user add NAME --manage',
    );
  }
}
