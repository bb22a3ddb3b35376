import { SNAPSHOT_PATH } from '../http/snapshot';
import { renderAnalyticsConfiguration } from './analytics';
import {
  AUDIO_OUTPUT_CONFIGURATION_TOKEN,
  AUDIO_OUTPUT_TOKEN,
  renderAudioOutput,
  renderMedia2Encoder,
  renderMedia2EncoderOptions,
  renderMedia2Profile,
  renderMediaEncoder,
  renderMediaEncoderOptions,
  renderMediaProfile,
  renderResolution,
  renderVideoSource,
  renderVideoSourceOptions,
  RESOLUTIONS,
  VIDEO_SOURCE_CONFIGURATION_TOKEN,
} from './mediaDescription';
import {
  listProfiles,
  requireProfile,
  requireToken,
  VIDEO_SOURCE_TOKEN,
  type Profile,
} from './profiles';
import type { OperationCall, Operations } from './services';
import { createArgumentFault, createUnsupportedFault, renderFields, renderRange } from './soap';

/** Renders the profiles that match the call's optional profile and encoder tokens. */
function renderMatchingProfiles(
  { camera, parameters }: OperationCall,
  renderProfile: (profile: Profile) => string,
): string {
  const profileToken = parameters.readText('ProfileToken') ?? parameters.readText('Token');
  const encoderToken = parameters.readText('ConfigurationToken');
  return listProfiles(camera)
    .filter((profile) => !profileToken || profile.token === profileToken)
    .filter((profile) => !encoderToken || profile.encoderToken === encoderToken)
    .map(renderProfile)
    .join('');
}

function requireSpeaker({ camera }: OperationCall): void {
  if (!camera.config.features.talk) throw createUnsupportedFault('AudioOutputNotSupported');
}

function getStreamUri(call: OperationCall): string {
  return call.camera.getAdvertisedUrl('rtsp', requireProfile(call).streamPath);
}

function getSnapshotUri(call: OperationCall): string {
  const { token } = requireProfile(call);
  if (!call.camera.config.features.snapshots) throw createUnsupportedFault();
  return call.camera.getAdvertisedUrl('http', `${SNAPSHOT_PATH}?profile=${token}`);
}

function renderMediaUri(uri: string): string {
  return renderFields('trt', {
    MediaUri: renderFields('tt', {
      Uri: uri,
      InvalidAfterConnect: false,
      InvalidAfterReboot: false,
      Timeout: 'PT0S',
    }),
  });
}

/** The operations that differ between Media and Media2 only in their namespace. */
function createSharedOperations(prefix: 'trt' | 'tr2'): Operations {
  return {
    GetVideoSourceConfigurations: ({ camera }) =>
      renderVideoSource(`${prefix}:Configurations`, camera),
    GetVideoSourceConfigurationOptions: ({ camera }) =>
      renderFields(prefix, { Options: renderVideoSourceOptions(camera) }),
    GetAudioOutputConfigurations(call) {
      requireSpeaker(call);
      return renderAudioOutput(`${prefix}:Configurations`, call.camera);
    },
    GetAudioOutputConfigurationOptions(call) {
      requireSpeaker(call);
      return renderFields(prefix, {
        Options: renderFields('tt', {
          OutputTokensAvailable: AUDIO_OUTPUT_TOKEN,
          OutputLevelRange: renderRange(0, 100),
        }),
      });
    },
  };
}

