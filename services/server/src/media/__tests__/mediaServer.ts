import { afterAll, afterEach } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createMediaFixtures } from '../../../../../test/support/mediaFixtures';
import { startTestServer } from '../../../../../test/support/testServer';

/** Starts the server of one test file, on a manual clock. */
export async function startMediaServer(environment: Record<string, string> = {}) {
  const clock = createManualClock(Date.parse('2026-11-10T12:00:00Z'));
  const server = await startTestServer({ clock, environment });
  afterEach(() => server.removeDevices());
  afterAll(() => server.close());
  return { clock, server, media: createMediaFixtures(server), user: await server.addUser() };
}
