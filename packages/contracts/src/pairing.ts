const PAIRING_URI_PREFIX = 'tiltwatch://pair/';
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_CODE_LENGTH = 16;

const PAIRING_CODE_PATTERN = new RegExp(`^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`);
// Whitespace, every kind of dash, and the invisible characters that pasted text carries.
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212\u30FC]/gu;

/** Returns the canonical code in a QR payload or in typed text, or null if it holds none. */
export function parsePairingCode(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(SEPARATORS, '');
  const hasPrefix = compactText.toLowerCase().startsWith(PAIRING_URI_PREFIX);
  const code = compactText
    .slice(hasPrefix ? PAIRING_URI_PREFIX.length : 0)
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return PAIRING_CODE_PATTERN.test(code) ? code : null;
}

/** Writes a canonical code in groups of four. */
export function formatPairingCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function buildPairingUri(code: string): string {
  return PAIRING_URI_PREFIX + code;
}
