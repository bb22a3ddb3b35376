import type { InfiniteData } from '@tanstack/react-query';
import type { Alarm, AlarmType, Page } from '@tiltwatch/contracts';
import { listPagedItems, mapPagedItems } from '../pagedData';

export type AlarmPages = InfiniteData<Page<Alarm>, string | null>;

export interface AlarmFilter {
  deviceId?: string;
  type?: AlarmType;
}

export function matchesFilter(alarm: Alarm, { deviceId, type }: AlarmFilter): boolean {
  return (!deviceId || deviceId === alarm.deviceId) && (!type || type === alarm.type);
}

/** Puts `alarm` first, unless a page already holds it. */
export function prependAlarm(data: AlarmPages, alarm: Alarm): AlarmPages {
  const [firstPage, ...otherPages] = data.pages;
  if (!firstPage || listPagedItems(data).some(({ id }) => id === alarm.id)) return data;
  return { ...data, pages: [{ ...firstPage, items: [alarm, ...firstPage.items] }, ...otherPages] };
}

export function patchAlarm(data: AlarmPages, alarmId: string, change: Partial<Alarm>): AlarmPages {
  return mapPagedItems(data, (items) =>
    items.map((alarm) => (alarm.id === alarmId ? { ...alarm, ...change } : alarm)),
  );
}

export function removeAlarm(data: AlarmPages, alarmId: string): AlarmPages {
  return mapPagedItems(data, (items) => items.filter(({ id }) => id !== alarmId));
}
