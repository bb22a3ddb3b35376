export const radius = {
  small: 8,
  tile: 11,
  control: 14,
  card: 18,
  tabBar: 22,
  sheet: 26,
  pill: 999,
} as const;
