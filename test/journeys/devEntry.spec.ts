import { expect, submitSignInForm } from './support';
import { test } from './support/devEntry';
import { collectPageFaults } from './support/pageFaults';

test.describe.configure({ timeout: 240_000 });

test('npm run dev takes a newcomer from no database to steering', async ({ devEntry, page }) => {
  const faults = collectPageFaults(page, devEntry.printedUrl);
  const app = page.frameLocator('iframe');

  await test.step('a test login works, with the server address already filled in', async () => {
    await page.goto(devEntry.printedUrl);
    await submitSignInForm(app, { username: 'new-operator', password: 'tiltwatch-dev' });
    await expect(app.getByRole('tablist')).toBeVisible();
  });

  await test.step('the dev page assigns a camera', async () => {
    const account = page.getByRole('group', { name: 'new-operator' });
    await account.getByRole('button', { name: 'Assign' }).click();
    await app.getByRole('button', { name: 'Yard' }).click();
    await expect(app.getByText('Live', { exact: true })).toBeVisible();
  });

  await test.step('holding the pad with the mouse pans the simulated camera', async () => {
    const panMeter = page.getByRole('region', { name: 'Yard' }).getByRole('meter', { name: 'Pan' });
    // The pad's touch surface covers its buttons.
    await app.getByRole('button', { name: 'Move right' }).hover({ force: true });
    await page.mouse.down();
    await expect.poll(async () => Number(await panMeter.getAttribute('value'))).toBeGreaterThan(0);
    await page.mouse.up();
  });

  expect(faults).toEqual([]);
  expect(await devEntry.interrupt()).toBe(0);
});
