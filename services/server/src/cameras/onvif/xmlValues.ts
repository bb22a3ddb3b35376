import { CameraError } from '../cameraError';
import { findText, type XmlElement } from './xml';

export interface Range {
  min: number;
  max: number;
}

const DURATION = /^P(?:0+Y)?(?:0+M)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+(?:\.\d+)?)S)?)?$/;

export function parseNumber(text: string | undefined): number | undefined {
  const value = Number.parseFloat(text ?? '');
  return Number.isFinite(value) ? value : undefined;
}

/** Parses an `xs:duration` such as `PT1M30S`. */
export function parseDurationMs(text: string | undefined): number | undefined {
  const match = DURATION.exec(text ?? '');
  if (!match) return undefined;
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  const totalMinutes = (Number(days) * 24 + Number(hours)) * 60 + Number(minutes);
  return Math.round((totalMinutes * 60 + Number(seconds)) * 1000);
}

export function formatDuration(durationMs: number): string {
  return `PT${durationMs / 1000}S`;
}

/** Parses the `Min` and `Max` children of `element`. */
export function parseRange(
  element: XmlElement | undefined,
  parseValue = parseNumber,
): Range | undefined {
  const min = parseValue(findText(element, 'Min'));
  const max = parseValue(findText(element, 'Max'));
  return min === undefined || max === undefined ? undefined : { min, max };
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}

/** Maps `range` to 0 to 1. */
export function normalizeInRange(value: number, range: Range): number {
  const span = range.max - range.min;
  return span > 0 ? (clampToRange(value, range) - range.min) / span : 0;
}

export function parseUri({ name, text }: XmlElement): URL {
  // Some cameras list an IPv4 and an IPv6 address, separated by a space.
  const [uri = ''] = text.split(/\s/);
  if (!URL.canParse(uri)) throw new CameraError('bad_reply', `The camera's ${name} is not a URL.`);
  return new URL(uri);
}

/** Drops the host and port, because a camera behind NAT advertises its internal address. */
export function getRequestPath({ pathname, search }: URL): string {
  return pathname + search;
}
