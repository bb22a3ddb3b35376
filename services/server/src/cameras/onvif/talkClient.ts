import type { Clock } from '../../runtime/clock';
import type { CameraConnection, TalkChannel } from '../cameraDriver';
import { openBackchannel, probeBackchannel } from '../rtsp/backchannel';
import type { RtspTarget } from '../rtsp/rtspConnection';
import type { Discovery } from './discovery';
import { getStreamUri, hasAudioOutput } from './mediaService';
import type { SoapClient } from './soapClient';
import { ignoreRefusal } from './soapResponse';

export interface TalkClient {
  probeSupport(discovery: Discovery): Promise<boolean>;
  openChannel(discovery: Discovery): Promise<TalkChannel>;
  /** Ends every RTSP connection. */
  close(): void;
}

export function createTalkClient(
  soap: SoapClient,
  connection: CameraConnection,
  clock: Clock,
): TalkClient {
  const closeController = new AbortController();

  async function runRtspTask<T>(
    { audioProfile }: Discovery,
    task: (target: RtspTarget, clock: Clock) => Promise<T>,
  ) {
    const url = await getStreamUri(soap, audioProfile, connection);
    const target = { url, credentials: connection, signal: closeController.signal };
    return soap.guardLogin('the RTSP backchannel', () => task(target, clock));
  }

  return {
    async probeSupport(discovery) {
      if (!(await hasAudioOutput(soap, discovery.audioProfile))) return false;
      return (await ignoreRefusal(runRtspTask(discovery, probeBackchannel))) !== undefined;
    },
    openChannel: (discovery) => runRtspTask(discovery, openBackchannel),
    close: () => closeController.abort(),
  };
}
