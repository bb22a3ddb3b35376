import { createServer, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createManualClock } from '../../../../../../test/support/manualClock';
import { listenOnLoopback } from '../../__tests__/loopbackServer';
import type { CameraConnection } from '../../cameraDriver';
import { createTestDriver } from './simulatedDriver';

/** The content of the operation's response element, or a function that writes the whole reply. */
type Reply = string | ((response: ServerResponse) => void);

/** The address that the scripted camera names. The driver must never connect to it. */
export const ADVERTISED_ORIGIN = 'http://127.0.0.1:0';

function wrapInEnvelope(body: string): string {
  return `<e:Envelope xmlns:e="http://www.w3.org/2003/05/soap-envelope" xmlns:vendor="urn:vendor">
    <e:Body>${body}</e:Body></e:Envelope>`;
}

export function createFaultReply(subcode: string): Reply {
  const code = `<e:Value>e:Sender</e:Value><e:Subcode><e:Value>ter:${subcode}</e:Value></e:Subcode>`;
  return (response) =>
    response.writeHead(400).end(wrapInEnvelope(`<e:Fault><e:Code>${code}</e:Code></e:Fault>`));
}

export function renderServices(...names: string[]): string {
  const renderService = (name: string) =>
    `<Service><Namespace>http://www.onvif.org/${name}/wsdl</Namespace>
      <XAddr>${ADVERTISED_ORIGIN}/${name}</XAddr></Service>`;
  return names.map(renderService).join('');
}

export function renderProfile(token: string, sourceToken: string): string {
  return `<Profiles token="${token}">
    <VideoSourceConfiguration token="${sourceToken}-config">
      <SourceToken>${sourceToken}</SourceToken></VideoSourceConfiguration>
    <VideoEncoderConfiguration token="encoder"><Encoding>H264</Encoding></VideoEncoderConfiguration>
    <VideoAnalyticsConfiguration token="analytics"/><PTZConfiguration token="0"/></Profiles>`;
}

const DEFAULT_REPLIES: Record<string, Reply> = {
  GetDeviceInformation: '<Manufacturer>HIKVISION</Manufacturer>',
  GetServices: renderServices('ver10/media', 'ver20/ptz', 'ver10/events', 'ver20/analytics'),
  GetProfiles: renderProfile('main', 'source'),
  GetConfigurationOptions: `<PTZConfigurationOptions><Spaces><ContinuousPanTiltVelocitySpace>
    <URI>urn:degrees</URI><XRange><Min>-90</Min><Max>90</Max></XRange>
    </ContinuousPanTiltVelocitySpace></Spaces></PTZConfigurationOptions>`,
  ContinuousMove: '',
  CreatePullPointSubscription: `<SubscriptionReference><Address>${ADVERTISED_ORIGIN}/pull</Address>
    <ReferenceParameters><vendor:Id>5</vendor:Id></ReferenceParameters></SubscriptionReference>`,
  PullMessages: '',
};

/** Starts a driver against fixed replies. An operation with no reply faults as not supported. */
export async function startScriptedDriver(
  overrides: Record<string, Reply> = {},
  connection: Partial<CameraConnection> = {},
) {
  const replies = { ...DEFAULT_REPLIES, ...overrides };
  const requestBodies: Record<string, string[]> = {};
  const server = createServer(async (request, response) => {
    const body = await readText(request);
    const operation = /Body><\w+:(\w+)/.exec(body)?.[1] ?? 'Snapshot';
    (requestBodies[operation] ??= []).push(body);
    const reply = replies[operation] ?? createFaultReply('ActionNotSupported');
    if (typeof reply === 'function') reply(response);
    else response.end(wrapInEnvelope(`<${operation}Response>${reply}</${operation}Response>`));
  });
  const { host, sockets } = await listenOnLoopback(server);
  const clock = createManualClock();
  const driver = createTestDriver({ url: `http://${host}/device`, ...connection }, clock);
  const getBodies = (operation: string) => requestBodies[operation] ?? [];
  return { driver, clock, replies, getBodies, sockets };
}
