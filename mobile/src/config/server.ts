import { apiPrefix } from '@giftshop/contract/http/protocol';
import { Platform } from 'react-native';

function resolveOrigin(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/(\/api\/v1)?\/*$/, '');
  if (Platform.OS === 'web') return configured || window.location.origin;
  if (!configured) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the shop.');
  if (!__DEV__ && !configured.startsWith('https://')) {
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_API_URL.');
  }
  return configured;
}

export const serverOrigin = resolveOrigin();
export const apiUrl = serverOrigin + apiPrefix;

/** The server names its own pictures and pages by a path from its root. */
export const absoluteUrl = (url: string) => (url.startsWith('/') ? serverOrigin + url : url);
