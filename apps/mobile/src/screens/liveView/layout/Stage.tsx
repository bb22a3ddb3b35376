import { colors, pictureAspectRatio, radius, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { useLayout, type Layout } from '../../../theme/useLayout';
import { LivePicture } from '../picture';
import { PinchArea } from '../steering/PinchArea';
import type { LiveView } from '../useLiveView';
import { OVERLAY_HEADER_HEIGHT } from './OverlayHeader';
import { PictureButtons } from './PictureButtons';

/** Fits the connection message and its Retry button. */
const MIN_HEIGHT = 136;
const OVERLAY_CHIP_INSET = { top: OVERLAY_HEADER_HEIGHT, left: 0 };

function getFrameStyle({ mode, visible, isDrawerOpen }: LiveView, layout: Layout) {
  const { width, gutter, isLandscape } = layout;
  if (mode === 'overlay' && isDrawerOpen) return styles.besideDrawer;
  if (mode === 'overlay') return [StyleSheet.absoluteFill, !isLandscape && styles.upperHalf];

  const isPhone = mode === 'phone';
  const maxHeight = (isPhone ? width : width - 2 * gutter) / pictureAspectRatio;
  const fillsHeight = mode === 'tabletLandscape' || !visible.panTilt;
  return [!isPhone && styles.rounded, fillsHeight ? styles.fill : [styles.flexible, { maxHeight }]];
}

export function Stage({ view }: { view: LiveView }) {
  const { mode, isDrawerOpen } = view;
  const layout = useLayout();

  return (
    <View style={[styles.stage, getFrameStyle(view, layout)]}>
      <PinchArea steering={view.steering} hasZoom={view.visible.zoom}>
        <LivePicture
          device={view.device}
          picture={view.picture}
          muted={view.isMuted}
          isTalking={view.isTalking}
          chipInset={mode === 'overlay' && !isDrawerOpen ? OVERLAY_CHIP_INSET : undefined}
        />
      </PinchArea>
      {mode !== 'overlay' && (
        <View style={styles.buttons}>
          <PictureButtons view={view} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.stage },
  // A banner takes its height from the picture first, so that the controls stay in view.
  // It grows up to maxHeight, because Yoga overflows when two shrinking siblings have a minHeight.
  flexible: { flexBasis: MIN_HEIGHT, flexGrow: 100 },
  fill: { flex: 1 },
  rounded: { borderRadius: radius.card },
  // At the top, so that the pad covers little of the smaller picture.
  besideDrawer: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    right: spacing.sm,
    aspectRatio: pictureAspectRatio,
    borderRadius: radius.card,
  },
  // Full screen in a window that the system does not rotate.
  upperHalf: { bottom: '45%' },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
