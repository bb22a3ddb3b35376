import { expect, test } from './support';
import { getPad, holdPad, openLiveView, tapPadButton } from './support/liveView';
import { addPatrolPoints, expectDirection, expectPanPosition } from './support/steering';

const PAN_BY_NAME = { Gate: -0.1, Dock: 0.1 };

test('acceptance check 4: pressing the pad turns the tour switch off', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const device = await server.addCamera({ name: 'Yard', users: [operator] });
  const tourSwitch = page.getByRole('switch', { name: 'Tour' });
  await phone.setViewport('small');
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Yard');
  await expect(page.getByText('Needs at least 2 patrol points')).toBeVisible();
  await expect(tourSwitch).toBeDisabled();

  await addPatrolPoints(operator, device, PAN_BY_NAME);
  await tourSwitch.tap();
  await expect(tourSwitch).toBeChecked();
  await expectPanPosition(device.camera, PAN_BY_NAME.Gate);
  const padBox = await getPad(phone).boundingBox();

  await holdPad(phone, { tilt: 1 });
  await expect(tourSwitch).not.toBeChecked();
  expect(await getPad(phone).boundingBox(), 'the pad stays under the finger').toEqual(padBox);
});

test('two users share one camera and its tour', async ({
  server,
  operator,
  manager,
  phone,
  secondPhone,
}) => {
  const device = await server.addCamera({ name: 'Yard', users: [operator, manager] });
  await addPatrolPoints(operator, device, PAN_BY_NAME);
  await Promise.all([phone.launchSignedIn(operator), secondPhone.launchSignedIn(manager)]);
  await Promise.all([openLiveView(phone, 'Yard'), openLiveView(secondPhone, 'Yard')]);
  const secondPage = secondPhone.page;

  await test.step('the second sees the progress of a tour that the first starts', async () => {
    await phone.page.getByRole('switch', { name: 'Tour' }).tap();
    await expect(secondPage.getByText('At Gate')).toBeVisible();
    await expect(secondPage.getByText('Next: Dock')).toBeVisible();
    await expect(secondPage.getByRole('timer')).toHaveText(/^1[01]\d$/);
  });

  const finger = await holdPad(phone, { tilt: 1 });
  await test.step('the second sees who is steering, and cannot steer', async () => {
    await expect(secondPage.getByText(`${operator.username} took control`)).toBeVisible();
    await expect(secondPage.getByText(`${operator.username} is steering`)).toBeVisible();
    await expect(secondPage.getByRole('button', { name: 'Move left' })).toBeDisabled();
  });

  await test.step('the second takes over after the release', async () => {
    await finger.release();
    const secondFinger = await holdPad(secondPhone, { tilt: -1 });
    await expectDirection(device.camera, { tilt: -1 });
    await secondFinger.release();
  });

  await test.step('one tap resumes the tour from its next point', async () => {
    await secondPage.getByRole('button', { name: 'Resume tour' }).tap();
    await expect(phone.page.getByText('At Dock')).toBeVisible();
    await expectPanPosition(device.camera, PAN_BY_NAME.Dock);
  });
});

test('stopping a tour and going home need no picture', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const device = await server.addCamera({ name: 'Yard', users: [operator] });
  await addPatrolPoints(operator, device, PAN_BY_NAME);
  await operator.api.post(`${device.path}/presets`, { kind: 'home', name: 'Home' });
  await operator.api.post(`${device.path}/tour`, { running: true });
  await page.route('**/stream', () => undefined);
  await phone.launchSignedIn(operator);
  await page.getByRole('button', { name: 'Yard' }).tap();
  await expect(page.getByText('At Gate')).toBeVisible();

  await page.getByRole('switch', { name: 'Tour' }).tap();
  await expect(page.getByText('You switched it off')).toBeVisible();
  await tapPadButton(phone, 'Go home');

  await expectPanPosition(device.camera, 0);
  await expect(page.getByText('Needs a live picture')).toBeVisible();
});
