import { sizes, spacing } from '@tiltwatch/design-tokens';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../theme/useLayout';
import { useTabBarLayout } from './useTabBarLayout';

export interface ContentOptions {
  /** Uses the whole window instead of the readable column. */
  fullWidth?: boolean;
  /** Keeps the end of the content clear of the floating tab bar. */
  hasTabBar?: boolean;
}

export function useColumnStyle({ fullWidth }: ContentOptions): ViewStyle {
  const { gutter } = useLayout();

  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: fullWidth ? undefined : sizes.readableWidth,
    paddingHorizontal: gutter,
  };
}

/** Gutters, gaps and bottom inset: the `contentContainerStyle` of a list inside a `Screen`. */
export function useContentStyle(options: ContentOptions = {}): ViewStyle {
  const columnStyle = useColumnStyle(options);
  const safeArea = useSafeAreaInsets();
  const tabBar = useTabBarLayout();

  return {
    ...columnStyle,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: (options.hasTabBar ? tabBar.inset : safeArea.bottom) + spacing.lg,
  };
}
