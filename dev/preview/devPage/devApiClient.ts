import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { DEV_API_PATH, type DevCommand, type DevState } from '../../environment/devApiContract';

const POLL_INTERVAL_MS = 250;

export function useDevState() {
  return useQuery({
    queryKey: ['devState'],
    queryFn: async () => (await axios.get<DevState>(DEV_API_PATH)).data,
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
  });
}

/** The next poll shows the result. */
export function sendCommand(command: DevCommand): void {
  void axios.post(DEV_API_PATH, command);
}
