import { shopTimeHeader } from '@giftshop/contract/http/protocol';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { apiUrl } from '../../config/server';

export function checkConnection(): void {
  void NetInfo.refresh();
}

/** "Online" means that the shop answers, which is also right behind a hotel's sign-in page. */
export function watchConnection(): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A failing shop is not a missing connection: it gets a retry button, not the Offline banner.
    reachabilityTest: async (response) => response.headers.has(shopTimeHeader) || response.status >= 500,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  // In a browser, react-query follows the window's own online and visibility events as well.
  if (Platform.OS === 'web') return;
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
