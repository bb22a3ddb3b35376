import type { MediaProfile } from './mediaProfiles';
import type { SoapClient } from './soapClient';
import type { SoapEndpoint } from './soapRequest';
import { ignoreRefusal } from './soapResponse';
import { findElement, findElements, findText, type XmlElement } from './xml';
import { clampToRange, parseDurationMs, parseRange, type Range } from './xmlValues';

/** The camera stops by itself this long after a move, in case the server dies. */
const MOVE_TIMEOUT_MS = 1000;

interface PtzSpace {
  uri: string;
  xRange: Range;
  yRange: Range;
}

export interface PtzConfiguration {
  endpoint: SoapEndpoint;
  profileToken: string;
  panTiltVelocitySpace: PtzSpace | undefined;
  zoomVelocitySpace: PtzSpace | undefined;
  zoomPositionSpaces: PtzSpace[];
  /** Null if the camera accepts no timeout. `startMove` also sets that when it finds out. */
  moveTimeoutMs: number | null;
}

function parseSpaces(spaces: XmlElement | undefined, name: string): PtzSpace[] {
  return findElements(spaces, name).flatMap((space) => {
    const uri = findText(space, 'URI');
    const xRange = parseRange(findElement(space, 'XRange'));
    if (!uri || !xRange) return [];
    return { uri, xRange, yRange: parseRange(findElement(space, 'YRange')) ?? xRange };
  });
}

function selectVelocitySpace(spaces: XmlElement | undefined, name: string): PtzSpace | undefined {
  const candidates = parseSpaces(spaces, name);
  return candidates.find(({ uri }) => uri.endsWith('/VelocityGenericSpace')) ?? candidates[0];
}

function selectMoveTimeoutMs(options: XmlElement | undefined): number | null {
  const range = parseRange(findElement(options, 'PTZTimeout'), parseDurationMs);
  if (!range) return MOVE_TIMEOUT_MS;
  return range.max > 0 ? clampToRange(MOVE_TIMEOUT_MS, range) : null;
}

async function getNodeSpaces(soap: SoapClient, endpoint: SoapEndpoint) {
  const response = await ignoreRefusal(soap.callOperation(endpoint, 'GetNodes'));
  return findElement(response, 'PTZNode/SupportedPTZSpaces');
}

/** Returns undefined if the camera can move no axis continuously. */
export async function getPtzConfiguration(
  soap: SoapClient,
  endpoint: SoapEndpoint | undefined,
  profile: MediaProfile | undefined,
): Promise<PtzConfiguration | undefined> {
  if (!endpoint || !profile) return undefined;
  const response = await ignoreRefusal(
    soap.callOperation(endpoint, 'GetConfigurationOptions', {
      ConfigurationToken: profile.configurationTokens.PTZ,
    }),
  );
  const options = findElement(response, 'PTZConfigurationOptions');
  const spaces = findElement(options, 'Spaces') ?? (await getNodeSpaces(soap, endpoint));
  const panTiltVelocitySpace = selectVelocitySpace(spaces, 'ContinuousPanTiltVelocitySpace');
  const zoomVelocitySpace = selectVelocitySpace(spaces, 'ContinuousZoomVelocitySpace');
  if (!panTiltVelocitySpace && !zoomVelocitySpace) return undefined;

  return {
    endpoint,
    profileToken: profile.token,
    panTiltVelocitySpace,
    zoomVelocitySpace,
    zoomPositionSpaces: parseSpaces(spaces, 'AbsoluteZoomPositionSpace'),
    moveTimeoutMs: selectMoveTimeoutMs(options),
  };
}
