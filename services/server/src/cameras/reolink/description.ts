import type { Capability } from '@tiltwatch/contracts';
import type { CameraDescription } from '../cameraDriver';
import { sanitizeText } from '../cameraText';
import { getOnlineChannel } from './channels';
import type { ReolinkContext } from './reolinkContext';

/** Adds the vendor API's capabilities to the ONVIF description. */
export async function fetchDescription(context: ReolinkContext): Promise<CameraDescription> {
  const channel = await getOnlineChannel(context.client, context.connection.channel);
  const description = await context.onvif.describeCamera();
  const abilities = await context.getAbilities();

  const capabilities = new Set<Capability>(description.capabilities);
  if (abilities.hasSiren) capabilities.add('siren');
  if (abilities.hasLight) capabilities.add('light');
  if (abilities.hasSdSlot) capabilities.add('sd');
  if (abilities.hasBattery) capabilities.add('battery');
  if (abilities.hasBattery && channel.sleep !== undefined) capabilities.add('sleep');

  return {
    ...description,
    // On a hub, ONVIF reports the hub's model.
    model: sanitizeText(channel.typeInfo ?? '') || description.model,
    capabilities: [...capabilities],
    canUpdateFirmware: abilities.canUpdateFirmware,
  };
}
