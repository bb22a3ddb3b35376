import { queryOptions } from '@tanstack/react-query';
import { endpoints, type TourState } from '@tiltwatch/contracts';
import { callApi } from '../api';
import { followSteering, subscribeToFeed } from '../eventFeed';
import { getQueryOptions, updateQueryData } from '../queryCache';

export interface Tour extends TourState {
  /** The time on this phone's clock that `dwellRemainingMs` counts from. */
  receivedAtMs: number;
}

function addReceiptTime(tour: TourState): Tour {
  return { ...tour, receivedAtMs: Date.now() };
}

export function getSteeringOptions(deviceId: string) {
  return getQueryOptions(endpoints.getSteering, { params: { deviceId } });
}

export function getPresetsOptions(deviceId: string) {
  return getQueryOptions(endpoints.listPresets, { params: { deviceId } });
}

export function getTourOptions(deviceId: string) {
  const params = { deviceId };
  return queryOptions<Tour>({
    queryKey: [endpoints.getTour.path, { params }],
    queryFn: ({ signal }) => callApi(endpoints.getTour, { params, signal }).then(addReceiptTime),
  });
}

/** Applies the feed's events to the three queries above. Returns the unsubscribe function. */
export function subscribeToSteeringEvents(openDeviceId: string): () => void {
  const unsubscribers = [
    followSteering(openDeviceId),
    subscribeToFeed('steering.changed', ({ steering }) =>
      updateQueryData(getSteeringOptions(steering.deviceId).queryKey, () => steering),
    ),
    subscribeToFeed('presets.changed', ({ deviceId, presets }) =>
      updateQueryData(getPresetsOptions(deviceId).queryKey, (page) => ({
        ...page,
        items: presets,
      })),
    ),
    subscribeToFeed('tour.changed', (event) => {
      const tour = addReceiptTime(event.tour);
      updateQueryData(getTourOptions(tour.deviceId).queryKey, () => tour);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
