import { Platform } from 'react-native';

const lullMs = 400;
let busyAt = 0;

if (Platform.OS === 'web') {
  for (const type of ['scroll', 'keydown'])
    addEventListener(type, () => (busyAt = Date.now()), { capture: true, passive: true });
}

/** In a browser, whether the shopper is scrolling or typing. */
export const isBusy = () => Date.now() - busyAt < lullMs;

export async function untilLull(): Promise<void> {
  while (isBusy()) await new Promise((resolve) => setTimeout(resolve, lullMs));
}
