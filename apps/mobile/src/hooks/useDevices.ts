import { useQuery } from '@tanstack/react-query';
import type { Device } from '@tiltwatch/contracts';
import { deviceListOptions } from '../services/deviceList';

export function useDeviceListQuery() {
  return useQuery(deviceListOptions);
}

/** Re-renders only when this device changes. */
export function useDevice(deviceId: string): Device | undefined {
  return useQuery({
    ...deviceListOptions,
    select: (page) => page.items.find(({ id }) => id === deviceId),
  }).data;
}

/** Does not re-render when a listed device changes. */
export function useDeviceCountQuery() {
  return useQuery({ ...deviceListOptions, select: (page) => page.items.length });
}
