function defineViewport(width: number, height: number, insets: object, fontScale = 1) {
  const safeAreaInsets = { top: 0, right: 0, bottom: 0, left: 0, ...insets };
  return { size: { width, height }, safeAreaInsets, fontScale };
}

export const VIEWPORTS = {
  tiny: defineViewport(320, 568, { top: 20 }),
  small: defineViewport(360, 640, { top: 24 }),
  phone: defineViewport(390, 844, { top: 47, bottom: 34 }),
  largeText: defineViewport(390, 844, { top: 47, bottom: 34 }, 2),
  landscape: defineViewport(844, 390, { left: 47, right: 47, bottom: 21 }),
  tablet: defineViewport(1180, 820, { top: 24, bottom: 20 }),
};

export type ViewportName = keyof typeof VIEWPORTS;

export const DEFAULT_VIEWPORT: ViewportName = 'phone';
