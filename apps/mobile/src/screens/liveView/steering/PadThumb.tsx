import { colors, elevation, radius, sizes } from '@tiltwatch/design-tokens';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Touchable } from '../../../components/ui';
import { getAngleDeg, getDirectionIndex, type PadAxes, type Point } from './gestureAxes';

interface PadThumbProps {
  size: number;
  offset: SharedValue<Point>;
  axes: SharedValue<PadAxes>;
  disabled: boolean;
  onGoHome: () => void;
}

/** The home button at rest, and an arrow that follows the finger during a hold. */
export function PadThumb({ size, offset, axes, disabled, onGoHome }: PadThumbProps) {
  const { t } = useTranslation('presets');
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    opacity: getDirectionIndex(axes.get()) === null ? 0 : 1,
    transform: [{ rotate: `${getAngleDeg(axes.get())}deg` }],
  }));

  return (
    <Animated.View style={positionStyle}>
      <Touchable
        aria-label={t('home.go')}
        onPress={() => onGoHome()}
        disabled={disabled}
        style={[styles.circle, styles.home, { width: size, height: size }]}
      >
        <House size={sizes.icon} color={colors.primary} />
      </Touchable>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.circle, styles.arrow, arrowStyle]}
      >
        <ArrowUp size={sizes.iconLarge} color={colors.textInverse} strokeWidth={2.5} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  home: { backgroundColor: colors.surface, boxShadow: elevation.control },
  arrow: { backgroundColor: colors.primary, pointerEvents: 'none' },
});
