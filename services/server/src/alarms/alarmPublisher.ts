import type { Alarm } from '@tiltwatch/contracts';
import type { SessionKey } from '../http/routeTable';
import type { CoreServices } from '../serverContext';
import { findAlarm, listViewerIds } from './alarmQueries';
import { convertToAlarm } from './convertToAlarm';
import { listRegisteredSessionIds, listUnacknowledgedAlarms } from './pushQueries';

/** After a gap, older alarms stay unread in the list and do not notify. */
export const MAX_MISSED_NOTIFICATIONS_PER_TYPE = 5;

function sendNotification({ events }: CoreServices, sessionId: string, alarm: Alarm): void {
  events.emit(
    'feed.publish',
    { sessionId, deviceId: alarm.deviceId },
    { type: 'alarm.notification', alarm },
  );
}

export async function notifyRegisteredSessions(
  services: CoreServices,
  alarm: Alarm,
): Promise<void> {
  const sessionIds = await listRegisteredSessionIds(services.database, alarm.deviceId, alarm.type);
  for (const sessionId of sessionIds) sendNotification(services, sessionId, alarm);
}

/** A write to a half-open socket succeeds, so only the app's acknowledgement counts as delivery. */
export async function sendMissedNotifications(
  services: CoreServices,
  session: SessionKey,
): Promise<void> {
  const records = await listUnacknowledgedAlarms(
    services.database,
    session,
    MAX_MISSED_NOTIFICATIONS_PER_TYPE,
  );
  for (const record of records) {
    if (!record.read) sendNotification(services, session.id, convertToAlarm(record));
  }
}

export async function publishAlarmUpdate(
  { database, events }: CoreServices,
  alarmId: string,
): Promise<void> {
  const record = await findAlarm(database, alarmId);
  if (!record) return;
  const audience = { deviceId: record.deviceId, userIds: await listViewerIds(database, record) };
  // `read` differs for each user, so the event omits it.
  const { read, ...alarm } = convertToAlarm(record);
  events.emit('feed.publish', audience, { type: 'alarm.updated', alarm });
}
