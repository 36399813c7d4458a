export const MAX_COLUMN_WIDTH = 640;
export const SCREEN_PADDING = 16;
export const SECTION_GAP = 12;
/** The height that the floating tab bar covers above the bottom safe area. */
export const TAB_BAR_CLEARANCE = 84;
/** The further height that a floating button covers above the tab bar. */
export const FLOATING_BUTTON_CLEARANCE = 64;
