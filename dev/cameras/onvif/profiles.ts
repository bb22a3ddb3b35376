import type { CameraState } from '../cameraState';
import type { OperationCall } from './services';
import { createArgumentFault } from './soap';

export const VIDEO_SOURCE_TOKEN = 'VideoSource_1';
export const MAIN_STREAM_PATH = '/main';

export interface Profile {
  token: string;
  encoderToken: string;
  encoding: 'H264' | 'H265' | 'JPEG';
  hasPtz: boolean;
  streamPath: string;
}

export function listProfiles({ config: { features, quirks, video } }: CameraState): Profile[] {
  const mainProfile: Profile = {
    token: 'MainProfile',
    encoderToken: 'MainEncoder',
    encoding: video?.codec === 'h265' ? 'H265' : 'H264',
    hasPtz: features.ptz || features.zoom,
    streamPath: MAIN_STREAM_PATH,
  };
  const extraProfile = { ...mainProfile, token: 'ExtraProfile', encoderToken: 'ExtraEncoder' };
  switch (quirks.firstProfile) {
    case 'withoutPtz':
      return [{ ...extraProfile, hasPtz: false }, mainProfile];
    case 'jpeg':
      return [{ ...extraProfile, encoding: 'JPEG', streamPath: '/mjpeg' }, mainProfile];
    default:
      return [mainProfile];
  }
}

export function requireProfile({ camera, parameters }: OperationCall): Profile {
  const profileToken = parameters.readText('ProfileToken');
  const profile = listProfiles(camera).find(({ token }) => token === profileToken);
  if (!profile) throw createArgumentFault('NoProfile', 'The profile token does not exist');
  return profile;
}

export function requirePtzProfile(call: OperationCall): void {
  if (requireProfile(call).hasPtz) return;
  throw createArgumentFault('NoPTZProfile', 'The profile has no PTZ configuration');
}

export function requireToken(
  { parameters }: OperationCall,
  path: string,
  expectedToken: string,
): void {
  if (parameters.readText(path) === expectedToken) return;
  throw createArgumentFault('NoConfig', `${path} must be ${expectedToken}`);
}
