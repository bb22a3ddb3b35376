import { useMutation, useQuery } from '@tanstack/react-query';
import { endpoints, type SteeringSettings } from '@tiltwatch/contracts';
import { callApi } from '../../../services/api';
import { getSteeringOptions } from '../../../services/steering/steeringQueries';
import { showCommandError } from '../showCommandError';

/** `settings` includes a change while it is being saved, and reverts if the save fails. */
export function useSteeringSettings(deviceId: string) {
  const { data, error, refetch } = useQuery({
    ...getSteeringOptions(deviceId),
    select: (steering) => steering.settings,
  });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (body: Partial<SteeringSettings>) =>
      callApi(endpoints.updateSteeringSettings, { params: { deviceId }, body }),
    onSuccess: () => refetch(),
    onError: showCommandError,
  });

  return {
    settings: data && isPending ? { ...data, ...variables } : data,
    loadError: error,
    reloadSettings: () => void refetch(),
    changeSettings: (changes: Partial<SteeringSettings>) => mutate(changes),
  };
}
