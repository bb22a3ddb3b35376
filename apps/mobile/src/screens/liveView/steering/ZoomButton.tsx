import { colors, elevation, radius, sizes } from '@tiltwatch/design-tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Touchable, type Surface } from '../../../components/ui';
import { CONTROL_COLORS } from './controlColors';

interface ZoomButtonProps {
  zoom: 1 | -1;
  zoomAxis: SharedValue<number>;
  surface: Surface;
  disabled: boolean;
  onNudge: (axes: { zoom: number }) => void;
}

export function ZoomButton({ zoom, zoomAxis, surface, disabled, onNudge }: ZoomButtonProps) {
  const { t } = useTranslation('steering');
  const Icon = zoom > 0 ? Plus : Minus;
  const activeStyle = useAnimatedStyle(() => ({
    opacity: Math.sign(zoomAxis.get()) === zoom ? 1 : 0,
  }));

  return (
    <Touchable
      aria-label={t(zoom > 0 ? 'zoomIn' : 'zoomOut')}
      onPress={() => onNudge({ zoom })}
      disabled={disabled}
      style={[styles.circle, surface === 'light' && styles.raised]}
    >
      <Icon size={sizes.icon} color={CONTROL_COLORS[surface].icon} strokeWidth={2.5} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.circle, styles.active, activeStyle]}>
        <Icon size={sizes.icon} color={colors.textInverse} strokeWidth={2.5} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  raised: { backgroundColor: colors.surface, boxShadow: elevation.control },
  active: { backgroundColor: colors.primary },
});
