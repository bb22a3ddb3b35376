import { createHash } from 'node:crypto';
import type { CameraState } from './cameraState';

const REALM = 'Simulated camera';
const LOCKOUT_MS = 30 * 60_000;
const CLOCK_WINDOW_MS = 5 * 60_000;

export const BASIC_CHALLENGE = `Basic realm="${REALM}"`;

interface UsernameToken {
  username: string;
  passwordDigest: string;
  nonce: string;
  created: string;
}

interface DigestRequest {
  method: string;
  uri: string;
  authorization: string | undefined;
}

/** Counts the attempt and applies the lockout. Returns whether the login is accepted. */
function recordLogin(camera: CameraState, isCorrect: boolean): boolean {
  const { login, counters } = camera;
  const { clock, quirks } = camera.config;
  if (isCorrect && clock.now() >= login.lockedUntilMs) {
    login.failureCount = 0;
    return true;
  }
  counters.failedLogins += 1;
  if (!isCorrect) login.failureCount += 1;
  if (login.failureCount >= (quirks.lockoutAfterFailedLogins ?? Infinity)) {
    login.failureCount = 0;
    login.lockedUntilMs = clock.now() + LOCKOUT_MS;
  }
  return false;
}

export function verifyUsernameToken(camera: CameraState, token: UsernameToken): boolean {
  const expectedDigest = createHash('sha1')
    .update(Buffer.from(token.nonce, 'base64'))
    .update(token.created + camera.config.password)
    .digest('base64');
  const clockSkewMs = Math.abs(Date.parse(token.created) - camera.getCameraDate().getTime());
  return recordLogin(
    camera,
    token.username === camera.config.username &&
      token.passwordDigest === expectedDigest &&
      clockSkewMs <= CLOCK_WINDOW_MS,
  );
}

export function verifyBasic(camera: CameraState, authorization: string | undefined): boolean {
  if (!authorization?.startsWith('Basic ')) return false;
  const credentials = Buffer.from(`${camera.config.username}:${camera.config.password}`);
  return recordLogin(camera, authorization === `Basic ${credentials.toString('base64')}`);
}

/** Cameras offer `qop` over HTTP, and the older RFC 2069 form over RTSP. */
export function createDigestChallenge(camera: CameraState, protocol: 'http' | 'rtsp'): string {
  const challenge = `Digest realm="${REALM}", nonce="${camera.login.digestNonce}"`;
  return protocol === 'http' ? `${challenge}, qop="auth", algorithm=MD5` : challenge;
}

function hashFields(...fields: (string | undefined)[]): string {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

export function verifyDigest(camera: CameraState, request: DigestRequest): boolean {
  if (!request.authorization?.startsWith('Digest ')) return false;
  const matches = [...request.authorization.matchAll(/(\w+)=(?:"([^"]*)"|([^\s,]+))/g)];
  const { username, nonce, nc, cnonce, qop, response } = Object.fromEntries(
    matches.map(([, name = '', quotedValue, bareValue]) => [name, quotedValue ?? bareValue]),
  );
  // A nonce from before a reboot gets a new challenge, and is no failed login.
  if (nonce !== camera.login.digestNonce) return false;

  const credentialsHash = hashFields(camera.config.username, REALM, camera.config.password);
  const requestHash = hashFields(request.method, request.uri);
  const expectedResponse = qop
    ? hashFields(credentialsHash, nonce, nc, cnonce, qop, requestHash)
    : hashFields(credentialsHash, nonce, requestHash);
  return recordLogin(camera, username === camera.config.username && response === expectedResponse);
}
