export const SCREEN_PADDING = 20;
export const MAX_COLUMN_WIDTH = 720;
export const MAX_WIDE_WIDTH = 1200;
/** Compared with the shorter side, so that a rotated phone keeps the phone layout. */
export const TABLET_MIN_SIDE = 600;
/** A lower window is a phone in landscape. */
export const SHORT_WINDOW_HEIGHT = 480;
