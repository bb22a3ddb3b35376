import { colors, durationsMs, opacity, radius, spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: opacity.disabled } },
  animationDuration: durationsMs.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  borderRadius?: number;
}

/** One placeholder block. Give it a `height` or an `aspectRatio`. */
export function Skeleton({
  width = '100%',
  height,
  aspectRatio,
  borderRadius = radius.small,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, aspectRatio, borderRadius },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Presents its placeholder blocks to screen readers as one loading indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const { t } = useTranslation('ui');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.hairline },
  group: { gap: spacing.md },
});
