/** Every product picture is this many units wide and high. */
export const canvasSize = 1000;

export const maxFamily = 8;

/** Enough for a page of cards. */
export const maxDesignsAtOnce = 48;

/** A preset travels in each picture's address. Its measured `surface` comes on top of these. */
export const maxPresetValues = 60;
