import { expect, submitSignInForm } from './support';
import { test } from './support/devEntry';
import { collectPageFaults } from './support/pageFaults';

test('npm run dev takes a newcomer from no database to a camera', async ({ devEntry, page }) => {
  const faults = collectPageFaults(page, new Set([new URL(devEntry.printedUrl).host]));
  const app = page.frameLocator('iframe');

  await test.step('a test login works, with the server address already filled in', async () => {
    await page.goto(devEntry.printedUrl);
    await submitSignInForm(app, { username: 'new-operator', password: 'tiltwatch-dev' });
    await expect(app.getByRole('tablist')).toBeVisible();
  });

  await test.step('the dev page assigns a camera', async () => {
    const account = page.getByRole('group', { name: 'new-operator' });
    await account.getByRole('button', { name: 'Assign' }).click();
    await expect(account).toContainText('1 camera');
  });

  expect(faults).toEqual([]);
  expect(await devEntry.interrupt()).toBe(0);
});
