import { useQuery } from '@tanstack/react-query';
import { unreadCountOptions } from '../../services/alarms/alarmCache';

export function useUnreadAlarmCount(): number {
  return useQuery(unreadCountOptions).data?.unreadCount ?? 0;
}
