import type { StackParams } from '../../navigation/routes';

interface StackRoute {
  params?: StackParams[keyof StackParams];
}

/** Returns the id of the device that a screen belongs to, if it belongs to one. */
export function getRouteDeviceId({ params }: StackRoute): string | undefined {
  if (!params) return undefined;
  if ('deviceId' in params) return params.deviceId;
  if ('recording' in params) return params.recording.deviceId;
  return undefined;
}

export function isNewDeviceRoute({ params }: StackRoute, deviceId: string): boolean {
  return params !== undefined && 'isNewDevice' in params && params.deviceId === deviceId;
}
