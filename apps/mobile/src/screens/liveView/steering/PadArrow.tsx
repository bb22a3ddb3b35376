import { sizes } from '@tiltwatch/design-tokens';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Touchable, type Surface } from '../../../components/ui';
import { CONTROL_COLORS } from './controlColors';
import {
  DIRECTION_STEP_DEG,
  FULL_SPEED_RATIO,
  getAxesAtAngle,
  getDirectionIndex,
  PAD_DIRECTIONS,
  type PadAxes,
  type PadDirection,
} from './gestureAxes';

interface PadArrowProps {
  direction: PadDirection;
  padSize: number;
  surface: Surface;
  axes: SharedValue<PadAxes>;
  disabled: boolean;
  onNudge: (axes: PadAxes) => void;
}

export function PadArrow({ direction, padSize, surface, axes, disabled, onNudge }: PadArrowProps) {
  const { t } = useTranslation('steering');
  const { icon, active } = CONTROL_COLORS[surface];
  const index = PAD_DIRECTIONS.indexOf(direction);
  const angleDeg = index * DIRECTION_STEP_DEG;
  const isDiagonal = index % 2 === 1;
  const iconSize = isDiagonal ? sizes.iconSmall : sizes.icon;
  const center = getAxesAtAngle(angleDeg, FULL_SPEED_RATIO);
  const position = {
    left: (padSize * (1 + center.pan) - sizes.touchTarget) / 2,
    top: (padSize * (1 - center.tilt) - sizes.touchTarget) / 2,
  };
  const activeStyle = useAnimatedStyle(() => ({
    opacity: getDirectionIndex(axes.get()) === index ? 1 : 0,
  }));

  return (
    <Touchable
      aria-label={t(`nudge.${direction}`)}
      onPress={() => onNudge(getAxesAtAngle(angleDeg, 1))}
      disabled={disabled}
      style={[styles.arrow, position]}
    >
      <View aria-hidden style={{ transform: [{ rotate: `${angleDeg}deg` }] }}>
        <ArrowUp size={iconSize} color={icon} strokeWidth={isDiagonal ? 1.75 : 2.5} />
        <Animated.View style={[StyleSheet.absoluteFill, activeStyle]}>
          <ArrowUp size={iconSize} color={active} strokeWidth={3.5} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
