import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { renderApiReference } from '../apiReference';

test('docs/api.md matches the contracts (npm run docs:api rewrites it)', async () => {
  expect(await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8')).toBe(
    await renderApiReference(),
  );
});
