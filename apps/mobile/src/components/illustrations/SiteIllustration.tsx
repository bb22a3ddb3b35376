import { colors } from '@tiltwatch/design-tokens';
import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CameraPole } from './CameraPole';
import { Ground, Plane } from './isometric';
import { Barrier, Buildings, Driveway, Tree, Truck } from './siteObjects';

const CLOUD_PATH = 'M0 0a7 7 0 0 1 2 -13.7a11 11 0 0 1 21 -2a8 8 0 0 1 3 15.7z';

function Sky() {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primaryOnStage} stopOpacity={0.55} />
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
      <Path d="M-70 -64L44 15A48.4 22.6 0 1 1 -45 32z" fill={`url(#${gradientId})`} />
      <Plane facing="top" origin={[35, 32, 0]}>
        <Circle r={38} fill={colors.surface} opacity={0.55} />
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
  style: StyleProp<ViewStyle>;
}

/** A model of a site with one camera. The sky fills the view, and the model is centred in it. */
export function SiteIllustration({ style }: SiteIllustrationProps) {
  return (
    <View aria-hidden style={style}>
      <Sky />
      <Svg width="100%" height="100%" viewBox="-180 -140 360 236" style={StyleSheet.absoluteFill}>
        <Circle cx={122} cy={-92} r={26} fill={colors.warningTint} opacity={0.5} />
        <Circle cx={122} cy={-92} r={16} fill={colors.warningOnStage} />
        <G fill={colors.surface}>
          <Path d={CLOUD_PATH} transform="translate(124 -72) scale(1.1)" />
          <Path d={CLOUD_PATH} transform="translate(-162 -58) scale(0.8)" opacity={0.85} />
        </G>
        <Ground size={180} />
        <Driveway />
        <Tree origin={[-74, -18, 0]} scale={0.8} />
        <Buildings />
        <Tree origin={[77, -66, 0]} scale={1} />
        <Tree origin={[77, -44, 0]} scale={0.7} />
        <FieldOfView />
        <Truck />
        <Barrier />
        <Plane facing="viewer" origin={[-58, 72, 0]}>
          <CameraPole />
        </Plane>
        <Tree origin={[-24, 76, 0]} scale={0.66} />
      </Svg>
    </View>
  );
}
