import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../theme/useLayout';

/** Divides the width between a full-width screen's gutters into as many equal columns as fit. */
export function useGridLayout(minCellWidth: number, gap: number) {
  const { width, gutter } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const contentWidth = width - left - right - 2 * gutter;
  const columnCount = Math.max(Math.floor((contentWidth + gap) / (minCellWidth + gap)), 1);

  return { columnCount, cellWidth: (contentWidth + gap) / columnCount - gap };
}
