import type { Clock } from '../../runtime/clock';
import type { CameraConnection, CameraDriver } from '../cameraDriver';
import { createCameraHttpClient } from '../cameraHttp';
import { describeCamera } from './cameraDescription';
import { getSettings, getVolume, setVolume, updateSettings } from './cameraSettings';
import { getDeviceInformation, rebootDevice } from './deviceService';
import { createCommandRunner, discoverCamera, type Discovery } from './discovery';
import { subscribeToEvents } from './eventSubscription';
import { createLazyValue } from './lazyValue';
import { getStreamUri, requestKeyframe } from './mediaService';
import { createMoveClient } from './moveClient';
import { goToPreset, listPresets, savePreset } from './ptzPresets';
import { getPtzStatus } from './ptzService';
import { createRelayOutputs } from './relayOutputs';
import { createSnapshotClient } from './snapshotClient';
import { createSoapClient, type SoapClient } from './soapClient';
import { createTalkClient } from './talkClient';

async function getStreamUrl(
  soap: SoapClient,
  { videoProfile }: Discovery,
  connection: CameraConnection,
) {
  const url = await getStreamUri(soap, videoProfile, connection);
  // The URL setters leave `%` unescaped.
  url.username = encodeURIComponent(connection.username);
  url.password = encodeURIComponent(connection.password);
  return url.href;
}

/** Sends nothing until the first call, which discovers the camera's services and profiles. */
export function createOnvifDriver(connection: CameraConnection, clock: Clock): CameraDriver {
  const { origin, host } = new URL(connection.url);
  const onvifHttp = createCameraHttpClient(origin, clock, connection);
  const webOrigin = new URL(connection.vendorApiUrl ?? origin).origin;
  const webHttp = createCameraHttpClient(webOrigin, clock, connection);
  const soap = createSoapClient(connection, onvifHttp, clock);
  const discovery = createLazyValue(() => discoverCamera(soap, connection.channel));
  const outputs = createRelayOutputs(soap, connection, clock);
  const snapshots = createSnapshotClient(soap, discovery, onvifHttp, webHttp);
  const talk = createTalkClient(soap, connection, clock);
  const runCommand = createCommandRunner(soap, discovery);

  return {
    describeCamera() {
      discovery.reset();
      return runCommand(describeCamera, { outputs, snapshots, talk });
    },
    async getStatus() {
      try {
        await runCommand(getDeviceInformation);
        return { asleep: false };
      } catch (error) {
        // The camera may come back reset or replaced.
        discovery.reset();
        throw error;
      }
    },
    takeSnapshot: snapshots.takeSnapshot,
    getStreamUrl: () => runCommand(getStreamUrl, connection),
    requestKeyframe: () => runCommand(requestKeyframe),

    ...createMoveClient(soap, runCommand, host, clock),
    getPtzStatus: () => runCommand(getPtzStatus),
    savePreset: (token) => runCommand(savePreset, token),
    listPresets: () => runCommand(listPresets),
    goToPreset: (token) => runCommand(goToPreset, token),

    subscribeToEvents: () => runCommand(subscribeToEvents, outputs, clock),
    getOutputs: outputs.getOutputs,
    setOutput: outputs.setOutput,
    getVolume: () => runCommand(getVolume),
    setVolume: (levels) => runCommand(setVolume, levels),
    openTalkChannel: async () => talk.openChannel(await discovery.get()),

    getSettings: () => runCommand(getSettings),
    updateSettings: (change) => runCommand(updateSettings, change),
    reboot: () => rebootDevice(soap),

    async close() {
      talk.close();
      onvifHttp.close();
      webHttp.close();
    },
  };
}
