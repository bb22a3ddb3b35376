import { CameraError, requireFeature } from '../cameraError';
import type { CameraHttpClient } from '../cameraHttp';
import type { Discovery } from './discovery';
import { createLazyValue, type LazyValue } from './lazyValue';
import { getSnapshotUri } from './mediaService';
import type { SoapClient } from './soapClient';
import { ignoreRefusal, STATUS_KINDS } from './soapResponse';
import { getRequestPath } from './xmlValues';

const SNAPSHOT_LIMITS = { timeoutMs: 8000, maxBytes: 8 * 1024 * 1024 };
const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

export interface SnapshotClient {
  /** Asks the camera again whether it has snapshots. */
  probeSupport(): Promise<boolean>;
  takeSnapshot(signal?: AbortSignal): Promise<Buffer>;
}

/** Some cameras pad the file, so the end marker need only follow the last scan. */
function isCompleteJpeg(data: Buffer): boolean {
  return (
    data.subarray(0, 2).equals(START_OF_IMAGE) &&
    data.lastIndexOf(END_OF_IMAGE) > data.lastIndexOf(START_OF_SCAN)
  );
}

async function downloadJpeg(http: CameraHttpClient, path: string, signal?: AbortSignal) {
  const { statusCode, body } = await http.sendRequest({
    method: 'GET',
    path,
    isIdempotent: true,
    signal,
    ...SNAPSHOT_LIMITS,
  });
  if (statusCode !== 200) {
    throw new CameraError(
      STATUS_KINDS[statusCode] ?? 'refused',
      `The camera answered the snapshot request with HTTP ${statusCode}.`,
    );
  }
  if (!isCompleteJpeg(body)) {
    throw new CameraError('bad_reply', "The camera's snapshot is not a complete JPEG.");
  }
  return body;
}

/** `webHttp` is for a snapshot on another port than ONVIF, such as Reolink's web server. */
export function createSnapshotClient(
  soap: SoapClient,
  discovery: LazyValue<Discovery>,
  onvifHttp: CameraHttpClient,
  webHttp: CameraHttpClient,
): SnapshotClient {
  const location = createLazyValue(async () => {
    const { videoProfile } = await discovery.get();
    const url = requireFeature(await getSnapshotUri(soap, videoProfile), 'snapshots');
    return {
      path: getRequestPath(url),
      isOnOnvifPort: url.port === videoProfile.endpoint.advertisedPort,
    };
  });

  return {
    async probeSupport() {
      location.reset();
      return (await ignoreRefusal(location.get())) !== undefined;
    },
    async takeSnapshot(signal) {
      const { path, isOnOnvifPort } = await location.get();
      const http = isOnOnvifPort ? onvifHttp : webHttp;
      try {
        return await soap.guardLogin('snapshots', () => downloadJpeg(http, path, signal));
      } catch (error) {
        // The URI may have expired.
        if (!signal?.aborted) location.reset();
        throw error;
      }
    },
  };
}
