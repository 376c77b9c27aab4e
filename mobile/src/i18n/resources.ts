import { account } from './messages/account';
import { cart } from './messages/cart';
import { catalog } from './messages/catalog';
import { checkout } from './messages/checkout';
import { christmas } from './messages/christmas';
import { common } from './messages/common';
import { home } from './messages/home';
import { media } from './messages/media';
import { notifications } from './messages/notifications';
import { orders } from './messages/orders';
import { people } from './messages/people';
import { personalization } from './messages/personalization';
import { returns } from './messages/returns';
import { product } from './messages/product';
import { sites } from './messages/sites';
import { support } from './messages/support';
import { vocabulary } from './messages/vocabulary';
import { wishlist } from './messages/wishlist';

/** Every feature's words, under the first part of their keys: `t('sites.title')`. */
export const features = {
  account,
  cart,
  catalog,
  checkout,
  christmas,
  common,
  home,
  media,
  notifications,
  orders,
  people,
  personalization,
  returns,
  product,
  sites,
  support,
  vocabulary,
  wishlist,
};
