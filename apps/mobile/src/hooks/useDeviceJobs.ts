import { useQuery } from '@tanstack/react-query';
import {
  endpoints,
  findRunningJob,
  JOB_POLL_INTERVAL_MS,
  type DeviceJobs,
} from '@tiltwatch/contracts';
import { getQueryOptions, updateQueryData } from '../services/queryCache';
import { useFeedEvent } from './useFeedEvent';
import { useIsOffline } from './useIsOffline';

export function getJobsOptions(deviceId: string) {
  return getQueryOptions(endpoints.getDeviceJobs, { params: { deviceId } });
}

/** Returns the device's latest jobs. The feed announces a new job, which is polled until it ends. */
export function useDeviceJobs(deviceId: string): DeviceJobs | undefined {
  const isOffline = useIsOffline();
  const options = getJobsOptions(deviceId);

  useFeedEvent('jobs.changed', (event) => {
    if (event.deviceId === deviceId) updateQueryData(options.queryKey, () => event.jobs);
  });

  return useQuery({
    ...options,
    enabled: !isOffline,
    refetchInterval: ({ state }) =>
      state.error || (state.data && findRunningJob(state.data)) ? JOB_POLL_INTERVAL_MS : false,
  }).data;
}
