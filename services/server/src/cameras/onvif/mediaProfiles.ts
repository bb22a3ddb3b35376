import { CameraError } from '../cameraError';
import type { ServiceEndpoint, ServiceEndpoints } from './deviceService';
import { NotAuthorizedError } from './loginGuard';
import { LARGE_REPLY_OPTIONS, type SoapClient } from './soapClient';
import { ignoreRefusal, isRefusal } from './soapResponse';
import { findElement, findElements, findText, type XmlElement } from './xml';

/** Worst first. H.264 is best because WebRTC cannot carry H.265. */
const RANKED_ENCODINGS = ['JPEG', 'MPEG4', 'H265', 'H264'];

type MediaVersion = 1 | 2;
export type ConfigurationKind = 'VideoSource' | 'VideoEncoder' | 'AudioOutput';

export interface MediaProfile {
  endpoint: ServiceEndpoint;
  mediaVersion: MediaVersion;
  token: string;
  sourceToken: string;
  encoding: string;
  configurationTokens: Record<ConfigurationKind | 'PTZ' | 'Analytics', string | undefined>;
}

export interface ChannelProfiles {
  videoProfile: MediaProfile;
  /** The best profile with a PTZ configuration, if any. */
  ptzProfile: MediaProfile | undefined;
  /** The best profile with an audio output, or else `videoProfile`. */
  audioProfile: MediaProfile;
  /** The source and source configuration tokens that identify other channels in events. */
  otherChannelTokens: string[];
}

function parseProfile(
  element: XmlElement,
  endpoint: ServiceEndpoint,
  mediaVersion: MediaVersion,
): MediaProfile {
  const findConfiguration = (media1Path: string, media2Name: string) =>
    findElement(element, mediaVersion === 1 ? media1Path : `Configurations/${media2Name}`);
  const source = findConfiguration('VideoSourceConfiguration', 'VideoSource');
  const encoder = findConfiguration('VideoEncoderConfiguration', 'VideoEncoder');
  const audioOutput = findConfiguration('Extension/AudioOutputConfiguration', 'AudioOutput');
  return {
    endpoint,
    mediaVersion,
    token: element.attributes.token ?? '',
    sourceToken: findText(source, 'SourceToken') ?? '',
    encoding: findText(encoder, 'Encoding') ?? '',
    configurationTokens: {
      VideoSource: source?.attributes.token,
      VideoEncoder: encoder?.attributes.token,
      AudioOutput: audioOutput?.attributes.token,
      PTZ: findConfiguration('PTZConfiguration', 'PTZ')?.attributes.token,
      Analytics: findConfiguration('VideoAnalyticsConfiguration', 'Analytics')?.attributes.token,
    },
  };
}

/** Returns the profiles that have a video source. */
async function listProfiles(
  soap: SoapClient,
  endpoint: ServiceEndpoint | undefined,
  mediaVersion: MediaVersion,
) {
  if (!endpoint) return [];
  const parameters = mediaVersion === 1 ? {} : { Type: 'All' };
  try {
    const response = await soap.callOperation(
      endpoint,
      'GetProfiles',
      parameters,
      LARGE_REPLY_OPTIONS,
    );
    return findElements(response, 'Profiles')
      .map((element) => parseProfile(element, endpoint, mediaVersion))
      .filter(({ sourceToken }) => sourceToken !== '');
  } catch (error) {
    if (error instanceof NotAuthorizedError || !isRefusal(error)) throw error;
    return [];
  }
}

/** Returns the video source tokens in channel order, including channels that have no profile. */
async function listSourceTokens(soap: SoapClient, { media }: ServiceEndpoints) {
  const response = media && (await ignoreRefusal(soap.callOperation(media, 'GetVideoSources')));
  return findElements(response, 'VideoSources').map(({ attributes }) => attributes.token ?? '');
}

/** Ranks by encoding, then by PTZ. Ties keep the camera's order, which has the main stream first. */
function rankProfile({ encoding, configurationTokens }: MediaProfile): number {
  return RANKED_ENCODINGS.indexOf(encoding) * 2 + (configurationTokens.PTZ ? 1 : 0);
}

/** Returns the profiles of `channel`, best first. */
function filterByChannel(profiles: MediaProfile[], listedTokens: string[], channel: number) {
  const profileTokens = [...new Set(profiles.map(({ sourceToken }) => sourceToken))];
  const isListUsable = profileTokens.some((token) => listedTokens.includes(token));
  const channelToken = (isListUsable ? listedTokens : profileTokens)[channel];
  return profiles
    .filter(({ sourceToken }) => sourceToken === channelToken)
    .sort((left, right) => rankProfile(right) - rankProfile(left));
}

function getEventSourceTokens({ sourceToken, configurationTokens }: MediaProfile): string[] {
  return [sourceToken, configurationTokens.VideoSource ?? sourceToken];
}

export async function selectChannelProfiles(
  soap: SoapClient,
  endpoints: ServiceEndpoints,
  channel: number,
): Promise<ChannelProfiles> {
  const profiles = await listProfiles(soap, endpoints.media, 1);
  const sourceTokens = await listSourceTokens(soap, endpoints);
  // The Media service cannot describe H.265, so such a profile is complete only in Media2.
  if (filterByChannel(profiles, sourceTokens, channel)[0]?.encoding !== 'H264') {
    profiles.push(...(await listProfiles(soap, endpoints.media2, 2)));
  }
  const candidates = filterByChannel(profiles, sourceTokens, channel);
  const [videoProfile] = candidates;
  if (!videoProfile) {
    throw new CameraError(
      'unsupported',
      `The camera has no video profile for channel ${channel}. Channels are numbered from 0.`,
    );
  }

  const ownTokens = candidates.flatMap(getEventSourceTokens);
  const allTokens = new Set([...sourceTokens, ...profiles.flatMap(getEventSourceTokens)]);
  return {
    videoProfile,
    ptzProfile: candidates.find(({ configurationTokens }) => configurationTokens.PTZ),
    audioProfile:
      candidates.find(({ configurationTokens }) => configurationTokens.AudioOutput) ?? videoProfile,
    otherChannelTokens: [...allTokens].filter((token) => !ownTokens.includes(token)),
  };
}
