import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';
import { MARK_SVG } from '../markSvg';

test('MARK_SVG equals assets/mark.svg', () => {
  expect(MARK_SVG).toBe(readFileSync(join(__dirname, '../../../../assets/mark.svg'), 'utf8'));
});
