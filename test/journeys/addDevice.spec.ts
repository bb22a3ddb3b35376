import type { Page } from '@playwright/test';
import { buildPairingUri, formatPairingCode } from '@tiltwatch/contracts';
import { renderLabel } from '@tiltwatch/server/admin/label';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { expect, expectAccessible, test } from './support';
import { getDeviceRow } from './support/deviceList';

const UNKNOWN_CODE = '0123456789ABCDEF';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name' });
}

function getSettingsHeading(page: Page) {
  return page.getByRole('heading', { name: 'Settings' });
}

async function submitTypedCode(page: Page, text: string) {
  await page.getByRole('radio', { name: 'Type code' }).tap();
  await page.getByLabel('Device code').fill(text);
  await getButton(page, 'Continue').tap();
}

function recordPosts(page: Page, path: string): string[] {
  const bodies: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(path))
      bodies.push(request.postData()!);
  });
  return bodies;
}

test.beforeEach(async ({ manager, phone, page }) => {
  await phone.launchSignedIn(manager);
  await getButton(page, 'Add device').tap();
});

test('acceptance check 2: scanning a label and naming it "Gate" adds the device', async ({
  server,
  phone,
  page,
}) => {
  const model = 'Dome 4K';
  const { name, pairingCode } = await server.addCamera({ name: 'New camera', model });
  const labelSvg = await renderLabel({ name, model, pairingCode });
  const registrations = recordPosts(page, '/devices');

  await getButton(page, 'Start scanning').tap();
  await phone.showToCamera(await sharp(Buffer.from(labelSvg)).resize(720).png().toBuffer());
  await expect(page.getByRole('heading', { name: model })).toBeVisible();
  await getNameField(page).fill('Gate');
  await expectAccessible(page);
  await getButton(page, 'Add device').dblclick();

  await expect(getSettingsHeading(page)).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getDeviceRow(page, 'Gate')).toBeVisible();
  expect(registrations).toHaveLength(1);
});

test('a denied camera links to Settings, and the scanner resumes on return', async ({
  phone,
  page,
}) => {
  await phone.updateState({ permissionAnswer: 'denied' });
  await getButton(page, 'Start scanning').tap();
  await getButton(page, 'Open Settings').tap();
  await expect.poll(() => phone.getState()).toMatchObject({ foreground: 'settings' });

  await phone.setPermission('camera', 'granted');
  await phone.bringAppToForeground();
  await page.getByRole('switch', { name: 'Torch' }).tap();
  await expect.poll(() => phone.getState()).toMatchObject({ scannerActive: true, torchOn: true });
  await expectAccessible(page);
});

test('a camera that fails to start offers Retry', async ({ phone, page }) => {
  await phone.updateState({ cameraFails: true });
  await getButton(page, 'Start scanning').tap();
  await expect(page.getByText("The camera didn't start")).toBeVisible();

  await phone.updateState({ cameraFails: false });
  await getButton(page, 'Retry').tap();
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeVisible();
});

test('each rejected QR code shows its reason, and is looked up at most once', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { pairingCode } = await server.addCamera({ users: [operator] });
  const lookups = recordPosts(page, '/pairing/lookup');
  await getButton(page, 'Start scanning').tap();

  for (const [payload, expectedText] of [
    [buildPairingUri(UNKNOWN_CODE), /doesn't know that code/],
    ['WIFI:S:Depot;;', /Not a device code\./],
    [buildPairingUri(pairingCode), /Already on an account\..*ask your administrator/],
    [buildPairingUri(UNKNOWN_CODE), /doesn't know that code/],
  ] as const) {
    await phone.showToCamera(await QRCode.toBuffer(payload));
    await expect(page.getByRole('alert')).toHaveText(expectedText);
  }
  expect(lookups).toHaveLength(2);
});

test('a retry after a lost registration reply succeeds with the newest name', async ({
  server,
  manager,
  page,
}) => {
  const { pairingCode } = await server.addCamera();
  await submitTypedCode(page, ` ${formatPairingCode(pairingCode).toLowerCase()} `);
  await page.route('**/devices', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    return response.ok() ? route.abort() : route.fulfill({ response });
  });

  await getNameField(page).fill('Dock');
  await getButton(page, 'Add device').tap();
  await expect(page.getByText("Can't reach the server.")).toBeVisible();
  await expect(getNameField(page)).toHaveValue('Dock');
  await getNameField(page).fill('Dock 2');
  await getButton(page, 'Retry').tap();

  await expect(getSettingsHeading(page)).toBeVisible();
  expect((await manager.api.get('/devices')).body.items).toMatchObject([{ name: 'Dock 2' }]);
});

test('a device that another manager registers first is "Already on an account."', async ({
  server,
  page,
}) => {
  const { pairingCode } = await server.addCamera();
  const otherManager = await server.addUser({ canManage: true });
  await submitTypedCode(page, pairingCode);
  await getNameField(page).fill('Dock');

  await otherManager.api.post('/devices', { code: pairingCode, name: 'Dock' });
  await getButton(page, 'Add device').tap();

  await expect(page.getByText('Already on an account.')).toBeVisible();
  await expect(getNameField(page)).toHaveValue('Dock');
});
