/** Values for the `boxShadow` style. */
export const elevation = {
  control: '0 1px 2px rgba(70, 96, 138, 0.14), 0 4px 12px rgba(70, 96, 138, 0.1)',
  card: '0 1px 2px rgba(70, 96, 138, 0.06), 0 10px 30px rgba(70, 96, 138, 0.12)',
  floating: '0 2px 6px rgba(70, 96, 138, 0.1), 0 16px 44px rgba(70, 96, 138, 0.22)',
  focusRing: '0 0 0 3px rgba(19, 107, 190, 0.22)',
} as const;
