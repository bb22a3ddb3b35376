import { describe, expect, test } from 'vitest';

import { colors, glassTones, tones } from '../colors';

type ColorName = keyof typeof colors;

/** Returns RGB channels. A translucent colour is composited over white, the worst case for glass. */
function parseChannels(color: string) {
  if (color.startsWith('#')) return color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  const channels = color.match(/[\d.]+/g)!.map(Number);
  const alpha = channels.pop()!;
  return channels.map((channel) => channel * alpha + 255 * (1 - alpha));
}

function getLuminance(color: string) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const LIGHT_BACKGROUNDS: ColorName[] = [
  'background',
  'gradientStart',
  'gradientEnd',
  'surface',
  'card',
  'surfaceMuted',
  'primaryTint',
  'goodTint',
  'warningTint',
  'dangerTint',
];

test('black on white has the WCAG reference ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe('text contrast is at least 4.5', () => {
  test.each([
    ...listPairs(
      ['ink', 'textSecondary', 'primary', 'good', 'warning', 'danger'],
      LIGHT_BACKGROUNDS,
    ),
    ...listPairs(['textInverse'], ['primary', 'danger', 'ink']),
    ...listPairs(
      [
        'textInverse',
        'textSecondaryOnStage',
        'primaryOnStage',
        'goodOnStage',
        'warningOnStage',
        'dangerOnStage',
      ],
      ['stage', 'stageRaised', 'glass'],
    ),
  ])('%s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...Object.values(tones), ...Object.values(glassTones)])(
    'tone $foreground on $background',
    ({ foreground, background }) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test.each(LIGHT_BACKGROUNDS)('control outline contrast is at least 3 on %s', (background) => {
  expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
});
