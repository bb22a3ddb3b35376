import type { CameraDescription } from '../cameraDriver';
import { sanitizeText } from '../cameraText';
import type { SoapClient } from './soapClient';
import type { SoapEndpoint } from './soapRequest';
import { ignoreRefusal } from './soapResponse';
import { findElement, findElements, findText, type XmlElement } from './xml';
import { getRequestPath, parseDurationMs, parseUri } from './xmlValues';

/** `category` is the service's element in a GetCapabilities reply. */
const SERVICES = [
  { name: 'media', category: 'Media', namespace: 'http://www.onvif.org/ver10/media/wsdl' },
  { name: 'media2', category: 'Media2', namespace: 'http://www.onvif.org/ver20/media/wsdl' },
  { name: 'ptz', category: 'PTZ', namespace: 'http://www.onvif.org/ver20/ptz/wsdl' },
  { name: 'events', category: 'Events', namespace: 'http://www.onvif.org/ver10/events/wsdl' },
  { name: 'imaging', category: 'Imaging', namespace: 'http://www.onvif.org/ver20/imaging/wsdl' },
  {
    name: 'analytics',
    category: 'Analytics',
    namespace: 'http://www.onvif.org/ver20/analytics/wsdl',
  },
] as const;

type Service = (typeof SERVICES)[number];

export interface ServiceEndpoint extends SoapEndpoint {
  /** The port that the camera names. For comparison only: requests go to the configured port. */
  advertisedPort: string;
}

export type ServiceEndpoints = Partial<Record<Service['name'], ServiceEndpoint>>;

export type DeviceInformation = Pick<
  CameraDescription,
  'manufacturer' | 'model' | 'serialNumber' | 'firmwareVersion'
>;

interface Relay {
  token: string;
  /** The delay after which a monostable relay turns itself off. Null if it stays on. */
  autoOffMs: number | null;
}

function collectEndpoints(findAddress: (service: Service) => XmlElement | undefined) {
  const endpoints: ServiceEndpoints = {};
  for (const service of SERVICES) {
    const address = findAddress(service);
    if (!address?.text) continue;
    const url = parseUri(address);
    const { name, namespace } = service;
    endpoints[name] = { namespace, path: getRequestPath(url), advertisedPort: url.port };
  }
  return endpoints;
}

export async function getServiceEndpoints(soap: SoapClient): Promise<ServiceEndpoints> {
  const response = await ignoreRefusal(
    soap.callOperation(soap.deviceEndpoint, 'GetServices', { IncludeCapability: 'false' }),
  );
  const services = findElements(response, 'Service');
  if (services.length > 0) {
    return collectEndpoints(({ namespace }) => {
      const service = services.find((element) => findText(element, 'Namespace') === namespace);
      return findElement(service, 'XAddr');
    });
  }

  // Cameras older than ONVIF 2.0 have no GetServices.
  const capabilities = await soap.callOperation(soap.deviceEndpoint, 'GetCapabilities', {
    Category: 'All',
  });
  return collectEndpoints(({ category }) =>
    findElement(capabilities, `Capabilities/${category}/XAddr`),
  );
}

export async function getDeviceInformation(soap: SoapClient): Promise<DeviceInformation> {
  const response = await soap.callOperation(soap.deviceEndpoint, 'GetDeviceInformation');
  const readField = (name: string) => sanitizeText(findText(response, name) ?? '');
  return {
    manufacturer: readField('Manufacturer'),
    model: readField('Model'),
    serialNumber: readField('SerialNumber'),
    firmwareVersion: readField('FirmwareVersion'),
  };
}

export async function getRelays(soap: SoapClient): Promise<Relay[]> {
  const response = await ignoreRefusal(soap.callOperation(soap.deviceEndpoint, 'GetRelayOutputs'));
  return findElements(response, 'RelayOutputs').map((relay) => {
    const isMonostable = findText(relay, 'Properties/Mode') === 'Monostable';
    const delayMs = parseDurationMs(findText(relay, 'Properties/DelayTime'));
    return {
      token: relay.attributes.token ?? '',
      autoOffMs: isMonostable && delayMs ? delayMs : null,
    };
  });
}

export async function setRelayState(soap: SoapClient, token: string, on: boolean): Promise<void> {
  await soap.callOperation(soap.deviceEndpoint, 'SetRelayOutputState', {
    RelayOutputToken: token,
    LogicalState: on ? 'active' : 'inactive',
  });
}

export async function rebootDevice(soap: SoapClient): Promise<void> {
  await soap.callOperation(soap.deviceEndpoint, 'SystemReboot');
}
