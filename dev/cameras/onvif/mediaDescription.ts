import type { CameraState } from '../cameraState';
import { renderAnalyticsConfiguration } from './analytics';
import { VIDEO_SOURCE_TOKEN, type Profile } from './profiles';
import { renderPtzConfiguration } from './ptzDescription';
import { renderConfiguration, renderFields, renderRange } from './soap';

export const RESOLUTIONS = ['1920x1080', '1280x720', '640x360'];
export const VIDEO_SOURCE_CONFIGURATION_TOKEN = 'VideoSourceConfiguration';
export const AUDIO_OUTPUT_TOKEN = 'AudioOutput_1';
export const AUDIO_OUTPUT_CONFIGURATION_TOKEN = 'AudioOutputConfiguration';

const MULTICAST_XML = renderFields('tt', {
  Address: renderFields('tt', { Type: 'IPv4', IPv4Address: '0.0.0.0' }),
  Port: 0,
  TTL: 1,
  AutoStart: false,
});

export function renderResolution(resolution: string): string {
  const [width, height] = resolution.split('x');
  return renderFields('tt', { Width: width, Height: height });
}

function renderAvailableResolutions(): string {
  return RESOLUTIONS.map((resolution) =>
    renderFields('tt', { ResolutionsAvailable: renderResolution(resolution) }),
  ).join('');
}

export function renderVideoSource(element: string, camera: CameraState): string {
  const mode = camera.stored.settings.flip ? 'ON' : 'OFF';
  const rotation = `<tt:Rotate><tt:Mode>${mode}</tt:Mode></tt:Rotate>`;
  return `<${element} token="${VIDEO_SOURCE_CONFIGURATION_TOKEN}">
    ${renderFields('tt', { Name: 'Video source', UseCount: 1, SourceToken: VIDEO_SOURCE_TOKEN })}
    <tt:Bounds x="0" y="0" width="1920" height="1080"/>
    ${renderFields('tt', { Extension: camera.config.features.flip ? rotation : undefined })}
  </${element}>`;
}

export function renderVideoSourceOptions(camera: CameraState): string {
  const rotation = `<tt:Rotate>
    <tt:Mode>OFF</tt:Mode><tt:Mode>ON</tt:Mode>
    <tt:DegreeList><tt:Items>180</tt:Items></tt:DegreeList>
  </tt:Rotate>`;
  return renderFields('tt', {
    BoundsRange: renderFields('tt', {
      XRange: renderRange(0, 0),
      YRange: renderRange(0, 0),
      WidthRange: renderRange(1920, 1920),
      HeightRange: renderRange(1080, 1080),
    }),
    VideoSourceTokensAvailable: VIDEO_SOURCE_TOKEN,
    Extension: camera.config.features.flip ? rotation : undefined,
  });
}

export function renderMediaEncoder(element: string, camera: CameraState, profile: Profile): string {
  // The first Media service has no way to describe H.265.
  if (profile.encoding === 'H265') return '';
  const h264 = renderFields('tt', { GovLength: 30, H264Profile: 'Baseline' });
  return renderConfiguration(element, profile.encoderToken, {
    Encoding: profile.encoding,
    Resolution: renderResolution(camera.stored.settings.resolution),
    Quality: 3,
    RateControl: renderFields('tt', {
      FrameRateLimit: 15,
      EncodingInterval: 1,
      BitrateLimit: 2048,
    }),
    H264: profile.encoding === 'H264' ? h264 : undefined,
    Multicast: MULTICAST_XML,
    SessionTimeout: 'PT60S',
  });
}

export function renderMediaEncoderOptions(): string {
  const h264Limits = renderFields('tt', {
    GovLengthRange: renderRange(30, 30),
    FrameRateRange: renderRange(15, 15),
    EncodingIntervalRange: renderRange(1, 1),
    H264ProfilesSupported: 'Baseline',
  });
  return renderFields('tt', {
    QualityRange: renderRange(1, 5),
    H264: renderAvailableResolutions() + h264Limits,
  });
}

export function renderMedia2Encoder(
  element: string,
  camera: CameraState,
  profile: Profile,
): string {
  return renderConfiguration(element, profile.encoderToken, {
    Encoding: profile.encoding,
    Resolution: renderResolution(camera.stored.settings.resolution),
    RateControl: renderFields('tt', { FrameRateLimit: 15, BitrateLimit: 2048 }),
    Quality: 3,
  });
}

export function renderMedia2EncoderOptions({ encoding }: Profile): string {
  const fields = renderFields('tt', { Encoding: encoding, QualityRange: renderRange(1, 5) });
  return renderFields('tr2', { Options: fields + renderAvailableResolutions() });
}

export function renderAudioOutput(element: string, camera: CameraState): string {
  if (!camera.config.features.talk) return '';
  return renderConfiguration(element, AUDIO_OUTPUT_CONFIGURATION_TOKEN, {
    OutputToken: AUDIO_OUTPUT_TOKEN,
    SendPrimacy: 'www.onvif.org/ver20/HalfDuplex/Auto',
    OutputLevel: camera.stored.settings.outputLevel,
  });
}

export function renderMediaProfile(element: string, camera: CameraState, profile: Profile): string {
  return `<${element} token="${profile.token}" fixed="true">
    <tt:Name>${profile.token}</tt:Name>
    ${renderVideoSource('tt:VideoSourceConfiguration', camera)}
    ${renderMediaEncoder('tt:VideoEncoderConfiguration', camera, profile)}
    ${renderAnalyticsConfiguration('tt:VideoAnalyticsConfiguration', camera)}
    ${profile.hasPtz ? renderPtzConfiguration('tt:PTZConfiguration', camera) : ''}
    <tt:Extension>${renderAudioOutput('tt:AudioOutputConfiguration', camera)}</tt:Extension>
  </${element}>`;
}

export function renderMedia2Profile(
  camera: CameraState,
  profile: Profile,
  types: string[],
): string {
  const configurations = {
    VideoSource: renderVideoSource('tr2:VideoSource', camera),
    VideoEncoder: renderMedia2Encoder('tr2:VideoEncoder', camera, profile),
    Analytics: renderAnalyticsConfiguration('tr2:Analytics', camera),
    PTZ: profile.hasPtz ? renderPtzConfiguration('tr2:PTZ', camera) : '',
    AudioOutput: renderAudioOutput('tr2:AudioOutput', camera),
  };
  const requestedConfigurations = Object.entries(configurations)
    .filter(([type]) => types.includes('All') || types.includes(type))
    .map(([, xml]) => xml);
  return `<tr2:Profiles token="${profile.token}" fixed="true">
    <tr2:Name>${profile.token}</tr2:Name>
    <tr2:Configurations>${requestedConfigurations.join('')}</tr2:Configurations>
  </tr2:Profiles>`;
}
