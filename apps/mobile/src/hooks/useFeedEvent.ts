import type { FeedEvent, FeedEventOf } from '@tiltwatch/contracts';
import { useEffect, useEffectEvent } from 'react';
import { subscribeToFeed } from '../services/eventFeed';

export function useFeedEvent<Type extends FeedEvent['type']>(
  type: Type,
  onEvent: (event: FeedEventOf<Type>) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => subscribeToFeed(type, (event) => handleEvent(event)), [type]);
}
