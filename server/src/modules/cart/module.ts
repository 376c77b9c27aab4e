import type { ShopModule } from '../../shop/shop';
import { adoptGuestCarts } from './merge';
import { photosInCarts } from './repository';
import { cartRoutes } from './routes';
import { forgetIdleGuestCarts } from './service';

export const cartModule: ShopModule = {
  routes: cartRoutes,
  sweeps: [{ name: 'forget-guest-carts', cron: '23 3 * * *', run: forgetIdleGuestCarts }],
  adoptGuest: adoptGuestCarts,
  photosInUse: photosInCarts,
};
