import { sizes, spacing } from '@tiltwatch/design-tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../theme/useLayout';

/** The floating tab bar's geometry. `inset` is the height that it covers at the window's bottom. */
export function useTabBarLayout() {
  const { isCompactHeight } = useLayout();
  const safeArea = useSafeAreaInsets();
  const padding = spacing.xs;
  const height = (isCompactHeight ? sizes.touchTarget : sizes.tab) + 2 * padding;
  const bottom = Math.max(safeArea.bottom, isCompactHeight ? spacing.xs : spacing.sm) + spacing.xs;

  return { padding, height, bottom, inset: height + bottom };
}
