import { SNAPSHOT_CAPABILITY, type Capability } from '@tiltwatch/contracts';
import type { CameraDescription } from '../cameraDriver';
import { isStorableToken } from '../cameraText';
import type { Discovery } from './discovery';
import { getAlarmTypes } from './eventService';
import type { RelayOutputs } from './relayOutputs';
import type { SnapshotClient } from './snapshotClient';
import type { SoapClient } from './soapClient';
import type { TalkClient } from './talkClient';

interface FeatureClients {
  outputs: RelayOutputs;
  snapshots: SnapshotClient;
  talk: TalkClient;
}

/** Probes one feature at a time, because small cameras accept few connections. */
export async function describeCamera(
  soap: SoapClient,
  discovery: Discovery,
  { outputs, snapshots, talk }: FeatureClients,
): Promise<CameraDescription> {
  const { relayTokens, outputNames } = await outputs.describeRelays();
  const capabilities: Capability[] = [];
  if (discovery.ptz?.panTiltVelocitySpace) capabilities.push('ptz');
  if (discovery.ptz?.zoomVelocitySpace) capabilities.push('zoom');
  if (await talk.probeSupport(discovery)) capabilities.push('talk');
  capabilities.push(...outputNames);
  if (await snapshots.probeSupport()) capabilities.push(SNAPSHOT_CAPABILITY);

  return {
    ...discovery.deviceInformation,
    capabilities,
    alarmTypes: await getAlarmTypes(soap, discovery),
    relayTokens: relayTokens.filter(isStorableToken),
    canUpdateFirmware: false,
  };
}
