import type { PtzVector } from '@tiltwatch/contracts';
import type { PtzStatus } from '../cameraDriver';
import { isCameraError, requireFeature } from '../cameraError';
import type { Discovery } from './discovery';
import type { PtzConfiguration } from './ptzConfiguration';
import { createVelocityElements } from './ptzVelocity';
import type { SoapClient, SoapOptions } from './soapClient';
import type { SoapParameters } from './soapRequest';
import { isRefusal } from './soapResponse';
import { findElement, findText, type XmlElement } from './xml';
import { formatDuration, normalizeInRange, parseNumber } from './xmlValues';

const ZERO_VELOCITY = { pan: 0, tilt: 0, zoom: 0 };
const GENERIC_ZOOM_RANGE = { min: 0, max: 1 };

function requirePtz({ ptz }: Discovery): PtzConfiguration {
  return requireFeature(ptz, 'pan, tilt or zoom');
}

export function callPtzOperation(
  soap: SoapClient,
  discovery: Discovery,
  operation: string,
  parameters: SoapParameters = {},
  options?: SoapOptions,
): Promise<XmlElement> {
  const { endpoint, profileToken } = requirePtz(discovery);
  const allParameters = { ProfileToken: profileToken, ...parameters };
  return soap.callOperation(endpoint, operation, allParameters, options);
}

export async function startMove(
  soap: SoapClient,
  discovery: Discovery,
  velocity: PtzVector,
  signal: AbortSignal,
): Promise<{ timeoutMs: number | null }> {
  const ptz = requirePtz(discovery);
  const sendMove = (timeoutMs: number | null) => {
    const parameters = {
      Velocity: createVelocityElements(ptz, velocity),
      Timeout: timeoutMs === null ? undefined : formatDuration(timeoutMs),
    };
    return callPtzOperation(soap, discovery, 'ContinuousMove', parameters, { signal });
  };

  try {
    await sendMove(ptz.moveTimeoutMs);
  } catch (error) {
    if (ptz.moveTimeoutMs === null || !isRefusal(error)) throw error;
    // Some cameras fault on any timeout, and no fault code tells them apart.
    await sendMove(null);
    ptz.moveTimeoutMs = null;
  }
  return { timeoutMs: ptz.moveTimeoutMs };
}

/** Some cameras have no Stop and others ignore zero velocity, so this sends both at once. */
export async function stopMove(
  soap: SoapClient,
  discovery: Discovery,
  signal: AbortSignal,
): Promise<void> {
  const ptz = requirePtz(discovery);
  const axes = {
    PanTilt: String(ptz.panTiltVelocitySpace !== undefined),
    Zoom: String(ptz.zoomVelocitySpace !== undefined),
  };
  const zeroVelocity = createVelocityElements(ptz, ZERO_VELOCITY);
  const results = await Promise.allSettled([
    callPtzOperation(soap, discovery, 'Stop', axes, { signal }),
    callPtzOperation(soap, discovery, 'ContinuousMove', { Velocity: zeroVelocity }, { signal }),
  ]);
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }): unknown => reason);
  const networkError = errors.find((error) => isCameraError(error, 'timeout', 'unreachable'));
  if (networkError) throw networkError;
  if (errors.length === results.length) throw errors.at(-1);
}

function parseMoveStatus(moveStatus: XmlElement | undefined): boolean | null {
  // Some cameras report one state as the text of MoveStatus.
  const states = [moveStatus?.text, findText(moveStatus, 'PanTilt'), findText(moveStatus, 'Zoom')];
  const hasState = (expected: string) => states.some((state) => state?.toUpperCase() === expected);
  if (hasState('MOVING')) return true;
  return hasState('IDLE') ? false : null;
}

export async function getPtzStatus(soap: SoapClient, discovery: Discovery): Promise<PtzStatus> {
  const response = await callPtzOperation(soap, discovery, 'GetStatus');
  const panTiltAttributes = findElement(response, 'PTZStatus/Position/PanTilt')?.attributes;
  const zoomAttributes = findElement(response, 'PTZStatus/Position/Zoom')?.attributes;
  const pan = parseNumber(panTiltAttributes?.x);
  const tilt = parseNumber(panTiltAttributes?.y);
  const zoom = parseNumber(zoomAttributes?.x);
  const zoomSpace = requirePtz(discovery).zoomPositionSpaces.find(
    ({ uri }) => uri === zoomAttributes?.space,
  );
  const hasPosition = pan !== undefined || zoom !== undefined;
  return {
    position: hasPosition ? { pan: pan ?? 0, tilt: tilt ?? 0, zoom: zoom ?? 0 } : null,
    zoomLevel:
      zoom === undefined ? null : normalizeInRange(zoom, zoomSpace?.xRange ?? GENERIC_ZOOM_RANGE),
    moving: parseMoveStatus(findElement(response, 'PTZStatus/MoveStatus')),
  };
}
