import { colors } from '@tiltwatch/design-tokens';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useLayout } from '../../theme/useLayout';
import { CameraPole } from './CameraPole';
import { Ground, Plane } from './isometric';
import { PANEL_CONTENTS } from './panelContents';
import { Tree } from './siteObjects';

const ASPECT_RATIO = 220 / 190;
const MAX_HEIGHT = 220;
const MIN_HEIGHT = 72;
/** The header, texts, action and tab bar. The illustration shrinks to keep the action in view. */
const RESERVED_HEIGHT = 520;
const LANDSCAPE_HEIGHT = 150;
const PANEL_OUTLINE = { width: 96, height: 70, rx: 9 };
const PANEL_EDGE_OFFSETS = [4, 3, 2, 1];

interface PanelIllustrationProps {
  subject: keyof typeof PANEL_CONTENTS;
}

/** A camera beside an upright panel that shows `subject`. */
export function PanelIllustration({ subject }: PanelIllustrationProps) {
  const layout = useLayout();
  const { fontScale } = useWindowDimensions();
  const height = layout.isCompactHeight
    ? LANDSCAPE_HEIGHT
    : Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, layout.height - RESERVED_HEIGHT * fontScale));

  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="-110 -118 220 190">
        <Circle cy={-37} r={80} fill={colors.primaryOnStage} opacity={0.35} />
        <Ground size={124} />
        <Plane facing="top" origin={[-42, -26, 0]}>
          <Rect width={98} height={16} rx={8} fill={colors.primary} opacity={0.12} />
        </Plane>
        {PANEL_EDGE_OFFSETS.map((offset) => (
          <Plane key={offset} facing="left" origin={[-44, -20 - offset, 76]}>
            <Rect {...PANEL_OUTLINE} fill={colors.primaryOnStage} />
          </Plane>
        ))}
        <Plane facing="left" origin={[-44, -20, 76]}>
          <Rect
            {...PANEL_OUTLINE}
            fill={colors.surface}
            stroke={colors.primaryOnStage}
            strokeWidth={0.6}
          />
          {PANEL_CONTENTS[subject]}
        </Plane>
        <Plane facing="viewer" origin={[-38, 48, 0]}>
          <G transform="scale(0.62)">
            <CameraPole />
          </G>
        </Plane>
        <Tree origin={[14, 48, 0]} scale={0.55} />
        <Tree origin={[52, -44, 0]} scale={0.7} />
      </Svg>
    </View>
  );
}
