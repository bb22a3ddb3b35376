import { createHash, randomBytes } from 'node:crypto';
import type { Credentials } from '../challengeAuth';
import { createElement, detachElement, serializeXml, type XmlElement } from './xml';

const WSS_PREFIX = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss';

export interface SoapEndpoint {
  namespace: string;
  path: string;
}

/**
 * The children of the operation's element, in order. An array becomes the parameter's children, a
 * parsed element is renamed to the parameter, and `undefined` is omitted.
 */
export type SoapParameters = Record<string, string | XmlElement | XmlElement[] | undefined>;

/** Creates a WS-Security UsernameToken. `cameraTimeMs` is the current time on the camera's clock. */
export function createSecurityHeader(credentials: Credentials, cameraTimeMs: number): XmlElement {
  const nonce = randomBytes(16);
  const created = new Date(cameraTimeMs).toISOString();
  const digest = createHash('sha1').update(nonce).update(created).update(credentials.password);
  const usernameToken = createElement('wsse:UsernameToken', [
    createElement('wsse:Username', credentials.username),
    createElement('wsse:Password', digest.digest('base64'), {
      Type: `${WSS_PREFIX}-username-token-profile-1.0#PasswordDigest`,
    }),
    createElement('wsse:Nonce', nonce.toString('base64'), {
      EncodingType: `${WSS_PREFIX}-soap-message-security-1.0#Base64Binary`,
    }),
    createElement('wsu:Created', created),
  ]);
  return createElement('wsse:Security', [usernameToken], {
    'xmlns:wsse': `${WSS_PREFIX}-wssecurity-secext-1.0.xsd`,
    'xmlns:wsu': `${WSS_PREFIX}-wssecurity-utility-1.0.xsd`,
  });
}

function createParameterElements(parameters: SoapParameters): XmlElement[] {
  return Object.entries(parameters).flatMap(([localName, value]) => {
    const name = `op:${localName}`;
    if (value === undefined) return [];
    if (typeof value === 'string' || Array.isArray(value)) return createElement(name, value);
    return { ...detachElement(value), name };
  });
}

export function buildEnvelope(
  namespace: string,
  operation: string,
  parameters: SoapParameters,
  headers: XmlElement[],
): string {
  const body = createElement('s:Body', [
    createElement(`op:${operation}`, createParameterElements(parameters)),
  ]);
  const children = headers.length > 0 ? [createElement('s:Header', headers), body] : [body];
  const envelope = createElement('s:Envelope', children, {
    'xmlns:s': 'http://www.w3.org/2003/05/soap-envelope',
    'xmlns:wsa': 'http://www.w3.org/2005/08/addressing',
    'xmlns:tt': 'http://www.onvif.org/ver10/schema',
    'xmlns:op': namespace,
  });
  return `<?xml version="1.0" encoding="UTF-8"?>${serializeXml(envelope)}`;
}
