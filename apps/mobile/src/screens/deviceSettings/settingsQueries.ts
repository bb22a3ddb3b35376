import { useQuery, type QueryKey } from '@tanstack/react-query';
import { endpoints, type Device } from '@tiltwatch/contracts';
import { useFeedEvent } from '../../hooks/useFeedEvent';
import { getQueryOptions, queryClient } from '../../services/queryCache';

export function getSettingsOptions(deviceId: string) {
  return getQueryOptions(endpoints.getDeviceSettings, { params: { deviceId } });
}

/** Refetches when the server announces new values, and when the device returns or is updated. */
function useRefetchOnChange(device: Device, queryKey: QueryKey): void {
  const refetchQuery = () => void queryClient.invalidateQueries({ queryKey });

  useFeedEvent('settings.changed', ({ deviceId }) => {
    if (deviceId === device.id) refetchQuery();
  });
  useFeedEvent('device.updated', ({ device: { id, online, firmwareVersion } }) => {
    if (id !== device.id) return;
    if ((online && !device.online) || firmwareVersion !== device.firmwareVersion) refetchQuery();
  });
}

export function useSettingsQuery(device: Device) {
  const options = getSettingsOptions(device.id);
  useRefetchOnChange(device, options.queryKey);
  return useQuery(options);
}

export function useFirmwareQuery(device: Device) {
  const options = getQueryOptions(endpoints.getFirmwareInfo, { params: { deviceId: device.id } });
  useRefetchOnChange(device, options.queryKey);
  return useQuery(options);
}
