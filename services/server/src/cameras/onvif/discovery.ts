import {
  type DeviceInformation,
  getDeviceInformation,
  getServiceEndpoints,
  type ServiceEndpoints,
} from './deviceService';
import type { LazyValue } from './lazyValue';
import { createLoginError, NotAuthorizedError } from './loginGuard';
import { type ChannelProfiles, selectChannelProfiles } from './mediaProfiles';
import { getPtzConfiguration, type PtzConfiguration } from './ptzConfiguration';
import type { SoapClient } from './soapClient';
import { SoapFaultError } from './soapResponse';

const STALE_TOKEN_CODES = ['NoProfile', 'NoPTZProfile', 'NoConfig', 'NoSource'];

/** What the driver must know before it can send a command. Plain data, with no XML elements. */
export interface Discovery extends ChannelProfiles {
  deviceInformation: DeviceInformation;
  endpoints: ServiceEndpoints;
  ptz: PtzConfiguration | undefined;
}

export async function discoverCamera(soap: SoapClient, channel: number): Promise<Discovery> {
  try {
    const deviceInformation = await getDeviceInformation(soap);
    const endpoints = await getServiceEndpoints(soap);
    const profiles = await selectChannelProfiles(soap, endpoints, channel);
    const ptz = await getPtzConfiguration(soap, endpoints.ptz, profiles.ptzProfile);
    return { ...profiles, deviceInformation, endpoints, ptz };
  } catch (error) {
    // Every account may read profiles. Some cameras check the login only from that request on.
    throw error instanceof NotAuthorizedError ? createLoginError() : error;
  }
}

/** True if `error` shows that the camera was reconfigured after discovery. */
function isStaleDiscoveryError(error: unknown): boolean {
  return (
    error instanceof SoapFaultError && error.codes.some((code) => STALE_TOKEN_CODES.includes(code))
  );
}

export type CommandRunner = <Args extends unknown[], Result>(
  command: (soap: SoapClient, discovery: Discovery, ...args: Args) => Promise<Result>,
  ...args: Args
) => Promise<Result>;

/** Runs each command with the cached discovery, and resets it if a fault shows that it is stale. */
export function createCommandRunner(
  soap: SoapClient,
  discovery: LazyValue<Discovery>,
): CommandRunner {
  return async (command, ...args) => {
    try {
      return await command(soap, await discovery.get(), ...args);
    } catch (error) {
      if (isStaleDiscoveryError(error)) discovery.reset();
      throw error;
    }
  };
}
