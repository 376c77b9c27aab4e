import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { serverOrigin } from '../config/server';
import type { StackParams } from './routes';

const flag = (text: string) => text === 'true';
const amount = (text: string) => (/^\d{1,9}$/.test(text) ? Number(text) : undefined);
const day = (text: string) => (new Date(text).toJSON()?.slice(0, 10) === text ? text : undefined);
const list = (text: string) => text.split(',').filter(Boolean);

const forEachList = <Convert>(convert: Convert) => ({
  categories: convert,
  occasions: convert,
  recipients: convert,
  collections: convert,
  personalizationTypes: convert,
});

/** The same paths serve the web, `giftshop://` links and notifications. */
export const linkConfig: NonNullable<LinkingOptions<StackParams>['config']> = {
  // The tabs lie under every link, so Back from a cold link leads Home.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Home: '', Christmas: 'christmas', Wishlist: 'wishlist', Cart: 'cart', Profile: 'profile' },
    },
    SitePicker: 'region',
    Search: 'find',
    Results: {
      path: 'search',
      parse: {
        minPrice: amount,
        maxPrice: amount,
        arrivesBy: day,
        discountOnly: flag,
        familySet: flag,
        ...forEachList(list),
      },
      stringify: forEachList(String),
    },
    Deals: 'deals',
    GiftFinder: 'gift-finder',
    Product: { path: 'product/:productId', parse: { fromWishlist: flag } },
    SignIn: 'sign-in',
    Checkout: 'checkout',
    OrderConfirmation: 'orders/:orderId/confirmation',
    Orders: 'orders',
    OrderDetail: 'orders/:orderId',
    ReturnRequest: 'orders/:orderId/return',
    SharedWishlist: 'shared/:token',
    Inbox: 'inbox',
    NotificationSettings: 'inbox/settings',
    Support: 'support',
    NewSupportThread: 'support/new',
    SupportThread: 'support/:threadId',
  },
};

/** A param that is repeated, or has no value, would skip its parser and reach a screen in the wrong type. */
export function stateOfPath(path: string) {
  const [route = '', ...query] = path.split('?');
  const params = new URLSearchParams(query.join('?'));
  for (const name of new Set(params.keys())) params.set(name, params.getAll(name).join(','));
  return getStateFromPath(query.length > 0 ? `${route}?${params}` : route, linkConfig);
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), 'giftshop://', serverOrigin],
  config: linkConfig,
  getStateFromPath: stateOfPath,
};
