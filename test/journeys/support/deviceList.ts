import type { Locator, Page } from '@playwright/test';

export const NO_DEVICES_TEXT =
  'No devices on your account. Ask your administrator, or add one by QR.';

export const INTERNAL_ERROR_REPLY = {
  status: 500,
  json: { code: 'internal_error', message: 'Injected by the test.' },
};

export function getDeviceRow(page: Page, deviceName: string): Locator {
  return page.getByRole('button', { name: deviceName });
}

export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export function getDeviceCacheKey(serverUrl: string, userId: string): string {
  return `tiltwatch.account:${serverUrl}:${userId}:devices`;
}

/** Returns a list that collects each change of the first state heading, from the next launch on. */
export async function recordStateHeadings(page: Page): Promise<string[]> {
  const headings: string[] = [];
  await page.exposeFunction('reportHeading', (heading?: string) => {
    if (heading && heading !== headings.at(-1)) headings.push(heading);
  });
  await page.addInitScript(`
    new MutationObserver(() => reportHeading(document.querySelector('main h2')?.textContent))
      .observe(document, { subtree: true, childList: true, characterData: true });
  `);
  return headings;
}
