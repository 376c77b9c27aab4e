import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './sharing';

/** Copies the link where the browser has no share sheet or will not open it. Throws if it cannot do that either. */
export async function shareLink(message: string, url: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text: message, url });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
  }
  if (!(await setStringAsync(url))) throw new Error('The browser refused the clipboard.');
  return 'copied';
}
