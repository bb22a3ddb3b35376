import type { ServerContext } from '../serverContext';
import { publishAlarmUpdate, sendMissedNotifications } from './alarmPublisher';
import { finishAllCaptures } from './alarmQueries';
import { startAlarmRecorder } from './alarmRecorder';
import { addAlarmRoutes } from './alarmRoutes';
import { createAlarmWorker } from './alarmWorker';
import { addPushRoutes } from './pushRoutes';

export async function startAlarms(context: ServerContext): Promise<void> {
  const { database, cameras, events, tasks } = context;
  // A server that was killed during an alarm left it capturing.
  await finishAllCaptures(database);

  const recorder = await startAlarmRecorder(context);
  cameras.startWorkers((camera) => createAlarmWorker(context, recorder, camera));
  events.on('feed.opened', (session) =>
    tasks.retryTask('send missed notifications', () => sendMissedNotifications(context, session)),
  );
  events.on('alarm.frameDeleted', (alarmId) =>
    tasks.retryTask('publish alarm update', () => publishAlarmUpdate(context, alarmId)),
  );

  addAlarmRoutes(context);
  addPushRoutes(context);
}
