import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildPairingUri,
  formatPairingCode,
  PAIRING_CODE_ALPHABET,
  parsePairingCode,
} from '../pairing';

const SEEDED = { seed: 20270108 };
const codeArbitrary = fc.string({
  unit: fc.constantFrom(...PAIRING_CODE_ALPHABET),
  minLength: 16,
  maxLength: 16,
});

test('reads the code back from its QR payload', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(parsePairingCode(buildPairingUri(code))).toBe(code);
    }),
    SEEDED,
  );
});

test('reads a typed code in any case, with any separator and look-alike letters', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', ' – ', '\u00A0', '\u200B', '\n');
  fc.assert(
    fc.property(
      codeArbitrary,
      separatorArbitrary,
      fc.constantFrom('1', 'I', 'l', '１'),
      (code, separator, digitOne) => {
        const typedCode = formatPairingCode(code)
          .toLowerCase()
          .replaceAll('-', separator)
          .replaceAll('0', 'o')
          .replaceAll('1', digitOne);
        expect(parsePairingCode(` ${typedCode} `)).toBe(code);
      },
    ),
    SEEDED,
  );
});

test.each([
  '',
  'https://example.org/0123456789ABCDEF',
  'tiltwatch://pair/',
  '0123-4567-89AB-CDE',
  '0123-4567-89AB-CDEFG',
  'UUUU-UUUU-UUUU-UUUU',
])('rejects %j', (text) => {
  expect(parsePairingCode(text)).toBeNull();
});
