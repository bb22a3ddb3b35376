import { useQuery } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import { useEffect } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  findListedAlarm,
  getAlarmOptions,
  markCachedAlarmRead,
} from '../../services/alarms/alarmCache';
import { callApi } from '../../services/api';
import { runInBackground } from '../../services/appLog';
import { hasErrorCode } from '../../services/requestError';

async function markAlarmRead(alarmId: string): Promise<void> {
  await callApi(endpoints.markAlarmRead, { params: { alarmId } });
  markCachedAlarmRead(alarmId);
}

/** Loads one alarm, starting from the listed copy, and marks it as read. */
export function useAlarmDetail(alarmId: string) {
  const isOffline = useIsOffline();
  const { data, error, refetch } = useQuery({
    ...getAlarmOptions(alarmId),
    initialData: () => findListedAlarm(alarmId),
  });
  const alarm = hasErrorCode(error, 'not_found') ? undefined : data;

  const shouldMarkRead = alarm?.read === false && !isOffline;
  useEffect(() => {
    if (shouldMarkRead) runInBackground('Marking an alarm as read', markAlarmRead(alarmId));
  }, [alarmId, shouldMarkRead]);

  return { alarm, error, refetch };
}
