import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { test as base } from '@playwright/test';
import { createTestDatabase } from '../../support/testDatabase';

const DEV_ENTRY = fileURLToPath(new URL('../../../dev/main.ts', import.meta.url));

interface DevEntry {
  printedUrl: string;
  /** Sends Ctrl-C, and returns the exit code. */
  interrupt(): Promise<number | null>;
}

async function readPrintedUrl(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = line.match(/Open (http\S+)/)?.[1];
    if (url) return url;
  }
  throw new Error('dev/main.ts exited without printing its address');
}

/** Runs `npm run dev`'s entry on free ports, and on a database that does not exist yet. */
export const test = base.extend<{ devEntry: DevEntry }>({
  viewport: { width: 1440, height: 900 },
  isMobile: false,
  hasTouch: false,
  // The first action waits for Vite to compile the app, within the test's own timeout.
  actionTimeout: 0,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  devEntry: async ({}, use) => {
    const database = await createTestDatabase();
    await database.drop();
    const dataDirectory = await mkdtemp(join(tmpdir(), 'tiltwatch-dev-'));
    const child = spawn(process.execPath, ['--import', 'tsx', DEV_ENTRY], {
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        DEV_DATA_DIR: dataDirectory,
        HOST: '127.0.0.1',
        PORT: '0',
        PREVIEW_PORT: '0',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    async function interrupt() {
      child.kill('SIGINT');
      await exit;
      return child.exitCode;
    }

    await use({ printedUrl: await readPrintedUrl(child.stdout), interrupt });
    await interrupt();
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  },
});
