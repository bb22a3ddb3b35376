import { colors, elevation, radius, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Surface } from './surface';

interface CardProps extends ViewProps {
  /** Set to false for rows or a picture that reach the card's edges. */
  padded?: boolean;
  surface?: Surface;
}

export function Card({ padded = true, surface = 'light', style, ...viewProps }: CardProps) {
  return (
    <View
      {...viewProps}
      style={[styles.card, styles[surface], padded ? styles.padded : styles.clipped, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  light: { backgroundColor: colors.card, borderColor: colors.surface, boxShadow: elevation.card },
  dark: { backgroundColor: colors.glass, borderColor: colors.glassBorder },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
});
