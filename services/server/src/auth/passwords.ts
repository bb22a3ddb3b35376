import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';

interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

// One of OWASP's equivalent minimums for scrypt, at 32 MB a hash.
const COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

// Leaves half of Node's thread pool to files and images during a flood of sign-ins.
const limitConcurrency = pLimit(2);

function deriveKey(password: string, salt: Buffer, cost: ScryptCost): Promise<Buffer> {
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  return limitConcurrency(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        // Keyboards compose accented letters in different ways.
        scrypt(password.normalize('NFC'), salt, KEY_BYTES, options, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),
  );
}

/** The hash names its own cost, so that stored hashes still verify after COST rises. */
function formatHash(salt: Buffer, key: Buffer): string {
  return ['scrypt', COST.N, COST.r, COST.p, salt.toString('base64'), key.toString('base64')].join(
    '$',
  );
}

/** Matches no password, but takes as long to check as a real hash. */
export const UNMATCHABLE_HASH = formatHash(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  return formatHash(salt, await deriveKey(password, salt, COST));
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, N, r, p, salt = '', expectedKey = ''] = passwordHash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const actualKey = await deriveKey(password, Buffer.from(salt, 'base64'), cost);
  return timingSafeEqual(actualKey, Buffer.from(expectedKey, 'base64'));
}
