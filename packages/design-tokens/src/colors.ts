export const colors = {
  background: '#F7FBFF',
  gradientStart: '#FFFCF7',
  gradientEnd: '#E6F2FE',

  surface: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.88)',
  /** Segmented controls and read-only fields. */
  surfaceMuted: '#EAF0F7',
  hairline: '#DDE8F4',
  /** The unfilled part of a slider or progress bar. */
  track: '#C9D8E8',
  /** The outline of an input or an unselected control: 3:1 on every light surface. */
  outline: '#7A899C',
  scrim: 'rgba(11, 18, 32, 0.46)',

  ink: '#17191C',
  textSecondary: '#59616D',
  textInverse: '#FFFFFF',

  primary: '#136BBE',
  primaryTint: '#E4F5FF',
  good: '#127A38',
  goodTint: '#E4F6EA',
  warning: '#8A5C12',
  warningTint: '#FFF3D9',
  danger: '#BF3535',
  dangerTint: '#FDEDED',

  /** The background of video and full-screen pictures. */
  stage: '#0B0E13',
  stageRaised: '#1B212B',
  /** Controls over video. Opaque enough to keep text at 4.5:1 over a white picture. */
  glass: 'rgba(11, 14, 19, 0.74)',
  glassBorder: 'rgba(255, 255, 255, 0.18)',
  glassTrack: 'rgba(255, 255, 255, 0.36)',
  textSecondaryOnStage: '#C5CEDA',
  primaryOnStage: '#8CCBFF',
  goodOnStage: '#6FE09A',
  warningOnStage: '#FFD074',
  dangerOnStage: '#FFADAD',
} as const;

/** The foreground and background of a status: pills, banners and icon tiles. */
export const tones = {
  neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
  primary: { foreground: colors.primary, background: colors.primaryTint },
  good: { foreground: colors.good, background: colors.goodTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
} as const;

export type Tone = keyof typeof tones;

/** The same statuses over video. */
export const glassTones = {
  neutral: { foreground: colors.textInverse, background: colors.glass },
  primary: { foreground: colors.primaryOnStage, background: colors.glass },
  good: { foreground: colors.goodOnStage, background: colors.glass },
  warning: { foreground: colors.warningOnStage, background: colors.glass },
  danger: { foreground: colors.dangerOnStage, background: colors.glass },
} as const;
