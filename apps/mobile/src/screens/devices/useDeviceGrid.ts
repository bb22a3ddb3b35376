import { spacing } from '@tiltwatch/design-tokens';
import { useWindowDimensions } from 'react-native';
import { useGridLayout } from '../../hooks/useGridLayout';
import { useLayout } from '../../theme/useLayout';

export const GRID_GAP = spacing.md;

const MIN_CARD_WIDTH = 300;
// A whole card fits between the header and the tab bar of a phone in landscape.
const MIN_COMPACT_CARD_WIDTH = 220;
// What a status and both indicators need at a font scale of 1.
const MIN_DETAILS_WIDTH = 170;

export function useDeviceGrid() {
  const { isCompactHeight } = useLayout();
  const { fontScale } = useWindowDimensions();
  const minCardWidth = isCompactHeight ? MIN_COMPACT_CARD_WIDTH : MIN_CARD_WIDTH;

  return useGridLayout(Math.max(minCardWidth, MIN_DETAILS_WIDTH * fontScale), GRID_GAP);
}
