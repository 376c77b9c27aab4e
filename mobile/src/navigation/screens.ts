import type { ComponentType } from 'react';
import { Home } from '../screens/catalog/Home';
import { lazyScreen } from './lazyScreen';
import type { ScreenProps, StackParams, TabParams } from './routes';

export const tabScreens: { [Name in keyof TabParams]?: ComponentType } = {
  // Browsing
  Home,

  // Saving
  Wishlist: lazyScreen(async () => (await import('../screens/wishlist/Wishlist')).Wishlist),

  // Buying

  // Account
  Profile: lazyScreen(async () => (await import('../screens/account/Profile')).Profile),
};

export const stackScreens: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> } = {
  // Product

  // Browsing
  SitePicker: lazyScreen(async () => (await import('../screens/sites/SitePicker')).SitePicker),

  // Checkout and orders

  // Account, returns and support
  SignIn: lazyScreen(async () => (await import('../screens/account/SignIn')).SignIn),
  SharedWishlist: lazyScreen(async () => (await import('../screens/wishlist/SharedWishlist')).SharedWishlist),

  // Notifications
};
