import { useEffect, useState } from 'react';
import { useFeedEvent } from '../../../hooks/useFeedEvent';
import { dropLaterPages, refetchFirstPage } from './photoList';

const REFETCH_DELAY_MS = 1500;

/**
 * Refetches the newest photos after the feed reports a change. All events within `REFETCH_DELAY_MS`
 * share one request, and while `canRefetch` is false they wait.
 */
export function useLivePhotoList(canRefetch: boolean): void {
  const [isStale, setIsStale] = useState(false);
  useFeedEvent('photos.changed', () => setIsStale(true));
  useFeedEvent('device.added', () => setIsStale(true));

  useEffect(() => {
    if (!isStale || !canRefetch) return;
    const timer = setTimeout(() => {
      setIsStale(false);
      void refetchFirstPage();
    }, REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isStale, canRefetch]);

  useEffect(() => dropLaterPages, []);
}
