import { useMutation, useQuery } from '@tanstack/react-query';
import { endpoints, type OutputState } from '@tiltwatch/contracts';
import { useFeedEvent } from '../../../hooks/useFeedEvent';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { callApi } from '../../../services/api';
import { getQueryOptions, queryClient } from '../../../services/queryCache';

// Some cameras send no event when their siren or light turns itself off.
const POLL_INTERVAL_MS = 3000;

const getOutputQueryOptions = (deviceId: string) =>
  getQueryOptions(endpoints.getOutputs, { params: { deviceId } });

async function storeOutputs(outputs: OutputState): Promise<void> {
  const { queryKey } = getOutputQueryOptions(outputs.deviceId);
  // An in-flight poll may be older than `outputs`.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, outputs);
}

function useOutputSwitch(
  deviceId: string,
  endpoint: typeof endpoints.setSiren | typeof endpoints.setLight,
) {
  return useMutation({
    mutationFn: (on: boolean) => callApi(endpoint, { params: { deviceId }, body: { on } }),
    onSuccess: storeOutputs,
  });
}

export function useOutputs(deviceId: string) {
  const isScreenVisible = useIsScreenVisible();
  // Polling keeps a battery camera awake, so it stops while the screen is hidden.
  const { data } = useQuery({
    ...getOutputQueryOptions(deviceId),
    enabled: isScreenVisible,
    refetchInterval: POLL_INTERVAL_MS,
  });
  useFeedEvent('outputs.changed', ({ outputs }) => void storeOutputs(outputs));

  return {
    isSirenOn: data?.siren === true,
    isLightOn: data?.light === true,
    sirenSwitch: useOutputSwitch(deviceId, endpoints.setSiren),
    lightSwitch: useOutputSwitch(deviceId, endpoints.setLight),
  };
}
