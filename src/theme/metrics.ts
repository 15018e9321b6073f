export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { button: 14, input: 16, card: 18, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56 } as const;

/** The space that a map keeps around the bounds that it fits, so that markers are not clipped. */
export const MAP_FIT_MARGIN = { horizontal: 64, vertical: 32 };
