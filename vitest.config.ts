import { defineConfig } from 'vitest/config';

const VIDEO_TESTS = '**/*.video.test.ts';
const timeouts = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    // Each worker runs a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...timeouts,
          name: 'unit',
          include: ['{apps,packages,services,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', VIDEO_TESTS],
          // No test mocks a module, so files can share a worker and its module cache.
          isolate: false,
        },
      },
      { test: { ...timeouts, name: 'video', include: [`{services,dev,test}/${VIDEO_TESTS}`] } },
    ],
  },
});
