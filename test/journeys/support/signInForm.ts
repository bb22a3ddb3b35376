import type { FrameLocator, Page } from '@playwright/test';
import type { Credentials } from '@tiltwatch/contracts';

/** Without `serverUrl`, the form keeps the address that it remembers. */
export async function submitSignInForm(
  app: Page | FrameLocator,
  { username, password }: Credentials,
  serverUrl?: string,
): Promise<void> {
  if (serverUrl !== undefined) await app.getByLabel('Server address').fill(serverUrl);
  await app.getByLabel('Username').fill(username);
  await app.getByLabel('Password', { exact: true }).fill(password);
  await app.getByRole('button', { name: 'Sign in' }).click();
}
