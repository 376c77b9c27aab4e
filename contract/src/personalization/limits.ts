/** Every product picture is this many units wide and high. */
export const canvasSize = 1000;

export const maxFamily = 8;

/** Enough for a page of cards. */
export const maxDesignsAtOnce = 48;
