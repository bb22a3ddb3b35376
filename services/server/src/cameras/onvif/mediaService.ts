import type { CameraConnection } from '../cameraDriver';
import { CameraError } from '../cameraError';
import type { Discovery } from './discovery';
import type { ConfigurationKind, MediaProfile } from './mediaProfiles';
import type { SoapClient } from './soapClient';
import { ignoreRefusal } from './soapResponse';
import { createElement, findElement, findElements, requireElement, type XmlElement } from './xml';
import { parseUri } from './xmlValues';

const URI_PATHS = { 1: 'MediaUri/Uri', 2: 'Uri' };
const STREAM_PARAMETERS = {
  1: {
    StreamSetup: [
      createElement('tt:Stream', 'RTP-Unicast'),
      createElement('tt:Transport', [createElement('tt:Protocol', 'RTSP')]),
    ],
  },
  2: { Protocol: 'RTSP' },
};

/** Returns the RTSP URL on the configured host, without credentials. */
export async function getStreamUri(
  soap: SoapClient,
  { endpoint, mediaVersion, token }: MediaProfile,
  connection: CameraConnection,
): Promise<URL> {
  const response = await soap.callOperation(endpoint, 'GetStreamUri', {
    ...STREAM_PARAMETERS[mediaVersion],
    ProfileToken: token,
  });
  const url = parseUri(requireElement(response, URI_PATHS[mediaVersion]));
  if (!/^rtsps?:\/\//.test(url.href)) {
    throw new CameraError('bad_reply', "The camera's stream URI is not an RTSP URL.");
  }
  url.hostname = new URL(connection.url).hostname;
  if (connection.rtspPort !== null) url.port = String(connection.rtspPort);
  url.username = '';
  url.password = '';
  return url;
}

/** Returns the URL as the camera advertises it, or undefined if it has no snapshots. */
export async function getSnapshotUri(
  soap: SoapClient,
  { endpoint, mediaVersion, token }: MediaProfile,
): Promise<URL | undefined> {
  const response = await ignoreRefusal(
    soap.callOperation(endpoint, 'GetSnapshotUri', { ProfileToken: token }),
  );
  const uri = findElement(response, URI_PATHS[mediaVersion]);
  return uri?.text ? parseUri(uri) : undefined;
}

export async function requestKeyframe(
  soap: SoapClient,
  { videoProfile }: Discovery,
): Promise<void> {
  const { endpoint, token } = videoProfile;
  await soap.callOperation(endpoint, 'SetSynchronizationPoint', { ProfileToken: token });
}

export async function hasAudioOutput(soap: SoapClient, profile: MediaProfile): Promise<boolean> {
  if (profile.configurationTokens.AudioOutput) return true;
  // Media2 has no GetAudioOutputs.
  if (profile.mediaVersion === 2) return false;
  const response = await ignoreRefusal(soap.callOperation(profile.endpoint, 'GetAudioOutputs'));
  return findElements(response, 'AudioOutputs').length > 0;
}

/** Returns the profile's configuration of `kind` with its options, or undefined if it has none. */
export async function getConfiguration(
  soap: SoapClient,
  { endpoint, configurationTokens }: MediaProfile,
  kind: ConfigurationKind,
): Promise<{ configuration: XmlElement; options: XmlElement[] } | undefined> {
  const response = await ignoreRefusal(soap.callOperation(endpoint, `Get${kind}Configurations`));
  const configurations = findElements(response, 'Configurations');
  // A camera's only audio output configuration is often attached to no profile.
  const configuration =
    configurationTokens[kind] === undefined && configurations.length === 1
      ? configurations[0]
      : configurations.find(({ attributes }) => attributes.token === configurationTokens[kind]);
  if (!configuration) return undefined;

  const optionsResponse = await ignoreRefusal(
    soap.callOperation(endpoint, `Get${kind}ConfigurationOptions`, {
      ConfigurationToken: configuration.attributes.token,
    }),
  );
  return { configuration, options: findElements(optionsResponse, 'Options') };
}

/** ONVIF replaces the whole configuration, so pass an edited result of `getConfiguration`. */
export async function setConfiguration(
  soap: SoapClient,
  { endpoint, mediaVersion }: MediaProfile,
  kind: ConfigurationKind,
  configuration: XmlElement,
): Promise<void> {
  await soap.callOperation(endpoint, `Set${kind}Configuration`, {
    Configuration: configuration,
    ForcePersistence: mediaVersion === 1 ? 'true' : undefined,
  });
}
