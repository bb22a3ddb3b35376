import * as z from 'zod';
import type { SdStatus } from '@tiltwatch/contracts';
import type { CameraStatus } from '../cameraDriver';
import { getOnlineChannel } from './channels';
import type { ReolinkContext } from './reolinkContext';
import { ignoreRejectedCommand } from './reolinkRequest';

const MAX_BARS = 4;
const BAR_THRESHOLDS_DBM = [-80, -70, -60, -50];

const batterySchema = z.object({
  Battery: z.object({
    batteryPercent: z.int().min(0).max(100),
    /** 0 is discharging, 1 is charging, and 2 is full and still on external power. */
    chargeStatus: z.int(),
  }),
});

/** Accepts bars (0 to 4), a percentage as in the vendor's guide, or dBm. */
export function convertSignalToBars(signal: number): number {
  if (signal < 0) return BAR_THRESHOLDS_DBM.filter((threshold) => signal >= threshold).length;
  if (signal <= MAX_BARS) return signal;
  return Math.min(Math.ceil((signal / 100) * MAX_BARS), MAX_BARS);
}

async function getBatteryStatus({ client, connection: { channel } }: ReolinkContext) {
  const value = await client
    .sendCommand({ name: 'GetBatteryInfo', param: { channel }, valueSchema: batterySchema })
    .catch(ignoreRejectedCommand);
  if (!value) return {};
  return { batteryPct: value.Battery.batteryPercent, charging: value.Battery.chargeStatus > 0 };
}

async function getSignalStatus({ client, connection: { channel } }: ReolinkContext) {
  const valueSchema = z.object({ wifiSignal: z.int() });
  const value = await client
    .sendCommand({ name: 'GetWifiSignal', param: { channel }, valueSchema })
    .catch(ignoreRejectedCommand);
  return value ? { signalBars: convertSignalToBars(value.wifiSignal) } : {};
}

/** Sends only commands that a hub answers itself. Any other would drain a battery camera. */
export async function fetchStatus(
  context: ReolinkContext,
  getSdStatus: () => Promise<SdStatus>,
): Promise<CameraStatus> {
  const { sleep } = await getOnlineChannel(context.client, context.connection.channel);
  const { hasBattery, hasWifi, hasSdSlot } = await context.getAbilities();
  // Video and PTZ need ONVIF to be up too, but its profile discovery may wake a battery camera.
  if (!hasBattery) await context.onvif.getStatus();

  const battery = hasBattery ? await getBatteryStatus(context) : {};
  const signal = hasWifi ? await getSignalStatus(context) : {};
  const sdStatus = hasSdSlot ? await getSdStatus().catch(ignoreRejectedCommand) : undefined;
  return { asleep: sleep === 1, ...battery, ...signal, ...(sdStatus && { sdStatus }) };
}
