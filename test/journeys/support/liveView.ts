import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone';
import type { Finger } from './touchscreen';

const FULL_SPEED_RADIUS_RATIO = 0.85;

/** Opens a device from the Devices tab, and waits for its picture. */
export async function openLiveView({ page }: Phone, deviceName: string): Promise<void> {
  await page.getByRole('button', { name: deviceName }).tap();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

export function getPad({ page }: Phone): Locator {
  return page.getByRole('group', { name: 'Pan and tilt pad' });
}

/** Puts a finger on the pad. The axes are -1 to 1, with right and up positive. */
export async function holdPad(phone: Phone, { pan = 0, tilt = 0 }): Promise<Finger> {
  const pad = getPad(phone);
  await expect(pad.getByRole('button', { name: 'Move left' })).toBeEnabled();
  const distance = ((await pad.boundingBox())!.width / 2) * FULL_SPEED_RADIUS_RATIO;
  return phone.touch.hold(pad, { x: pan * distance, y: -tilt * distance });
}

export async function holdZoom(phone: Phone, direction: 'in' | 'out'): Promise<Finger> {
  const button = phone.page.getByRole('button', { name: `Zoom ${direction}` });
  await expect(button).toBeEnabled();
  return phone.touch.hold(button);
}

/** `Locator.tap` refuses the pad's buttons, because the pad's touch surface covers them. */
export async function tapPadButton(phone: Phone, name: string): Promise<void> {
  const box = (await getPad(phone).getByRole('button', { name, exact: true }).boundingBox())!;
  await phone.page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
}
