import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/journeys/support/chromium';
import { DEFAULT_VIEWPORT, VIEWPORTS } from './test/journeys/support/viewports';

const VIDEO_JOURNEYS = '**/*.video.spec.ts';
// `npm test` runs these, and stays under five minutes on two cores. CI also runs the rest.
const CORE_JOURNEYS = /acceptance check|(steering|tour|emptyState)\.spec/;

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/journeys/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: VIEWPORTS[DEFAULT_VIEWPORT].size,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testIgnore: VIDEO_JOURNEYS, grep: CORE_JOURNEYS },
    { name: 'extended', testIgnore: VIDEO_JOURNEYS, grepInvert: CORE_JOURNEYS },
    { name: 'video', testMatch: VIDEO_JOURNEYS },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
