export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const RADIUS = {button: 8, card: 10, sheet: 16, chip: 20} as const;

export const MIN_TOUCH_SIZE = 48;

export const TRANSITION_DURATION_MS = 160;

export const DISABLED_OPACITY = 0.4;

export const CARD_SHADOW = '0 1px 2px rgba(0, 0, 0, 0.12)';

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 58;
