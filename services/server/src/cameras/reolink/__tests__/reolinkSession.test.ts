import { inspect } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import * as z from 'zod';
import { createReolinkClient } from '../reolinkClient';
import { connectToFixedReplies, connectToHub } from './fixtures';

describe('session', () => {
  it('shares one login among concurrent and later calls', async () => {
    const { camera, driver } = await connectToHub();

    await Promise.all([driver.getVolume(), driver.getVolume(), driver.getVolume()]);
    await driver.getStatus();

    expect(camera.getLoginAttemptCount()).toBe(1);
  });

  it('replaces the session before its lease ends', async () => {
    const { camera, clock, driver } = await connectToHub();
    await driver.getVolume();

    await clock.advance(59 * 60_000);
    await driver.getVolume();

    expect(camera.getLoginAttemptCount()).toBe(2);
    expect(camera.getSessionCount()).toBe(1);
  });

  it('logs out on close', async () => {
    const { camera, driver } = await connectToHub();
    await driver.getVolume();

    await driver.close();

    expect(camera.getSessionCount()).toBe(0);
  });

  it('backs off after a refused login', async () => {
    const { camera, clock } = await connectToHub();
    const credentials = { username: camera.username, password: 'wrong' };
    const client = createReolinkClient(camera.origin, credentials, clock);
    onTestFinished(() => client.close());

    const attemptCounts = [];
    for (const delaySec of [0, 179, 1, 359, 1]) {
      await clock.advance(delaySec * 1000);
      const reply = client.sendCommand({ name: 'GetTime', valueSchema: z.unknown() });
      await expect(reply).rejects.toMatchObject({ kind: 'login_refused' });
      attemptCounts.push(camera.getLoginAttemptCount());
    }

    expect(attemptCounts).toEqual([1, 1, 2, 2, 3]);
  });
});

describe('invalid replies', () => {
  it.each(['brokenJson', 'hugeJson'] as const)('fails as bad_reply on %s', async (misbehaviour) => {
    const { camera, driver } = await connectToHub();
    await driver.getVolume();

    camera.setMisbehaviour(misbehaviour);

    await expect(driver.getVolume()).rejects.toMatchObject({ kind: 'bad_reply' });
  });

  it('fails as bad_reply on a value that is out of range', async () => {
    const { driver } = await connectToFixedReplies({ GetAudioCfg: { AudioCfg: { volume: 900 } } });

    await expect(driver.getVolume()).rejects.toMatchObject({ kind: 'bad_reply' });
  });

  it('omits a token that the device echoes in an error', async () => {
    const { driver } = await connectToFixedReplies({});

    const error = await driver.firmware!.startUpdate().catch((reason) => reason);

    expect(error.kind).toBe('unsupported');
    expect(inspect(error)).not.toContain('secret-token');
  });
});
