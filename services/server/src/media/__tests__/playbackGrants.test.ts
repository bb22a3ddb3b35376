import { expect, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createSecrets } from '../../runtime/secrets';
import { createPlaybackGrants } from '../recordings/playbackGrants';

const clock = createManualClock();
const grants = createPlaybackGrants({ clock, secrets: createSecrets('test secret') });

test('lasts while it is being used', async () => {
  const grant = grants.issueGrant('session', 'clip.mp4');
  await clock.advance(4 * 60_000);
  grants.extendGrant(grant);
  await clock.advance(4 * 60_000);
  expect(grants.verifyGrant(grant, 'clip.mp4')).toBe('session');
});

test('expires five minutes after its last use', async () => {
  const grant = grants.issueGrant('session', 'clip.mp4');
  grants.extendGrant(grant);
  await clock.advance(5 * 60_000);
  expect(() => grants.verifyGrant(grant, 'clip.mp4')).toThrow('expired');
});

test.each([
  ['session', 'other'],
  ['session.', 'session.9'],
])('is invalid once "%s" is changed to "%s"', (text, replacement) => {
  const grant = grants.issueGrant('session', 'clip.mp4').replace(text, replacement);
  expect(() => grants.verifyGrant(grant, 'clip.mp4')).toThrow('not valid');
});
