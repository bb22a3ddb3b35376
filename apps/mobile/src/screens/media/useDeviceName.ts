import { useQuery } from '@tanstack/react-query';
import { deviceListOptions } from '../../services/deviceList';

/** Undefined if the device is not on the account. A change of its status causes no render. */
export function useDeviceName(deviceId: string | undefined): string | undefined {
  return useQuery({
    ...deviceListOptions,
    select: (page) => page.items.find(({ id }) => id === deviceId)?.name,
  }).data;
}
