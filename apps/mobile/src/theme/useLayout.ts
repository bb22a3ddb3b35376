import { sizes, spacing } from '@tiltwatch/design-tokens';
import { useWindowDimensions } from 'react-native';

export interface Layout {
  width: number;
  height: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** A phone in landscape, where headers and bars give up height. */
  isCompactHeight: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= sizes.tabletBreakpoint;

  return {
    width,
    height,
    isLandscape,
    isTablet,
    isCompactHeight: isLandscape && !isTablet,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
}
