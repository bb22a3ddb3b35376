import { expect, test, vi } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createLogger } from '../logger';
import { createTaskGroup } from '../taskGroup';

function createFixture() {
  const clock = createManualClock();
  return { clock, tasks: createTaskGroup(clock, createLogger('silent')) };
}

test('a repeated task goes on after a failure', async () => {
  const { clock, tasks } = createFixture();
  const task = vi.fn().mockRejectedValue(new Error('failed'));
  tasks.repeatTask('task', 1000, task);
  await clock.advance(2000);
  expect(task).toHaveBeenCalledTimes(3);
});

test('a retried task stops at its first success', async () => {
  const { clock, tasks } = createFixture();
  const task = vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);
  tasks.retryTask('task', task);
  await clock.advance(60_000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('closing leaves no timer', async () => {
  const { clock, tasks } = createFixture();
  tasks.repeatTask('task', 1000, async () => undefined);
  await clock.advance(0);
  await tasks.close();
  expect(clock.getTimerCount()).toBe(0);
});
