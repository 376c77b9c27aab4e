import type { MediaStore } from './media-store';

/** A stand-in whose every other upload fails, starting with the first, so that a retry can be tried. */
export function failingEveryOtherPut(store: MediaStore): MediaStore {
  let puts = 0;
  return {
    ...store,
    async put(key, bytes) {
      if (++puts % 2 === 1) throw new Error('DEMO_UPLOADS=fail made this upload fail.');
      await store.put(key, bytes);
    },
  };
}
