import { colors, typography, type TextVariant } from '@tiltwatch/design-tokens';
import { useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from './MaxFontScaleContext';
import type { Surface } from './surface';

type TextTone = 'default' | 'secondary' | 'primary' | 'good' | 'warning' | 'danger';

export const TEXT_COLORS: Record<Surface, Record<TextTone, string>> = {
  light: {
    default: colors.ink,
    secondary: colors.textSecondary,
    primary: colors.primary,
    good: colors.good,
    warning: colors.warning,
    danger: colors.danger,
  },
  dark: {
    default: colors.textInverse,
    secondary: colors.textSecondaryOnStage,
    primary: colors.primaryOnStage,
    good: colors.goodOnStage,
    warning: colors.warningOnStage,
    danger: colors.dangerOnStage,
  },
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  surface?: Surface;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  surface = 'light',
  centered,
  style,
  ...textProps
}: AppTextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const color = TEXT_COLORS[surface][tone];

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[typography[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
