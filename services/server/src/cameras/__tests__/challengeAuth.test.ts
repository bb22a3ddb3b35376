import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { createChallengeAuthenticator } from '../challengeAuth';

function createAuthenticator(challenge: string | string[], username = 'admin') {
  const authenticator = createChallengeAuthenticator({ username, password: 'secret' });
  authenticator.acceptChallenge(challenge);
  return authenticator;
}

test.each([
  ['MD5', 'md5'],
  ['SHA-256', 'sha256'],
])('answers a %s Digest challenge that has no qop', (algorithm, hashName) => {
  const hashText = (text: string) => createHash(hashName).update(text).digest('hex');
  const expected = hashText(`${hashText('admin:Gate, "A":secret')}:n1:${hashText('GET:/a')}`);
  const authenticator = createAuthenticator(
    `Digest realm="Gate, \\"A\\"", nonce="n1", algorithm=${algorithm}`,
  );

  expect(authenticator.createAuthorization('GET', '/a')).toContain(`response="${expected}"`);
});

test('increments the nonce count on each request', () => {
  const authenticator = createAuthenticator('Digest qop="auth", realm="r", nonce="n"');
  authenticator.createAuthorization('GET', '/');

  expect(authenticator.createAuthorization('GET', '/')).toContain('nc=00000002');
});

test.each([
  [['Basic realm="r"', 'Digest realm="r", nonce="n"']],
  ['Basic realm="r", Digest realm="r", nonce="n"'],
])('prefers Digest to Basic in %j', (challenge) => {
  expect(createAuthenticator(challenge).createAuthorization('GET', '/')).toMatch(/^Digest /);
});

test('does not answer an unknown scheme', () => {
  expect(createAuthenticator('Bearer realm="r"').createAuthorization('GET', '/')).toBeUndefined();
});

test('keeps a username inside its quoted field', () => {
  const authenticator = createAuthenticator('Digest realm="r", nonce="n"', 'a"\r\nb');

  expect(authenticator.createAuthorization('GET', '/')).toContain('username="a\\"b"');
});
