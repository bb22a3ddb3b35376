export type SteeringLock =
  { reason: 'offline' | 'pictureNotLive' } | { reason: 'otherUser'; username: string };

interface SteeringConditions {
  isOffline: boolean;
  isPictureLive: boolean;
  /** Another user who holds the camera. */
  otherUsername: string | null;
}

/** Returns why the pad and zoom are disabled, or null when they work. */
export function getSteeringLock(conditions: SteeringConditions): SteeringLock | null {
  const { isOffline, isPictureLive, otherUsername } = conditions;
  if (isOffline) return { reason: 'offline' };
  if (!isPictureLive) return { reason: 'pictureNotLive' };
  if (otherUsername !== null) return { reason: 'otherUser', username: otherUsername };
  return null;
}
