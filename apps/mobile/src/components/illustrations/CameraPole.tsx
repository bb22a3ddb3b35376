import { colors } from '@tiltwatch/design-tokens';
import { useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The brand mark's dome camera on a pole. The origin is the base, and the lens is at (47, -70). */
export function CameraPole() {
  const domeGradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={domeGradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0.3} stopColor={colors.surface} />
          <Stop offset={1} stopColor={colors.primaryOnStage} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={5} cy={3} rx={15} ry={6} fill={colors.primary} opacity={0.12} />
      <Path d="M-9 -3v3a9 4.2 0 0 0 18 0v-3z" fill={colors.primary} />
      <Ellipse cy={-3} rx={9} ry={4.2} fill={colors.primaryOnStage} />
      <Path
        d="M0 -4V-108a16 16 0 0 1 31.5 -4l2 7"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <G transform="translate(40 -78) rotate(-16)">
        <Path d="M-21 -16c2 -9 10 -14 21 -14s19 5 21 14z" fill={colors.primary} />
        <Path
          d="M-14 -21q3 -4 9 -5"
          fill="none"
          stroke={colors.primaryOnStage}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Path
          d="M-24 -12h48v13a24 24 0 0 1 -48 0z"
          fill={`url(#${domeGradientId})`}
          stroke={colors.primaryOnStage}
          strokeWidth={0.8}
        />
        <Rect x={-24} y={-11} width={48} height={4} fill={colors.primary} opacity={0.14} />
        <Rect x={-30} y={-18} width={60} height={8} rx={4} fill={colors.primary} />
      </G>
      <G transform="translate(47 -70)">
        <Circle r={12.5} fill={colors.stageRaised} />
        <Circle cx={0.8} cy={0.8} r={8} fill={colors.primary} />
        <Circle cx={1.4} cy={1.4} r={4.4} fill={colors.stage} />
        <Circle cx={-2.6} cy={-3} r={2.6} fill={colors.surface} />
        <Circle cx={5} cy={5} r={1.1} fill={colors.primaryOnStage} />
      </G>
      <Circle cx={24} cy={-74} r={2} fill={colors.goodOnStage} />
    </G>
  );
}
