import { endpoints } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import { buildPage, decodeCursor } from '../http/pageCursor';
import { finishPhotoDeletion } from '../media/photoStore';
import type { ServerContext } from '../serverContext';
import { deleteAlarm, findVisibleAlarm, type AlarmRecord } from './alarmQueries';
import { convertToAlarm } from './convertToAlarm';
import { listVisibleAlarms } from './listQueries';
import { countUnreadAlarms, insertAlarmRead } from './readQueries';

export function addAlarmRoutes(context: ServerContext): void {
  const { routes, database, cameras, events } = context;

  async function requireAlarm(userId: string, alarmId: string): Promise<AlarmRecord> {
    const record = await findVisibleAlarm(database, userId, alarmId);
    if (!record) throw new ApiError('not_found', 'No such alarm on this account.');
    return record;
  }

  routes.addRoute(endpoints.listAlarms, async ({ session, query }) => {
    if (query.deviceId) await cameras.requireCamera(session.userId, query.deviceId);
    const records = await listVisibleAlarms(database, {
      userId: session.userId,
      deviceId: query.deviceId,
      type: query.type,
      before: decodeCursor(query.cursor),
      limit: query.limit + 1,
    });
    const page = buildPage(records, query.limit, ({ id, occurredAt }) => ({ id, at: occurredAt }));
    return { ...page, items: page.items.map(convertToAlarm) };
  });

  // Before getAlarm, whose path also matches /alarms/unread-count.
  routes.addRoute(endpoints.getUnreadAlarmCount, async ({ session }) => ({
    unreadCount: await countUnreadAlarms(database, session.userId),
  }));

  routes.addRoute(endpoints.getAlarm, async ({ session, params }) =>
    convertToAlarm(await requireAlarm(session.userId, params.alarmId)),
  );

  routes.addRoute(endpoints.markAlarmRead, async ({ session: { userId }, params: { alarmId } }) => {
    await requireAlarm(userId, alarmId);
    await insertAlarmRead(database, userId, alarmId);
    events.emit('feed.publish', { userIds: [userId] }, { type: 'alarm.read', alarmId });
  });

  routes.addRoute(endpoints.deleteAlarm, async ({ session, params: { alarmId } }) => {
    const { deviceId } = await requireAlarm(session.userId, alarmId);
    await deleteAlarm(database, alarmId);
    events.emit('feed.publish', { deviceId }, { type: 'alarm.deleted', alarmId });
    finishPhotoDeletion(context, deviceId);
  });
}
