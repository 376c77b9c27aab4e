/** A closed tab runs nothing. An open one keeps its live channel, even while hidden. */
export const setBackgroundFetch = (_on: boolean): Promise<void> => Promise.resolve();
