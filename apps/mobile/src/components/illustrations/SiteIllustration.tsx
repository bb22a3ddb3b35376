import { colors } from '@tiltwatch/design-tokens';
import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CameraPole } from './CameraPole';
import { Ground, Plane } from './isometric';
import { Barrier, Buildings, Driveway, Lawns, Tree, Truck } from './siteObjects';

const CLOUD_PATH = 'M0 0a7 7 0 0 1 2 -13.7a11 11 0 0 1 21 -2a8 8 0 0 1 3 15.7z';

type FadeEdge = 'bottom' | 'right';

function Sky({ fadeEdge }: { fadeEdge: FadeEdge }) {
  const gradientId = useId();
  const gradientEnd = fadeEdge === 'right' ? { x2: 1, y2: 0 } : { x2: 0, y2: 1 };

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} {...gradientEnd}>
          <Stop offset={0} stopColor={colors.primaryOnStage} stopOpacity={0.62} />
          <Stop offset={0.55} stopColor={colors.primaryOnStage} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.primaryOnStage} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function FieldOfView() {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.7} y2={1}>
          <Stop offset={0} stopColor={colors.primaryOnStage} stopOpacity={0.95} />
          <Stop offset={1} stopColor={colors.primaryOnStage} stopOpacity={0.12} />
        </LinearGradient>
      </Defs>
      <Path d="M-70 -64L46 13.5A48.4 22.6 0 1 1 -41.5 29.5z" fill={`url(#${gradientId})`} />
      <Plane facing="top" origin={[35, 28, 0]}>
        <Circle r={38} fill={colors.primaryOnStage} opacity={0.25} />
        <Circle
          r={38}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeDasharray="4 5.95"
          strokeLinecap="round"
        />
      </Plane>
    </>
  );
}

interface SiteIllustrationProps {
  /** The edge at which the sky becomes transparent. */
  fadeEdge: FadeEdge;
  style: StyleProp<ViewStyle>;
}

/** A model of a site with one camera. The sky fills the view, and the model is centred in it. */
export function SiteIllustration({ fadeEdge, style }: SiteIllustrationProps) {
  return (
    <View aria-hidden style={style}>
      <Sky fadeEdge={fadeEdge} />
      <Svg width="100%" height="100%" viewBox="-180 -140 360 236" style={StyleSheet.absoluteFill}>
        <Circle cx={122} cy={-92} r={26} fill={colors.surface} opacity={0.45} />
        <Circle cx={122} cy={-92} r={16} fill={colors.warningOnStage} />
        <G fill={colors.surface}>
          <Path d={CLOUD_PATH} transform="translate(124 -72) scale(1.1)" />
          <Path d={CLOUD_PATH} transform="translate(-162 -58) scale(0.8)" opacity={0.85} />
        </G>
        <Ground size={180} />
        <Lawns />
        <Driveway />
        <Buildings />
        <Tree origin={[75, -60, 0]} scale={1} />
        <Tree origin={[75, -36, 0]} scale={0.7} />
        <FieldOfView />
        <Truck />
        <Barrier />
        <Plane facing="viewer" origin={[-58, 72, 0]}>
          <CameraPole />
        </Plane>
        <Tree origin={[-38, 52, 0]} scale={0.85} />
        <Tree origin={[-14, 62, 0]} scale={0.6} />
      </Svg>
    </View>
  );
}
