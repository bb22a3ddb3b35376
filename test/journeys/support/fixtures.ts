import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '../../support/testServer';
import { type Phone, startPhone } from './phone';

interface WorkerFixtures {
  /** Override it with `test.extend` to add settings, such as MediaMTX's. */
  serverOptions: TestServerOptions;
  workerServer: TestServer;
}

interface TestFixtures {
  /** The worker's server. Its devices are erased after each test. */
  server: TestServer;
  manager: TestUser;
  operator: TestUser;
  /** Drives `page`. */
  phone: Phone;
  secondContext: BrowserContext;
  secondPhone: Phone;
}

async function providePhone(page: Page, server: TestServer, use: (phone: Phone) => Promise<void>) {
  const phone = await startPhone(page, server);
  await use(phone);
  const faults = [...phone.faults];
  await phone.preview.close();
  expect(faults).toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  workerServer: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer(serverOptions);
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, use) => {
    await use(workerServer);
    await workerServer.removeDevices();
  },
  manager: async ({ server }, use) => use(await server.addUser({ canManage: true })),
  operator: async ({ server }, use) => use(await server.addUser()),
  phone: ({ server, page }, use) => providePhone(page, server, use),
  secondContext: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(context);
    await context.close();
  },
  secondPhone: async ({ server, secondContext }, use) =>
    providePhone(await secondContext.newPage(), server, use),
});