const writeOperations: Operations = {
  SetVideoSourceConfiguration(call) {
    requireToken(call, 'Configuration/@token', VIDEO_SOURCE_CONFIGURATION_TOKEN);
    const { camera, parameters } = call;
    const flip = parameters.readText('Configuration/Extension/Rotate/Mode') === 'ON';
    if (flip === camera.stored.settings.flip) return;
    if (!camera.config.features.flip) throw createArgumentFault('ConfigModify', 'Rotate is fixed');
    camera.updateSettings({ flip });
    if (camera.config.quirks.rebootsOnFlip) camera.scheduleReboot();
  },
  SetVideoEncoderConfiguration({ camera, parameters }) {
    const size = parameters.findElement('Configuration/Resolution');
    const resolution = `${size?.readText('Width')}x${size?.readText('Height')}`;
    if (!RESOLUTIONS.includes(resolution)) {
      throw createArgumentFault('ConfigModify', `Resolution cannot be ${resolution}`);
    }
    camera.updateSettings({ resolution });
  },
  SetAudioOutputConfiguration(call) {
    requireSpeaker(call);
    requireToken(call, 'Configuration/@token', AUDIO_OUTPUT_CONFIGURATION_TOKEN);
    const outputLevel = call.parameters.readPercentage('Configuration/OutputLevel');
    call.camera.updateSettings({ outputLevel });
  },
  // Accepted with no effect: a running ffmpeg cannot be asked for an early keyframe.
  SetSynchronizationPoint(call) {
    requireProfile(call);
  },
};

export const mediaOperations: Operations = {
  ...createSharedOperations('trt'),
  ...writeOperations,
  GetProfiles: (call) =>
    renderMatchingProfiles(call, (profile) =>
      renderMediaProfile('trt:Profiles', call.camera, profile),
    ),
  GetProfile: (call) => renderMediaProfile('trt:Profile', call.camera, requireProfile(call)),
  GetStreamUri: (call) => renderMediaUri(getStreamUri(call)),
  GetSnapshotUri: (call) => renderMediaUri(getSnapshotUri(call)),
  GetVideoSources: () => `<trt:VideoSources token="${VIDEO_SOURCE_TOKEN}">
    ${renderFields('tt', { Framerate: 15, Resolution: renderResolution('1920x1080') })}
  </trt:VideoSources>`,
  GetVideoSourceConfiguration: ({ camera }) => renderVideoSource('trt:Configuration', camera),
  GetVideoEncoderConfigurations: (call) =>
    renderMatchingProfiles(call, (profile) =>
      renderMediaEncoder('trt:Configurations', call.camera, profile),
    ),
  GetVideoEncoderConfiguration: (call) =>
    renderMatchingProfiles(call, (profile) =>
      renderMediaEncoder('trt:Configuration', call.camera, profile),
    ),
  GetVideoEncoderConfigurationOptions: () =>
    renderFields('trt', { Options: renderMediaEncoderOptions() }),
  GetVideoAnalyticsConfigurations: ({ camera }) =>
    renderAnalyticsConfiguration('trt:Configurations', camera),
  GetAudioOutputs(call) {
    requireSpeaker(call);
    return `<trt:AudioOutputs token="${AUDIO_OUTPUT_TOKEN}"/>`;
  },
  GetAudioOutputConfiguration(call) {
    requireSpeaker(call);
    return renderAudioOutput('trt:Configuration', call.camera);
  },
};

export const media2Operations: Operations = {
  ...createSharedOperations('tr2'),
  ...writeOperations,
  GetProfiles: (call) =>
    renderMatchingProfiles(call, (profile) =>
      renderMedia2Profile(call.camera, profile, call.parameters.readTexts('Type')),
    ),
  GetStreamUri: (call) => renderFields('tr2', { Uri: getStreamUri(call) }),
  GetSnapshotUri: (call) => renderFields('tr2', { Uri: getSnapshotUri(call) }),
  GetVideoEncoderConfigurations: (call) =>
    renderMatchingProfiles(call, (profile) =>
      renderMedia2Encoder('tr2:Configurations', call.camera, profile),
    ),
  GetVideoEncoderConfigurationOptions: (call) =>
    renderMatchingProfiles(call, renderMedia2EncoderOptions),
  GetAnalyticsConfigurations: ({ camera }) =>
    renderAnalyticsConfiguration('tr2:Configurations', camera),
};
