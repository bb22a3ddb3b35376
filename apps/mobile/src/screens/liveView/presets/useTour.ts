import { useMutation, useQuery } from '@tanstack/react-query';
import { endpoints, type BodyInput } from '@tiltwatch/contracts';
import { callApi } from '../../../services/api';
import { getTourOptions } from '../../../services/steering/steeringQueries';
import { showCommandError } from '../showCommandError';

export function useTour(deviceId: string) {
  const { data: tour, error: loadError, refetch } = useQuery(getTourOptions(deviceId));
  const { mutate: setTour, isPending } = useMutation({
    mutationFn: (body: BodyInput<typeof endpoints.setTour>) =>
      callApi(endpoints.setTour, { params: { deviceId }, body }),
    // The reply is not stored, because the feed may already have delivered a newer state.
    onSuccess: () => refetch(),
    onError: showCommandError,
  });

  return { tour, loadError, reloadTour: () => void refetch(), setTour, isPending };
}
