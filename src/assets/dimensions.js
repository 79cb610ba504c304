export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 18;
export const CARD_RADIUS = 22;
export const CONTROL_RADIUS = 14;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
