import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Surface } from '../../../components/ui';
import { CONTROL_COLORS } from './controlColors';
import { getAngleDeg, getDirectionIndex, type PadAxes } from './gestureAxes';

// The pad is a circle of radius 100 around the origin. The highlight spans 70° and points up.
const VIEW_BOX = '-100 -100 200 200';
const RIM_PATH = 'M -56.2 -80.3 A 98 98 0 0 1 56.2 -80.3';
const SECTOR_PATH = `${RIM_PATH} L 0 0 Z`;

interface PadBackgroundProps {
  size: number;
  surface: Surface;
  axes: SharedValue<PadAxes>;
}

/** The pad's disc, with a highlight that is wide enough to show around a finger. */
export function PadBackground({ size, surface, axes }: PadBackgroundProps) {
  const gradientId = useId();
  const { background, border, guide, active } = CONTROL_COLORS[surface];
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: getDirectionIndex(axes.get()) === null ? 0 : 1,
    transform: [{ rotate: `${getAngleDeg(axes.get())}deg` }],
  }));

  return (
    <>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={99.5} fill={background} stroke={border} />
        <Circle r={53} fill="none" stroke={guide} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Defs>
            <RadialGradient id={gradientId} cx={0} cy={0} r={100} gradientUnits="userSpaceOnUse">
              <Stop offset={0.15} stopColor={active} stopOpacity={0} />
              <Stop offset={1} stopColor={active} stopOpacity={0.3} />
            </RadialGradient>
          </Defs>
          <Path d={SECTOR_PATH} fill={`url(#${gradientId})`} />
          <Path d={RIM_PATH} fill="none" stroke={active} strokeWidth={4} strokeLinecap="round" />
        </Svg>
      </Animated.View>
    </>
  );
}
