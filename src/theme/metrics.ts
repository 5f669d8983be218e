/** Steps of the 4 pt grid. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, field: 12, card: 16, bar: 20, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_PT = 44;

/** Lists and forms stop growing at this width, so that their lines stay readable. */
export const CONTENT_MAX_WIDTH_PT = 720;

export const MOTION_DURATION_MS = 200;

export const DISABLED_OPACITY = 0.38;

/** Text in bars of fixed width scales no further, as in the systems' own bars. */
export const BAR_MAX_FONT_SCALE = 1.3;
