/** Every product picture is this many units wide and high. */
export const CANVAS = 1000;

export const MAX_FAMILY = 8;

/** Enough for a page of cards. */
export const MAX_DESIGNS_AT_ONCE = 48;
