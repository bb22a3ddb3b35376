import type { Surface } from '../../../components/ui';
import type { Layout } from '../../../theme/useLayout';

/** `overlay` floats the controls over a picture that fills the window. */
type LayoutMode = 'phone' | 'overlay' | 'tabletLandscape' | 'tabletPortrait';

const MIN_PAD_SIZE = 152;
const MAX_PAD_SIZE = 216;
/** The gutters and the two columns of buttons beside the pad. */
const RESERVED_WIDTH = 190;
const PAD_HEIGHT_RATIO = 0.238;
const OVERLAY_PAD_SIZE_RATIO = 0.43;

export function getLayoutMode(
  { isTablet, isLandscape }: Pick<Layout, 'isTablet' | 'isLandscape'>,
  isFullScreen: boolean,
): LayoutMode {
  if (isFullScreen) return 'overlay';
  if (isTablet) return isLandscape ? 'tabletLandscape' : 'tabletPortrait';
  return isLandscape ? 'overlay' : 'phone';
}

/** With no pad to make room for, the stage takes a phone's whole window. */
export function getSurface(mode: LayoutMode, hasPad: boolean): Surface {
  return mode === 'overlay' || (mode === 'phone' && !hasPad) ? 'dark' : 'light';
}

/** Depends only on the window, so that no notice can resize the pad under a finger. */
export function getPadSize(
  mode: LayoutMode,
  { width, height }: Pick<Layout, 'width' | 'height'>,
): number {
  const columnWidth = mode === 'tabletPortrait' ? width / 2 : width;
  const availableSize =
    mode === 'overlay'
      ? Math.min(width, height) * OVERLAY_PAD_SIZE_RATIO
      : Math.min(columnWidth - RESERVED_WIDTH, height * PAD_HEIGHT_RATIO);
  return Math.round(Math.min(Math.max(availableSize, MIN_PAD_SIZE), MAX_PAD_SIZE));
}
