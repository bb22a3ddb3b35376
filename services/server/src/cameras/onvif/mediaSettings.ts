import { CameraError } from '../cameraError';
import { sanitizeText } from '../cameraText';
import type { MediaProfile } from './mediaProfiles';
import { getConfiguration, setConfiguration } from './mediaService';
import type { Setting } from './setting';
import type { SoapClient } from './soapClient';
import {
  createElement,
  findElement,
  findElements,
  findText,
  findTexts,
  requireElement,
  type XmlElement,
} from './xml';
import { normalizeInRange, parseNumber, parseRange } from './xmlValues';

/** Also what ONVIF assumes when a rotation names no degree. */
const FLIP_DEGREE = '180';

function formatResolution(resolution: XmlElement): string {
  const width = requireElement(resolution, 'Width').text;
  const height = requireElement(resolution, 'Height').text;
  return sanitizeText(`${width}x${height}`);
}

export async function loadResolution(
  soap: SoapClient,
  profile: MediaProfile,
): Promise<(Setting<string> & { options: string[] }) | undefined> {
  const encoder = await getConfiguration(soap, profile, 'VideoEncoder');
  if (!encoder) return undefined;
  const encoding = findText(encoder.configuration, 'Encoding') ?? '';
  const encodingOptions =
    profile.mediaVersion === 1
      ? findElement(encoder.options[0], encoding)
      : encoder.options.find((element) => findText(element, 'Encoding') === encoding);
  const options = findElements(encodingOptions, 'ResolutionsAvailable').map(formatResolution);
  if (options.length === 0) return undefined;

  const resolution = requireElement(encoder.configuration, 'Resolution');
  return {
    value: formatResolution(resolution),
    options: [...new Set(options)],
    async writeValue(value) {
      if (!options.includes(value)) {
        throw new CameraError('unsupported', `The camera does not support resolution ${value}.`);
      }
      const [width = '', height = ''] = value.split('x');
      requireElement(resolution, 'Width').text = width;
      requireElement(resolution, 'Height').text = height;
      await setConfiguration(soap, profile, 'VideoEncoder', encoder.configuration);
    },
  };
}

function setRotation(configuration: XmlElement, flip: boolean): void {
  // The schema puts Extension last in the configuration, and Rotate first in Extension.
  if (!findElement(configuration, 'Extension')) {
    configuration.children.push(createElement('tt:Extension', []));
  }
  const extension = requireElement(configuration, 'Extension');
  if (!findElement(extension, 'Rotate')) extension.children.unshift(createElement('tt:Rotate', []));
  requireElement(extension, 'Rotate').children = flip
    ? [createElement('tt:Mode', 'ON'), createElement('tt:Degree', FLIP_DEGREE)]
    : [createElement('tt:Mode', 'OFF')];
}

export async function loadFlip(
  soap: SoapClient,
  profile: MediaProfile,
): Promise<Setting<boolean> | undefined> {
  const source = await getConfiguration(soap, profile, 'VideoSource');
  const rotateOptions = findElement(source?.options[0], 'Extension/Rotate');
  if (!source || !findTexts(rotateOptions, 'Mode').includes('ON')) return undefined;
  const degrees = findTexts(rotateOptions, 'DegreeList/Items');
  if (degrees.length > 0 && !degrees.includes(FLIP_DEGREE)) return undefined;

  const rotation = findElement(source.configuration, 'Extension/Rotate');
  const degree = findText(rotation, 'Degree') ?? FLIP_DEGREE;
  return {
    value: findText(rotation, 'Mode') === 'ON' && degree === FLIP_DEGREE,
    async writeValue(flip) {
      setRotation(source.configuration, flip);
      await setConfiguration(soap, profile, 'VideoSource', source.configuration);
    },
  };
}

/** The value is 0 to 100, whatever the camera's own range. */
export async function loadSpeakerLevel(
  soap: SoapClient,
  profile: MediaProfile,
): Promise<Setting<number> | undefined> {
  const output = await getConfiguration(soap, profile, 'AudioOutput');
  const range = parseRange(findElement(output?.options[0], 'OutputLevelRange'));
  const level = parseNumber(findText(output?.configuration, 'OutputLevel'));
  if (!output || level === undefined || !range || range.min >= range.max) return undefined;

  return {
    value: Math.round(normalizeInRange(level, range) * 100),
    async writeValue(levelPct) {
      const newLevel = Math.round(range.min + ((range.max - range.min) * levelPct) / 100);
      requireElement(output.configuration, 'OutputLevel').text = String(newLevel);
      await setConfiguration(soap, profile, 'AudioOutput', output.configuration);
    },
  };
}
