import { idSchema, type Alarm } from '@tiltwatch/contracts';
import * as z from 'zod';
import { i18n } from '../../i18n';
import { getPlatform, type NotificationText } from '../../platform';
import { formatDateTime } from '../../utils/formatTime';
import { runInBackground } from '../appLog';
import { createAccountGuard, type Session } from '../session';
import { getAccountKey, readStoredValue, writeStoredValue } from '../storage';

const MAX_STORED_IDS = 100;

function buildNotificationText({ type, deviceName, occurredAt }: Alarm): NotificationText {
  return {
    title: i18n.t(`notifications:alarm.${type}`, { deviceName }),
    body: formatDateTime(occurredAt),
    channelName: i18n.t('notifications:alarm.channelName'),
  };
}

/** Shows each pushed alarm once. The server repeats an alarm whose acknowledgement was lost. */
export function startAlarmNotifications(session: Session): () => void {
  const { pushChannel, notifier } = getPlatform();
  const checkAccount = createAccountGuard();
  const storageKey = getAccountKey(session, 'notifiedAlarmIds');
  let notifiedIds: string[] = [];

  async function restoreNotifiedIds(): Promise<void> {
    notifiedIds = (await readStoredValue(storageKey, z.array(idSchema))) ?? [];
  }
  const restoration = restoreNotifiedIds();

  async function showAlarmOnce(alarm: Alarm): Promise<void> {
    await restoration;
    checkAccount();
    if (notifiedIds.includes(alarm.id)) return;
    notifiedIds = [alarm.id, ...notifiedIds].slice(0, MAX_STORED_IDS);
    await Promise.all([
      notifier.showAlarm(alarm, buildNotificationText(alarm)),
      writeStoredValue(storageKey, notifiedIds),
    ]);
  }

  const unsubscribe = pushChannel.onAlarm((alarm) =>
    runInBackground('Showing an alarm notification', showAlarmOnce(alarm)),
  );

  return () => {
    unsubscribe();
    runInBackground('Clearing alarm notifications', notifier.clearAlarms());
  };
}
