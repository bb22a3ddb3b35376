import type { CameraState } from '../cameraState';
import type { PullPoints } from './pullPoints';
import type { XmlElement } from './soap';

export interface OperationCall {
  camera: CameraState;
  pullPoints: PullPoints;
  url: URL;
  /** The operation's element in the SOAP body. */
  parameters: XmlElement;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

/** Each handler returns the content of its response element, or null to drop the connection. */
export type Operations = Record<
  string,
  (call: OperationCall) => string | void | Promise<string | null>
>;

export function listServices(camera: CameraState) {
  const { features } = camera.config;
  const services = [
    { name: 'device', prefix: 'tds', isEnabled: true },
    { name: 'media', prefix: 'trt', isEnabled: true },
    { name: 'media2', prefix: 'tr2', isEnabled: true },
    { name: 'events', prefix: 'tev', isEnabled: true },
    { name: 'ptz', prefix: 'tptz', isEnabled: features.ptz || features.zoom },
    { name: 'imaging', prefix: 'timg', isEnabled: true },
    { name: 'analytics', prefix: 'tan', isEnabled: features.motion },
  ] as const;
  return services
    .filter(({ isEnabled }) => isEnabled)
    .map(({ name, prefix }) => ({ name, prefix, path: `/onvif/${name}_service` }));
}
