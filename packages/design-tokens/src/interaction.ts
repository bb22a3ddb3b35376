export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const durationsMs = { transition: 200, pulse: 900, toast: 4000 } as const;
