import type { Clock } from '../../runtime/clock';
import type { CameraConnection } from '../cameraDriver';
import { CameraError, isCameraError } from '../cameraError';
import type { CameraHttpClient } from '../cameraHttp';
import { createLoginGuard, type LoginGuard } from './loginGuard';
import {
  buildEnvelope,
  createSecurityHeader,
  type SoapEndpoint,
  type SoapParameters,
} from './soapRequest';
import { isRefusal, parseSoapResponse, SoapFaultError } from './soapResponse';
import { findElement, findText, type XmlElement } from './xml';
import { getRequestPath } from './xmlValues';

const DEVICE_NAMESPACE = 'http://www.onvif.org/ver10/device/wsdl';
const IDEMPOTENT_OPERATION = /^(Get\w+|ContinuousMove|Stop|GotoPreset)$/;
const DEFAULT_TIMEOUT_MS = 5000;
/** Parsing XML blocks the event loop, so the size limits are tight. */
const DEFAULT_MAX_BYTES = 128 * 1024;

/** For replies that grow with the number of channels or presets. */
export const LARGE_REPLY_OPTIONS = { timeoutMs: 10_000, maxBytes: 512 * 1024 };

export interface SoapOptions {
  /** Defaults to `<namespace>/<operation>`. */
  action?: string;
  headers?: XmlElement[];
  timeoutMs?: number;
  maxBytes?: number;
  signal?: AbortSignal;
}

type SoapCall = (
  endpoint: SoapEndpoint,
  operation: string,
  parameters?: SoapParameters,
  options?: SoapOptions,
) => Promise<XmlElement>;

export interface SoapClient {
  readonly deviceEndpoint: SoapEndpoint;
  /** Sends an authenticated request, and returns the operation's response element. */
  callOperation: SoapCall;
  /** Applies the same login back-off to a request that is not SOAP. */
  guardLogin: LoginGuard;
}

/** Returns NaN if the reply has no valid UTC time. */
function parseCameraTimeMs(response: XmlElement): number {
  const dateTime = findElement(response, 'SystemDateAndTime/UTCDateTime');
  const readField = (path: string) => Number(findText(dateTime, path));
  return Date.UTC(
    readField('Date/Year'),
    readField('Date/Month') - 1,
    readField('Date/Day'),
    readField('Time/Hour'),
    readField('Time/Minute'),
    readField('Time/Second'),
  );
}

/** Returns how far the camera's clock is ahead of `clock`, or 0 if the camera does not tell. */
async function measureClockOffsetMs(timeResponse: Promise<XmlElement>, clock: Clock) {
  try {
    const cameraTimeMs = parseCameraTimeMs(await timeResponse);
    return Number.isNaN(cameraTimeMs) ? 0 : cameraTimeMs - clock.now();
  } catch (error) {
    if (error instanceof SoapFaultError || isCameraError(error, 'login_refused')) return 0;
    // Every ONVIF device answers this operation in SOAP, so a plain HTTP error is another server's.
    throw isRefusal(error) ? new CameraError('not_onvif', error.message) : error;
  }
}

export function createSoapClient(
  connection: CameraConnection,
  http: CameraHttpClient,
  clock: Clock,
): SoapClient {
  const deviceEndpoint = {
    namespace: DEVICE_NAMESPACE,
    path: getRequestPath(new URL(connection.url)),
  };
  let clockOffsetMs = 0;

  const sendEnvelope: SoapCall = async (endpoint, operation, parameters = {}, options = {}) => {
    const { action = `${endpoint.namespace}/${operation}`, headers = [] } = options;
    const maxBytes = options.maxBytes ?? DEFAULT_MAX_BYTES;
    const response = await http.sendRequest({
      method: 'POST',
      path: endpoint.path,
      headers: { 'Content-Type': `application/soap+xml; charset=utf-8; action="${action}"` },
      body: buildEnvelope(endpoint.namespace, operation, parameters, headers),
      timeoutMs: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      maxBytes,
      isIdempotent: IDEMPOTENT_OPERATION.test(operation),
      signal: options.signal,
    });
    return parseSoapResponse(response, operation, maxBytes);
  };

  const sendSignedEnvelope: SoapCall = (endpoint, operation, parameters, options) => {
    const securityHeader = createSecurityHeader(connection, clock.now() + clockOffsetMs);
    const headers = [securityHeader, ...(options?.headers ?? [])];
    return sendEnvelope(endpoint, operation, parameters, { ...options, headers });
  };

  const guardLogin = createLoginGuard(clock, async () => {
    const timeResponse = sendEnvelope(deviceEndpoint, 'GetSystemDateAndTime');
    clockOffsetMs = await measureClockOffsetMs(timeResponse, clock);
    await sendSignedEnvelope(deviceEndpoint, 'GetDeviceInformation');
  });

  return {
    deviceEndpoint,
    guardLogin,
    callOperation: (endpoint, operation, parameters, options) =>
      guardLogin(operation, () => sendSignedEnvelope(endpoint, operation, parameters, options)),
  };
}
