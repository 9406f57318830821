export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 12, md: 18, lg: 22, xl: 28, sheet: 38, pill: 999 } as const;

export const PAGE_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 54;

export const TAB_BAR = { height: 66, sideMargin: 14, minBottomMargin: 14 } as const;
