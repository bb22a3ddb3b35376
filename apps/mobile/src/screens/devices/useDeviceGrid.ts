import { spacing } from '@tiltwatch/design-tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../theme/useLayout';

export const THUMBNAIL_ASPECT_RATIO = 16 / 9;
export const GRID_GAP = spacing.md;

const MIN_CARD_WIDTH = 300;
// A whole card fits between the header and the tab bar of a phone in landscape.
const MIN_COMPACT_CARD_WIDTH = 220;

export function useDeviceGrid(): { columnCount: number; cardWidth: number } {
  const { width, gutter, isCompactHeight } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const minCardWidth = isCompactHeight ? MIN_COMPACT_CARD_WIDTH : MIN_CARD_WIDTH;
  const gridWidth = width - left - right - 2 * gutter;
  const columnCount = Math.max(1, Math.floor((gridWidth + GRID_GAP) / (minCardWidth + GRID_GAP)));

  return { columnCount, cardWidth: (gridWidth - GRID_GAP * (columnCount - 1)) / columnCount };
}
