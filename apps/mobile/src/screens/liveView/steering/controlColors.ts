import { colors } from '@tiltwatch/design-tokens';

/** The colours of the pad and the zoom buttons on each surface. */
export const CONTROL_COLORS = {
  light: {
    background: colors.surfaceMuted,
    border: colors.hairline,
    guide: colors.track,
    icon: colors.textSecondary,
    active: colors.primary,
  },
  dark: {
    background: colors.glass,
    border: colors.glassBorder,
    guide: colors.glassBorder,
    icon: colors.textInverse,
    active: colors.primaryOnStage,
  },
} as const;
