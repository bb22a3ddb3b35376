import type { Page } from '@playwright/test';

/** Returns a list that collects uncaught errors, and requests to any host but that of `appUrl`. */
export function collectPageFaults(page: Page, appUrl: string): string[] {
  const faults: string[] = [];
  function checkUrl(url: string) {
    // data: and blob: URLs have no host.
    const { host } = new URL(url);
    if (host && host !== new URL(appUrl).host) faults.push(`Request to another host: ${url}`);
  }
  page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.stack || error.message}`));
  page.on('request', (request) => checkUrl(request.url()));
  page.on('websocket', (socket) => checkUrl(socket.url()));
  return faults;
}
