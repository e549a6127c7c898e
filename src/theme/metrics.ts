export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { cell: 10, control: 14, card: 22, sheet: 30, pill: 999 } as const;

export const sizes = { touchTarget: 44, chip: 36, button: 54 } as const;

export const MOTION_DURATION_MS = 200;
