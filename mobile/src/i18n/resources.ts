import { account } from './messages/account';
import { common } from './messages/common';
import { media } from './messages/media';
import { personalization } from './messages/personalization';
import { sites } from './messages/sites';
import { wishlist } from './messages/wishlist';

/** Every feature's words, under the first part of their keys: `t('sites.title')`. */
export const features = {
  account,
  common,
  media,
  personalization,
  sites,
  wishlist,
};
