import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { INTERNAL_ERROR_REPLY } from './support/deviceList';
import { holdPad, openLiveView, tapPadButton } from './support/liveView';
import { addPatrolPoints, expectDirection, expectPanPosition } from './support/steering';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).tap();
const getPointRows = (page: Page) => page.getByRole('button', { name: /^Go to / });

test('home is offered, reached from the pad, and replaced after a question', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await server.addCamera({ name: 'Yard', users: [operator] });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');

  camera.setPosition({ pan: 0.1 });
  await tapPadButton(phone, 'Go home');
  await expect(page.getByRole('heading', { name: 'No home yet' })).toBeVisible();
  await tapButton(page, 'Save as home');
  await expect(page.getByText('Home saved')).toBeVisible();
  camera.setPosition({ pan: 0 });
  await tapPadButton(phone, 'Go home');
  await expectPanPosition(camera, 0.1);

  camera.setPosition({ pan: -0.1 });
  await tapButton(page, 'Presets');
  await tapButton(page, 'Save as home');
  await tapButton(page, 'Replace');
  await expect(page.getByRole('dialog')).toBeHidden();
  camera.setPosition({ pan: 0 });
  await tapButton(page, 'Go home');
  await expectPanPosition(camera, -0.1);
});

test('points keep their own names and positions, whatever the names hold', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const names = ['Gate, left', 'in/out', 'Tor <Süd> & 門', 'gate', 'Gate'];
  const getPan = (index: number) => index * 0.03;
  const { camera } = await server.addCamera({ name: 'Yard', users: [operator] });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');

  for (const [index, name] of names.entries()) {
    camera.setPosition({ pan: getPan(index) });
    await tapButton(page, 'Add point');
    await expect(page.getByLabel('Name')).toHaveValue(`Point ${index + 1}`);
    await page.getByLabel('Name').fill(name);
    await tapButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await tapButton(page, 'Presets');
  await expect(getPointRows(page)).toContainText(names);
  await expectAccessible(page);
  for (const [index, name] of names.entries()) {
    await tapButton(page, `Go to ${name}`);
    await expectPanPosition(camera, getPan(index));
  }
});

test('a patrol point can be edited', async ({ server, operator, phone, page }) => {
  const device = await server.addCamera({ name: 'Yard', users: [operator] });
  await addPatrolPoints(operator, device, { Gate: -0.1, Dock: 0.1 });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');
  await tapButton(page, 'Presets');
  await tapButton(page, 'Edit Gate');

  await test.step('an empty name is refused', async () => {
    await page.getByLabel('Name').fill('  ');
    await tapButton(page, 'Save');
    await expect(page.getByText('Enter a name.')).toBeVisible();
  });
  await test.step('its position, name and dwell change', async () => {
    device.camera.setPosition({ pan: 0.05 });
    await tapButton(page, 'Update to current view');
    await tapButton(page, 'Update');
    await expect(page.getByText('Updated to the current view')).toBeVisible();
    await page.getByLabel('Name').fill('Fence');
    await phone.touch.drag(page.getByRole('slider'), { x: -190 });
    await tapButton(page, 'Save');
    await expect(getPointRows(page)).toHaveText([/Fence.*Stays 5 s/, /Dock/]);
    device.camera.setPosition({ pan: 0 });
    await tapButton(page, 'Go to Fence');
    await expectPanPosition(device.camera, 0.05);
  });
  await test.step('its order changes', async () => {
    await tapButton(page, 'Reorder');
    await tapButton(page, 'Move Fence later');
    await expect(getPointRows(page)).toContainText(['Dock', 'Fence']);
    await tapButton(page, 'Done');
  });
  await test.step('it is deleted', async () => {
    await tapButton(page, 'Edit Fence');
    await tapButton(page, 'Delete point');
    await tapButton(page, 'Delete');
    await expect(getPointRows(page)).toHaveText([/Dock/]);
  });
});

test('a full camera says so, and the typed name is kept', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const device = await server.addCamera({
    name: 'Yard',
    users: [operator],
    features: { maximumPresets: 1 },
  });
  await addPatrolPoints(operator, device, { Gate: 0.1 });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');

  await tapButton(page, 'Add point');
  await page.getByLabel('Name').fill('Dock');
  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('The camera has no room');
  await expect(page.getByLabel('Name')).toHaveValue('Dock');
});

test("a manager changes the camera's steering settings", async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera, path } = await server.addCamera({ name: 'Yard', users: [manager] });
  await phone.setViewport('tablet');
  await phone.launchSignedIn(manager);
  await openLiveView(phone, 'Yard');

  await page.getByRole('switch', { name: 'Reverse left and right' }).tap();
  await page.getByRole('radio', { name: 'Go home' }).tap();
  await page.getByRole('button', { name: /^After/ }).tap();
  await page.getByRole('radio', { name: '30 minutes' }).tap();

  await expect
    .poll(async () => (await manager.api.get(`${path}/ptz`)).body.settings)
    .toEqual({ reversePan: true, reverseTilt: false, idleAction: 'home', idleMinutes: 30 });
  await holdPad(phone, { pan: 1 });
  await expectDirection(camera, { pan: -1 });
});

test('a 17th patrol point is refused before its form opens', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const device = await server.addCamera({ name: 'Yard', users: [operator] });
  const entries = Array.from({ length: 16 }, (_, index) => [`Point ${index + 1}`, 0]);
  await addPatrolPoints(operator, device, Object.fromEntries(entries));
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');

  await tapButton(page, 'Add point');

  await expect(page.getByText('A camera can have at most 16 patrol points.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the tour switch says when the patrol points did not load', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Yard', users: [operator] });
  await page.route('**/presets', (route) => route.fulfill(INTERNAL_ERROR_REPLY));
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');

  await expect(page.getByText("Couldn't load the patrol points")).toBeVisible();
});

test('a point that the camera has lost says how to fix it', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const device = await server.addCamera({ name: 'Yard', users: [operator] });
  await addPatrolPoints(operator, device, { Gate: 0.1 });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');
  await tapButton(page, 'Presets');
  await expect(getPointRows(page)).toContainText('Stays');
  device.camera.removePreset(device.camera.getPresets()[0]!.token);
  await tapButton(page, 'Go to Gate');

  await page.getByText('Lost. Tap to fix.').tap();

  await expect(page.getByRole('dialog')).toContainText('Aim the camera at the spot');
});
