/** Every product picture is this many units wide and high. */
export const CANVAS = 1000;

export const MAX_FAMILY = 8;
