import { expect, test } from 'vitest';
import { recordActiveSource } from '../activeSources';

test('a flood of source ids keeps only the newest 64', () => {
  const sources = new Map();
  const sourceIds = Array.from({ length: 100 }, (_value, index) => `input${index}`);
  for (const sourceId of sourceIds) recordActiveSource(sources, sourceId, 0);
  expect([...sources.keys()]).toEqual(sourceIds.slice(-64));
});
