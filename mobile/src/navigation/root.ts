import { createNavigationContainerRef, getActionFromState } from '@react-navigation/native';
import { linkConfig, stateOfPath } from './links';
import type { StackParams, TabParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

let waiting: (() => void) | undefined;

/** A notification can be tapped before the navigator has mounted. */
function whenReady(go: () => void): void {
  if (navigationRef.isReady()) go();
  else waiting = go;
}

export function onNavigatorReady(): void {
  waiting?.();
  waiting = undefined;
}

/** Closes whatever lies over the tabs and shows one of them. */
export const openTab = (screen: keyof TabParams) =>
  whenReady(() => navigationRef.navigate('Tabs', { screen }, { pop: true }));

export const openSignIn = (params?: StackParams['SignIn']) =>
  whenReady(() => navigationRef.navigate('SignIn', params));

export const openProduct = (params: StackParams['Product']) =>
  whenReady(() => navigationRef.navigate('Product', params));

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else openTab('Home');
}

/** Opens a path of the app, such as `/orders/42`, over the current screen. */
export function openPath(path: string): void {
  const state = stateOfPath(path);
  const action = state && getActionFromState(state, linkConfig);
  if (action) whenReady(() => navigationRef.dispatch(action));
}
