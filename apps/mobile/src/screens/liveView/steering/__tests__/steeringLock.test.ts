import { expect, test } from 'vitest';
import { getSteeringLock } from '../steeringLock';

const READY = { isOffline: false, isPictureLive: true, otherUsername: null };

test('a live picture with nobody steering is unlocked', () => {
  expect(getSteeringLock(READY)).toBeNull();
});

test('a picture that is not live locks steering', () => {
  expect(getSteeringLock({ ...READY, isPictureLive: false })).toEqual({ reason: 'pictureNotLive' });
});

test('being offline is the reason given when the picture has stopped too', () => {
  const lock = getSteeringLock({ ...READY, isOffline: true, isPictureLive: false });
  expect(lock).toEqual({ reason: 'offline' });
});

test('another user who is steering is named', () => {
  const lock = getSteeringLock({ ...READY, otherUsername: 'dana' });
  expect(lock).toEqual({ reason: 'otherUser', username: 'dana' });
});
