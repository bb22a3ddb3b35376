import { expect } from '@playwright/test';
import {
  startSimulatedBatteryCamera,
  type SimulatedBatteryCameraOptions,
} from '../../../dev/cameras/reolink';
import type { TestServer, TestUser } from '../../support/testServer';
import type { Phone } from './phone';

/** Adds a device named Garden, which supports every section of Device Settings. */
export async function addBatteryCamera(
  server: TestServer,
  users: TestUser[],
  options?: SimulatedBatteryCameraOptions,
) {
  const camera = await startSimulatedBatteryCamera(options);
  return { camera, ...(await server.addDevice(camera, { name: 'Garden', users })) };
}

/** Goes from the Devices tab through Live View, and waits for the settings to load. */
export async function openDeviceSettings({ page }: Phone, deviceName: string): Promise<void> {
  await page.getByRole('button', { name: deviceName }).tap();
  await page.getByRole('button', { name: 'Device settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Image' })).toBeVisible();
}
