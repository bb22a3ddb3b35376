import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that is keyed by TILTWATCH_SECRET. Outputs are base64url. */
export interface Secrets {
  encryptText(plaintext: string): string;
  /** Throws if `ciphertext` was altered or made with another secret. */
  decryptText(ciphertext: string): string;
  signText(text: string): string;
  verifySignature(text: string, signature: string): boolean;
}

export function createSecrets(secret: string): Secrets {
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'tiltwatch', purpose, 32));
  const encryptionKey = deriveKey('encryption');
  const signingKey = deriveKey('signing');
  const signText = (text: string) =>
    createHmac('sha256', signingKey).update(text).digest('base64url');

  return {
    encryptText(plaintext) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, nonce);
      const encrypted = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return Buffer.concat([nonce, encrypted, cipher.getAuthTag()]).toString('base64url');
    },
    decryptText(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64url');
      const decipher = createDecipheriv(CIPHER, encryptionKey, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const encrypted = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
      return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString('utf8');
    },
    signText,
    verifySignature(text, signature) {
      const expected = Buffer.from(signText(text));
      const actual = Buffer.from(signature);
      return actual.length === expected.length && timingSafeEqual(actual, expected);
    },
  };
}
