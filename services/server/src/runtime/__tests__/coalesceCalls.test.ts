import { expect, test, vi } from 'vitest';
import { coalesceCalls } from '../coalesceCalls';

test('calls made during a run share one further run', async () => {
  let laterCalls: Promise<void>[] = [];
  const operation = vi
    .fn(async () => {})
    .mockImplementationOnce(async () => {
      laterCalls = [runOperation(), runOperation()];
    });
  const runOperation = coalesceCalls(operation);
  await runOperation();
  await Promise.all(laterCalls);

  expect(operation).toHaveBeenCalledTimes(2);
});

test('a failed run does not fail the next', async () => {
  const runOperation = coalesceCalls(
    vi.fn(async () => {}).mockRejectedValueOnce(new Error('first')),
  );

  await expect(runOperation()).rejects.toThrow('first');
  await expect(runOperation()).resolves.toBeUndefined();
});
