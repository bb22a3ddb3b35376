import { createDigestChallenge, verifyDigest, verifyUsernameToken } from '../authentication';
import type { CameraState } from '../cameraState';
import { createStatusReply } from '../http/reply';
import type { HttpReply, HttpRequest } from '../types';
import { analyticsOperations } from './analytics';
import { deviceOperations } from './device';
import { eventOperations } from './events';
import { imagingOperations } from './imaging';
import { media2Operations, mediaOperations } from './media';
import { presetOperations } from './presets';
import { ptzOperations, readVelocity } from './ptz';
import type { PullPoints } from './pullPoints';
import { listServices } from './services';
import {
  createUnsupportedFault,
  parseXml,
  renderEnvelope,
  renderFault,
  renderFields,
  SoapFault,
  type XmlElement,
} from './soap';

const OPERATIONS = {
  device: deviceOperations,
  media: mediaOperations,
  media2: media2Operations,
  events: eventOperations,
  ptz: { ...ptzOperations, ...presetOperations },
  imaging: imagingOperations,
  analytics: analyticsOperations,
};

/** ONVIF's PRE_AUTH access class. */
const PUBLIC_OPERATIONS = ['GetSystemDateAndTime', 'GetServices', 'GetCapabilities'];

const NOT_AUTHORIZED_XML = renderFault(
  new SoapFault('Sender', ['NotAuthorized'], 'Sender not Authorized'),
);

function createSoapReply(status: number, body: string, headers?: HttpReply['headers']): HttpReply {
  const contentType = 'application/soap+xml; charset=utf-8';
  return { status, headers, contentType, body: renderEnvelope(body) };
}

/** Returns the refusal, or null if the login is accepted. */
function checkLogin(camera: CameraState, request: HttpRequest, document: XmlElement) {
  const scheme = camera.config.quirks.onvifAuthentication;
  const token = document.findElement('Envelope/Header/Security/UsernameToken');
  if (token && scheme !== 'httpDigest') {
    const isAccepted = verifyUsernameToken(camera, {
      username: token.readText('Username') ?? '',
      passwordDigest: token.readText('Password') ?? '',
      nonce: token.readText('Nonce') ?? '',
      created: token.readText('Created') ?? '',
    });
    return isAccepted ? null : createSoapReply(400, NOT_AUTHORIZED_XML);
  }
  if (scheme === 'wsSecurity') return createSoapReply(400, NOT_AUTHORIZED_XML);

  const { method, url, headers } = request;
  const uri = url.pathname + url.search;
  if (verifyDigest(camera, { method, uri, authorization: headers.authorization })) return null;
  const challenge = createDigestChallenge(camera, 'http');
  return createSoapReply(401, NOT_AUTHORIZED_XML, { 'WWW-Authenticate': challenge });
}

function readOperation(document: XmlElement) {
  const operation = document.findElement('Envelope/Body')?.getFirstChildName();
  const parameters = document.findElement(`Envelope/Body/${operation}`);
  if (!operation || !parameters) throw new SoapFault('Sender', ['TagMismatch'], 'No operation');
  return { operation, parameters };
}

/** Returns null when the connection must be dropped with no reply. */
export async function handleOnvifRequest(
  camera: CameraState,
  pullPoints: PullPoints,
  request: HttpRequest,
  signal: AbortSignal,
): Promise<HttpReply | null> {
  const { url, body, receivedAtMs } = request;
  const service = listServices(camera).find(({ path }) => path === url.pathname);
  if (!service) return createStatusReply(404);

  try {
    const document = parseXml(body);
    const { operation, parameters } = readOperation(document);
    const refusal = PUBLIC_OPERATIONS.includes(operation)
      ? null
      : checkLogin(camera, request, document);
    if (refusal) return refusal;

    camera.logRequest({
      protocol: 'onvif',
      service: service.name,
      operation,
      receivedAtMs,
      velocity: readVelocity(parameters),
      timeoutMs: parameters.readDurationMs('Timeout'),
      presetToken: parameters.readText('PresetToken'),
      profileToken: parameters.readText('ProfileToken'),
    });
    const handleOperation = OPERATIONS[service.name][operation];
    if (!handleOperation) throw createUnsupportedFault();
    const content = await handleOperation({ camera, pullPoints, url, parameters, signal });
    if (content === null) return null;

    const prefix = ['Renew', 'Unsubscribe'].includes(operation) ? 'wsnt' : service.prefix;
    return createSoapReply(200, renderFields(prefix, { [`${operation}Response`]: content ?? '' }));
  } catch (error) {
    if (!(error instanceof SoapFault)) throw error;
    return createSoapReply(error.code === 'Sender' ? 400 : 500, renderFault(error));
  }
}
