import type { AlarmType } from '@tiltwatch/contracts';
import { requireFeature } from '../cameraError';
import type { Discovery } from './discovery';
import { ALARM_TOPICS } from './eventMessages';
import { LARGE_REPLY_OPTIONS, type SoapClient, type SoapOptions } from './soapClient';
import type { SoapParameters } from './soapRequest';
import { ignoreRefusal } from './soapResponse';
import {
  createElement,
  detachElement,
  findElement,
  findElements,
  findText,
  requireElement,
  type XmlElement,
} from './xml';
import { formatDuration, getRequestPath, parseUri } from './xmlValues';

const ONVIF_EVENTS = 'http://www.onvif.org/ver10/events/wsdl';
const WS_NOTIFICATION = 'http://docs.oasis-open.org/wsn/b-2';
const SUBSCRIPTION_MANAGER = 'http://docs.oasis-open.org/wsn/bw-2/SubscriptionManager';
const PULL_POINT_OPERATIONS = {
  PullMessages: { namespace: ONVIF_EVENTS, portType: `${ONVIF_EVENTS}/PullPointSubscription` },
  Renew: { namespace: WS_NOTIFICATION, portType: SUBSCRIPTION_MANAGER },
  Unsubscribe: { namespace: WS_NOTIFICATION, portType: SUBSCRIPTION_MANAGER },
};

const LIFETIME_MS = 60_000;
/** Tapo cameras drop a pull that lasts 10 s. */
const PULL_WAIT_MS = 8000;
const PULL_TIMEOUT_MS = PULL_WAIT_MS + 5000;
const UNSUBSCRIBE_TIMEOUT_MS = 1000;
const MESSAGE_LIMIT = 32;
const MAX_REFERENCE_PARAMETERS = 8;

interface PullPoint {
  address: string;
  path: string;
  /** Sent back as SOAP headers. Axis cameras identify the subscription by these alone. */
  referenceParameters: XmlElement[];
  lifetimeMs: number;
}

export async function getAlarmTypes(
  soap: SoapClient,
  { endpoints }: Discovery,
): Promise<AlarmType[]> {
  if (!endpoints.events) return [];
  const action = `${ONVIF_EVENTS}/EventPortType/GetEventPropertiesRequest`;
  const options = { ...LARGE_REPLY_OPTIONS, action };
  const response = await ignoreRefusal(
    soap.callOperation(endpoints.events, 'GetEventProperties', {}, options),
  );
  const topics = ALARM_TOPICS.filter(({ topic }) => findElement(response, `TopicSet/${topic}`));
  return [...new Set(topics.map(({ type }) => type))];
}

export async function createPullPoint(
  soap: SoapClient,
  { endpoints }: Discovery,
): Promise<PullPoint> {
  const response = await soap.callOperation(
    requireFeature(endpoints.events, 'events'),
    'CreatePullPointSubscription',
    { InitialTerminationTime: formatDuration(LIFETIME_MS) },
    { action: `${ONVIF_EVENTS}/EventPortType/CreatePullPointSubscriptionRequest` },
  );
  const reference = requireElement(response, 'SubscriptionReference');
  const address = requireElement(reference, 'Address');
  const parameters = findElement(reference, 'ReferenceParameters')?.children ?? [];
  const readTimeMs = (path: string) => Date.parse(findText(response, path) ?? '');
  const grantedMs = readTimeMs('TerminationTime') - readTimeMs('CurrentTime');
  return {
    address: address.text,
    path: getRequestPath(parseUri(address)),
    referenceParameters: parameters.slice(0, MAX_REFERENCE_PARAMETERS).map(detachElement),
    lifetimeMs: grantedMs > 0 ? Math.min(grantedMs, LIFETIME_MS) : LIFETIME_MS,
  };
}

function callPullPoint(
  soap: SoapClient,
  { address, path, referenceParameters }: PullPoint,
  operation: keyof typeof PULL_POINT_OPERATIONS,
  parameters: SoapParameters,
  options: SoapOptions,
): Promise<XmlElement> {
  const { namespace, portType } = PULL_POINT_OPERATIONS[operation];
  const action = `${portType}/${operation}Request`;
  const headers = [
    createElement('wsa:Action', action),
    createElement('wsa:To', address),
    ...referenceParameters,
  ];
  return soap.callOperation({ namespace, path }, operation, parameters, {
    ...options,
    action,
    headers,
  });
}

export async function pullNotifications(
  soap: SoapClient,
  pullPoint: PullPoint,
  signal: AbortSignal,
): Promise<XmlElement[]> {
  const parameters = { Timeout: formatDuration(PULL_WAIT_MS), MessageLimit: String(MESSAGE_LIMIT) };
  const options = { timeoutMs: PULL_TIMEOUT_MS, signal };
  const response = await callPullPoint(soap, pullPoint, 'PullMessages', parameters, options);
  return findElements(response, 'NotificationMessage');
}

export async function renewPullPoint(
  soap: SoapClient,
  pullPoint: PullPoint,
  signal: AbortSignal,
): Promise<void> {
  const parameters = { TerminationTime: formatDuration(LIFETIME_MS) };
  // Renew is optional: a camera without it extends the subscription on each pull.
  await ignoreRefusal(callPullPoint(soap, pullPoint, 'Renew', parameters, { signal }));
}

/** Never rejects: a subscription that the camera keeps expires after its lifetime. */
export async function deletePullPoint(soap: SoapClient, pullPoint: PullPoint): Promise<void> {
  const options = { timeoutMs: UNSUBSCRIBE_TIMEOUT_MS };
  await callPullPoint(soap, pullPoint, 'Unsubscribe', {}, options).catch(() => undefined);
}
