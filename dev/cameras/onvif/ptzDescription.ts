import type { CameraState } from '../cameraState';
import { renderConfiguration, renderFields, renderRange } from './soap';

export const DEFAULT_MOVE_TIMEOUT_MS = 60_000;
/** The space of the `listsSecondVelocitySpace` quirk. */
export const SECOND_VELOCITY_SPACE = { name: 'VelocitySpaceFOV', limit: 7 };

const NODE_TOKEN = 'PtzNode';
const PAN_TILT_SPACES = 'http://www.onvif.org/ver10/tptz/PanTiltSpaces';
const ZOOM_SPACES = 'http://www.onvif.org/ver10/tptz/ZoomSpaces';

export function getMoveTimeoutRangeSec(camera: CameraState) {
  return camera.config.quirks.moveTimeoutRangeSec ?? { min: 1, max: 60 };
}

function renderPanTiltSpace(element: string, spaceName: string, range: string): string {
  const fields = { URI: `${PAN_TILT_SPACES}/${spaceName}`, XRange: range, YRange: range };
  return renderFields('tt', { [element]: renderFields('tt', fields) });
}

function renderZoomSpace(element: string, spaceName: string, range: string): string {
  const fields = { URI: `${ZOOM_SPACES}/${spaceName}`, XRange: range };
  return renderFields('tt', { [element]: renderFields('tt', fields) });
}

function renderSpaces({ config: { features, quirks } }: CameraState): string {
  const velocitySpaces = [{ name: 'VelocityGenericSpace', limit: 1 }];
  if (quirks.listsSecondVelocitySpace) velocitySpaces.unshift(SECOND_VELOCITY_SPACE);

  const positionSpace = 'PositionGenericSpace';
  let xml = '';
  if (features.ptz) {
    xml += renderPanTiltSpace('AbsolutePanTiltPositionSpace', positionSpace, renderRange(-1, 1));
  }
  if (features.zoom) {
    xml += renderZoomSpace('AbsoluteZoomPositionSpace', positionSpace, renderRange(0, 1));
  }
  for (const { name, limit } of features.ptz ? velocitySpaces : []) {
    xml += renderPanTiltSpace('ContinuousPanTiltVelocitySpace', name, renderRange(-limit, limit));
  }
  for (const { name, limit } of features.zoom ? velocitySpaces : []) {
    xml += renderZoomSpace('ContinuousZoomVelocitySpace', name, renderRange(-limit, limit));
  }
  return xml;
}

export function renderPtzNode(camera: CameraState): string {
  const { features, quirks } = camera.config;
  const fields = renderFields('tt', {
    Name: NODE_TOKEN,
    SupportedPTZSpaces: renderSpaces(camera),
    MaximumNumberOfPresets: features.maximumPresets,
    HomeSupported: quirks.homePosition !== 'missing',
  });
  const attributes = `token="${NODE_TOKEN}" FixedHomePosition="${quirks.homePosition === 'fixed'}"`;
  return `<tptz:PTZNode ${attributes}>${fields}</tptz:PTZNode>`;
}

export function renderPtzConfiguration(element: string, camera: CameraState): string {
  const { ptz, zoom } = camera.config.features;
  return renderConfiguration(element, 'PtzConfiguration', {
    NodeToken: NODE_TOKEN,
    DefaultContinuousPanTiltVelocitySpace: ptz
      ? `${PAN_TILT_SPACES}/VelocityGenericSpace`
      : undefined,
    DefaultContinuousZoomVelocitySpace: zoom ? `${ZOOM_SPACES}/VelocityGenericSpace` : undefined,
    DefaultPTZTimeout: `PT${DEFAULT_MOVE_TIMEOUT_MS / 1000}S`,
  });
}

export function renderPtzOptions(camera: CameraState): string {
  const { min, max } = getMoveTimeoutRangeSec(camera);
  return renderFields('tptz', {
    PTZConfigurationOptions: renderFields('tt', {
      Spaces: renderSpaces(camera),
      PTZTimeout: renderRange(`PT${min}S`, `PT${max}S`),
    }),
  });
}
