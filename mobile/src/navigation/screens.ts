import type { ComponentType } from 'react';
import { Home } from '../screens/catalog/Home';
import { lazyScreen } from './lazyScreen';
import type { ScreenProps, StackParams, TabParams } from './routes';

const formScreens = () => import('./formScreens');

export const tabScreens: { [Name in keyof TabParams]?: ComponentType } = {
  // Browsing
  Home,
  Christmas: lazyScreen(async () => (await import('../screens/catalog/Christmas')).Christmas),

  // Saving
  Wishlist: lazyScreen(async () => (await import('../screens/wishlist/Wishlist')).Wishlist),

  // Buying
  Cart: lazyScreen(async () => (await import('../screens/cart/Cart')).Cart),

  // Account
  Profile: lazyScreen(async () => (await import('../screens/account/Profile')).Profile),
};

export const stackScreens: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> } = {
  // Product
  Product: lazyScreen(async () => (await import('../screens/product/Product')).Product),

  // Browsing
  Results: lazyScreen(async () => (await import('../screens/catalog/Results')).Results),
  Search: lazyScreen(async () => (await import('../screens/catalog/Search')).Search),
  Deals: lazyScreen(async () => (await import('../screens/catalog/Deals')).Deals),
  GiftFinder: lazyScreen(async () => (await import('../screens/catalog/GiftFinder')).GiftFinder),
  SitePicker: lazyScreen(async () => (await import('../screens/sites/SitePicker')).SitePicker),

  // Checkout and orders
  Checkout: lazyScreen(async () => (await formScreens()).Checkout),
  OrderConfirmation: lazyScreen(async () => (await formScreens()).OrderConfirmation),
  Orders: lazyScreen(async () => (await formScreens()).Orders),
  OrderDetail: lazyScreen(async () => (await formScreens()).OrderDetail),

  // Account, returns and support
  ReturnRequest: lazyScreen(async () => (await formScreens()).ReturnRequest),
  Support: lazyScreen(async () => (await formScreens()).Support),
  NewSupportThread: lazyScreen(async () => (await formScreens()).NewSupportThread),
  SupportThread: lazyScreen(async () => (await formScreens()).SupportThread),
  SignIn: lazyScreen(async () => (await formScreens()).SignIn),
  SharedWishlist: lazyScreen(async () => (await import('../screens/wishlist/SharedWishlist')).SharedWishlist),

  // Notifications
  Inbox: lazyScreen(async () => (await import('../screens/notifications/Inbox')).Inbox),
  NotificationSettings: lazyScreen(
    async () => (await import('../screens/notifications/NotificationSettings')).NotificationSettings,
  ),
};
