import type { HttpResponse } from '../../runtime/httpRequest';
import { CameraError, type CameraErrorKind, isCameraError } from '../cameraError';
import { sanitizeText } from '../cameraText';
import {
  findElement,
  findText,
  parseXml,
  requireElement,
  stripPrefix,
  type XmlElement,
} from './xml';

const MAX_FAULT_LENGTH = 200;
/** The density of real replies. */
const BYTES_PER_XML_TOKEN = 16;
/** Matches at least once for each tag, attribute and entity. */
const XML_TOKEN = /[<=&]|\s[^\s<]/;
const ENVELOPE_START = /<([\w.-]+:)?Envelope[\s>]/;
const ENVELOPE_END = /<\/([\w.-]+:)?Envelope\s*>/;

/** Matched in order against a fault's codes and reason. */
const FAULT_KINDS: [RegExp, CameraErrorKind][] = [
  [/Not ?Authorized|FailedAuthentication|InvalidSecurity|MessageExpired/i, 'login_refused'],
  [/TooManyPresets/, 'presets_full'],
  [/NoToken/, 'preset_missing'],
  [/MovingPTZ|busy|calibrat/i, 'busy'],
  [/Not ?Supported|Not ?Implemented|NoSuchService/i, 'unsupported'],
];

/** For a response without a SOAP envelope. */
export const STATUS_KINDS: Record<number, CameraErrorKind> = {
  400: 'refused',
  401: 'login_refused',
  403: 'refused',
  404: 'unsupported',
  405: 'unsupported',
  501: 'unsupported',
  503: 'busy',
};

export class SoapFaultError extends CameraError {
  constructor(
    kind: CameraErrorKind,
    message: string,
    /** The fault's code and subcodes, without prefixes. */
    readonly codes: string[],
  ) {
    super(kind, message);
  }
}

function parseFault(fault: XmlElement, operation: string): SoapFaultError {
  const codes: string[] = [];
  for (let code = findElement(fault, 'Code'); code; code = findElement(code, 'Subcode')) {
    codes.push(stripPrefix(findText(code, 'Value') ?? ''));
  }
  const reason = findText(fault, 'Reason/Text') ?? findText(fault, 'faultstring') ?? '';
  const detail = `${codes.join('/')} ${reason}`.replace(/\s+/g, ' ').trim();
  const kind = FAULT_KINDS.find(([pattern]) => pattern.test(detail))?.[1] ?? 'refused';
  const message = `The camera refused ${operation}: ${sanitizeText(detail, MAX_FAULT_LENGTH)}`;
  return new SoapFaultError(kind, message, codes);
}

/** Parsing blocks the event loop for a time that depends on the token count, not on the size. */
function assertTokenCount(xml: string, operation: string, maxTokenCount: number): void {
  if (xml.split(XML_TOKEN, maxTokenCount + 1).length <= maxTokenCount) return;
  throw new CameraError(
    'bad_reply',
    `The camera's reply to ${operation} has ${maxTokenCount} or more XML tokens.`,
  );
}

/** Returns the operation's response element, or throws the camera's fault. */
export function parseSoapResponse(
  { statusCode, body }: HttpResponse<Buffer>,
  operation: string,
  maxBytes: number,
): XmlElement {
  const xml = body.toString();
  if (statusCode === 401 || !ENVELOPE_START.test(xml)) {
    throw new CameraError(
      STATUS_KINDS[statusCode] ?? 'not_onvif',
      `The address answered ${operation} with HTTP ${statusCode} and no ONVIF reply.`,
    );
  }
  // The XML parser accepts unclosed elements.
  if (!ENVELOPE_END.test(xml)) {
    throw new CameraError('bad_reply', `The camera's reply to ${operation} is truncated.`);
  }
  assertTokenCount(xml, operation, maxBytes / BYTES_PER_XML_TOKEN);
  const envelope = parseXml(xml);
  const fault = findElement(envelope, 'Body/Fault');
  if (fault) throw parseFault(fault, operation);
  return requireElement(envelope, `Body/${operation}Response`);
}

/** True if the camera answered with a permanent refusal, as opposed to a transient failure. */
export function isRefusal(error: unknown): error is CameraError {
  return isCameraError(error, 'unsupported', 'refused');
}

/** Resolves to undefined if the camera refuses `request`. A transient failure still rejects. */
export async function ignoreRefusal<T>(request: Promise<T>): Promise<T | undefined> {
  try {
    return await request;
  } catch (error) {
    if (isRefusal(error)) return undefined;
    throw error;
  }
}
