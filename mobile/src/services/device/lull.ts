import { Platform } from 'react-native';

const lullMs = 400;
let busyAt = 0;

if (Platform.OS === 'web') {
  for (const type of ['scroll', 'keydown'])
    addEventListener(type, () => (busyAt = Date.now()), { capture: true, passive: true });
}

/** In a browser, waits until the shopper neither scrolls nor types. */
export async function untilLull(): Promise<void> {
  while (Date.now() - busyAt < lullMs) await new Promise((resolve) => setTimeout(resolve, lullMs));
}
