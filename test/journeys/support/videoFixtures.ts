import { startMediaMtx, type RunningMediaMtx } from '../../../dev/mediamtx';
import { test as base } from './fixtures';

/** The journey fixtures, on a server that has MediaMTX. */
export const test = base.extend<{ mediaMtx: RunningMediaMtx }, { workerMediaMtx: RunningMediaMtx }>(
  {
    workerMediaMtx: [
      // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
      async ({}, use) => {
        const mediaMtx = await startMediaMtx();
        await use(mediaMtx);
        await mediaMtx.close();
      },
      { scope: 'worker' },
    ],
    serverOptions: [
      ({ workerMediaMtx }, use) => use({ environment: workerMediaMtx.environment }),
      { scope: 'worker' },
    ],
    // A test may leave it stopped.
    mediaMtx: async ({ workerMediaMtx }, use) => {
      await use(workerMediaMtx);
      await workerMediaMtx.start();
    },
  },
);
