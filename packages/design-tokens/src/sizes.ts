export const sizes = {
  touchTarget: 44,
  control: 50,
  tab: 54,
  row: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  iconTile: 36,
  iconTileLarge: 64,
  dialogWidth: 480,
  tabBarWidth: 560,
  readableWidth: 640,
  /** A window whose shorter side is at least this long gets the tablet layout. */
  tabletBreakpoint: 600,
} as const;

/** Of the frame around a camera's picture. */
export const pictureAspectRatio = 16 / 9;
