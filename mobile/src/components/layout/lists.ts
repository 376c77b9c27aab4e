/** For `maintainVisibleContentPosition`. FlashList would hold its place, and so hide what was just added at the top. */
export const followTheTop = { disabled: true };
