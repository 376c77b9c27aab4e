import type { ComponentType } from 'react';
import { Home } from '../screens/catalog/Home';
import { lazyScreen } from './lazyScreen';
import type { ScreenProps, StackParams, TabParams } from './routes';

export const tabScreens: { [Name in keyof TabParams]?: ComponentType } = {
  // Browsing
  Home,

  // Saving

  // Buying

  // Account
};

export const stackScreens: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> } = {
  // Product

  // Browsing
  SitePicker: lazyScreen(async () => (await import('../screens/sites/SitePicker')).SitePicker),

  // Checkout and orders

  // Account, returns and support

  // Notifications
};
