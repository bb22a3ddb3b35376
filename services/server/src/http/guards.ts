import type { IncomingMessage } from 'node:http';
import { hasCapability, idSchema, type Device, type Endpoint } from '@tiltwatch/contracts';
import { ApiError } from './apiError';
import type { Session } from './routeTable';

export interface Guards {
  /** Throws a 401 unless `token` is current. */
  authenticateToken(token: string): Promise<Session>;
  /** Throws a 404 unless the device is on the user's account. */
  requireDevice(userId: string, deviceId: string): Promise<Device>;
}

export interface Authorization {
  session: Session | null;
  device: Device | null;
  params: Record<string, string>;
}

export function readBearerToken(request: IncomingMessage): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new ApiError('unauthenticated', 'Send the header "Authorization: Bearer <vmsToken>".');
  return token;
}

/** A parameter whose name ends in `Id` must be a UUID, so that it is safe to compare in SQL. */
function parsePathParameter(name: string, value: unknown): string {
  if (!name.endsWith('Id')) return String(value);
  const result = idSchema.safeParse(value);
  if (!result.success) throw new ApiError('not_found', `${name} is not a UUID.`);
  return result.data;
}

function checkDeviceState({ capabilities, requiresOnline }: Endpoint, device: Device): void {
  if (capabilities && !capabilities.some((capability) => hasCapability(device, capability))) {
    throw new ApiError(
      'capability_missing',
      `The device lacks the capability ${capabilities.join(' or ')}.`,
    );
  }
  if (requiresOnline && !device.online)
    throw new ApiError('device_offline', 'The device is offline.');
}

/** Applies what `endpoint` declares, in the order 401, 404, 403, 409. */
export async function authorizeCall(
  guards: Guards,
  endpoint: Endpoint,
  request: IncomingMessage,
  rawParams: object,
): Promise<Authorization> {
  const needsToken = endpoint.access === 'view' || endpoint.access === 'manage';
  const session = needsToken ? await guards.authenticateToken(readBearerToken(request)) : null;

  const params = Object.fromEntries(
    Object.entries(rawParams).map(([name, value]) => [name, parsePathParameter(name, value)]),
  );
  const device =
    session && params.deviceId ? await guards.requireDevice(session.userId, params.deviceId) : null;

  if (endpoint.access === 'manage' && !session?.permissions.includes('manage')) {
    throw new ApiError('not_permitted', 'Not permitted.');
  }
  if (device) checkDeviceState(endpoint, device);
  return { session, device, params };
}
