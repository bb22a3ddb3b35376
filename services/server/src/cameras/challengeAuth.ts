import { createHash, randomBytes } from 'node:crypto';

export interface Credentials {
  username: string;
  password: string;
}

/** Answers the Basic and Digest challenges (RFC 7617, RFC 7616) that HTTP and RTSP share. */
interface ChallengeAuthenticator {
  /** Caches the strongest supported `WWW-Authenticate` challenge. Returns false if there is none. */
  acceptChallenge(headerValues: string | string[] | undefined): boolean;
  clearChallenge(): void;
  /** Returns the `Authorization` value, or undefined if no challenge is cached. */
  createAuthorization(method: string, uri: string): string | undefined;
}

interface Challenge {
  scheme: string;
  parameters: Map<string, string>;
}

const HASH_NAMES = new Map([
  ['SHA-256', 'sha256'],
  ['MD5', 'md5'],
]);

/** Matches `name="value"`, `name=value`, or a bare scheme name. */
const CHALLENGE_TOKEN = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

function parseChallenges(header: string): Challenge[] {
  const challenges: Challenge[] = [];
  for (const [, name = '', quotedValue, bareValue] of header.matchAll(CHALLENGE_TOKEN)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? bareValue;
    if (value === undefined) challenges.push({ scheme: name.toLowerCase(), parameters: new Map() });
    else challenges.at(-1)?.parameters.set(name.toLowerCase(), value);
  }
  return challenges;
}

function getHashName({ parameters }: Challenge): string | undefined {
  return HASH_NAMES.get(parameters.get('algorithm')?.toUpperCase() ?? 'MD5');
}

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&').replace(/[\r\n]/g, '')}"`;
}

type Authorizer = (method: string, uri: string) => string;

function createBasicAuthorizer({ username, password }: Credentials): Authorizer {
  return () => `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}

function createDigestAuthorizer(
  { username, password }: Credentials,
  { parameters }: Challenge,
  hashName: string,
): Authorizer {
  const hashFields = (...fields: string[]) =>
    createHash(hashName).update(fields.join(':')).digest('hex');
  const realm = parameters.get('realm') ?? '';
  const nonce = parameters.get('nonce') ?? '';
  const opaque = parameters.get('opaque');
  const algorithm = parameters.get('algorithm');
  let nonceCount = 0;

  return (method, uri) => {
    const fields = [
      // Headers are written as Latin-1, so this puts the UTF-8 bytes of the name on the wire.
      `username=${quoteValue(Buffer.from(username).toString('latin1'))}`,
      `realm=${quoteValue(realm)}`,
      `nonce=${quoteValue(nonce)}`,
      `uri=${quoteValue(uri)}`,
    ];
    const nonceFields = [nonce];
    if (parameters.has('qop')) {
      nonceCount += 1;
      const nc = nonceCount.toString(16).padStart(8, '0');
      const cnonce = randomBytes(8).toString('hex');
      nonceFields.push(nc, cnonce, 'auth');
      fields.push('qop=auth', `nc=${nc}`, `cnonce="${cnonce}"`);
    }
    const loginHash = hashFields(username, realm, password);
    fields.push(`response="${hashFields(loginHash, ...nonceFields, hashFields(method, uri))}"`);
    if (opaque !== undefined) fields.push(`opaque=${quoteValue(opaque)}`);
    if (algorithm !== undefined) fields.push(`algorithm=${algorithm}`);
    return `Digest ${fields.join(', ')}`;
  };
}

function selectAuthorizer(credentials: Credentials, challenges: Challenge[]): Authorizer | null {
  for (const challenge of challenges) {
    const hashName = getHashName(challenge);
    if (challenge.scheme === 'digest' && hashName) {
      return createDigestAuthorizer(credentials, challenge, hashName);
    }
  }
  const offersBasic = challenges.some(({ scheme }) => scheme === 'basic');
  return offersBasic ? createBasicAuthorizer(credentials) : null;
}

export function createChallengeAuthenticator(credentials: Credentials): ChallengeAuthenticator {
  let authorizer: Authorizer | null = null;
  return {
    acceptChallenge(headerValues = []) {
      authorizer = selectAuthorizer(credentials, [headerValues].flat().flatMap(parseChallenges));
      return authorizer !== null;
    },
    clearChallenge() {
      authorizer = null;
    },
    createAuthorization: (method, uri) => authorizer?.(method, uri),
  };
}
