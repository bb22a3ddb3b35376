import { updateUser } from '@tiltwatch/server/auth/userQueries';
import { expect, expectAccessible, submitSignInForm, test } from './support';
import { NO_DEVICES_TEXT, readStorage } from './support/deviceList';

test('Sign-in names each mistake, and keeps what was typed', async ({ operator, phone, page }) => {
  await phone.launchApp();
  await submitSignInForm(page, operator, 'http://cams.example.org');
  await expect(page.getByText('Plain http:// would send your password unprotected.')).toBeVisible();

  await submitSignInForm(page, { ...operator, password: 'wrong' }, phone.serverUrl);
  await expect(page.getByText('Username or password incorrect')).toBeVisible();
  await expect(page.getByLabel('Username')).toHaveValue(operator.username);
  await expectAccessible(page);
});

test('an unreachable server offers Retry', async ({ operator, phone, page }) => {
  await phone.launchApp();
  phone.preview.setApiReachable(false);
  await submitSignInForm(page, operator, ` ${phone.serverUrl}/ `);
  await expect(page.getByText("Can't reach the server.")).toBeVisible();

  phone.preview.setApiReachable(true);
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByRole('tab', { name: 'Devices' })).toBeVisible();
});

test('an app that returns after its token expired refreshes silently', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await phone.launchSignedIn(operator);
  await phone.sendAppToBackground();
  await server.context.database.queryRows(
    "UPDATE sessions SET token_expires_at = 'epoch' WHERE user_id = $1",
    [operator.userId],
  );
  const { token: expiredToken } = await phone.getState();

  await phone.bringAppToForeground();
  await server.addCamera({ name: 'Dock', users: [operator] });

  await expect(page.getByRole('button', { name: /^Dock/ })).toBeVisible();
  expect((await phone.getState()).token).not.toBe(expiredToken);
});

test('a disabled user returns to Sign-in, with the server address kept', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await phone.launchSignedIn(operator);
  await updateUser(server.context.database, operator.userId, { disabled: true });
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await expect(page.getByLabel('Server address')).toHaveValue(phone.serverUrl);
});

test('the next account sees nothing of the one that signed out', async ({
  server,
  operator,
  manager,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Vault', users: [manager] });
  await phone.launchSignedIn(manager);
  await expect.poll(() => readStorage(page)).toContain('Vault');

  await phone.openTab('Account');
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await submitSignInForm(page, operator);

  await expect(page.getByText(NO_DEVICES_TEXT)).toBeVisible();
  expect(await readStorage(page)).not.toMatch(new RegExp(`Vault|${manager.userId}`));
});
