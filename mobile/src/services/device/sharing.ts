import { Share } from 'react-native';

export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

/** The link goes inside the message: Android ignores `url`, and expo-sharing takes files only. */
export async function shareLink(message: string, url: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: `${message} ${url}` });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
