import { useMutation } from '@tanstack/react-query';
import type { Endpoint } from '@tiltwatch/contracts';
import { callApi } from '../../../services/api';
import type { RequestInput } from '../../../services/httpTransport';
import { queryClient } from '../../../services/queryCache';
import { getPresetsOptions } from '../../../services/steering/steeringQueries';

/** A call that changes the device's presets. It stays pending until the list shows the result. */
export function usePresetCommand<E extends Endpoint>(deviceId: string, endpoint: E) {
  return useMutation({
    mutationFn: (input: RequestInput<E>) => callApi(endpoint, input),
    onSuccess: () => queryClient.invalidateQueries(getPresetsOptions(deviceId)),
  });
}
