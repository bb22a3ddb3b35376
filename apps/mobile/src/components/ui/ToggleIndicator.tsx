import { colors, durationsMs, elevation, radius } from '@tiltwatch/design-tokens';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleIndicatorProps {
  value: boolean;
  loading?: boolean;
}

/**
 * Draws a switch that moves only when `value` changes. The platform Switch moves on touch, so it
 * would show a siren as on before the device has reported that.
 */
export function ToggleIndicator({ value, loading }: ToggleIndicatorProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={[styles.track, value && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: value ? THUMB_OFFSET : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : durationsMs.transition,
          },
        ]}
      >
        {loading && <ActivityIndicator color={colors.primary} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: elevation.control,
  },
});
