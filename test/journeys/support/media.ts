import type { TestUser } from '../../support/testServer';
import type { Phone } from './phone';

/** Launches the app signed in as `user`, on one segment of the Media tab. */
export async function openMediaSegment(
  phone: Phone,
  user: TestUser,
  name: 'Recordings' | 'Photos' | 'Time-lapse',
): Promise<void> {
  await phone.launchSignedIn(user);
  await phone.openTab('Media');
  await phone.page.getByRole('radio', { name }).tap();
}

/** `date` is YYYY-MM-DD. */
export async function selectDate(phone: Phone, date: string): Promise<void> {
  await phone.page.getByLabel('Date', { exact: true }).fill(date);
}
