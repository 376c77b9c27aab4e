import type { ShopModule } from '../../shop/shop';
import { forgetOldPrices } from './price-book';
import { promotionRoutes } from './routes';

export const promotionsModule: ShopModule = {
  routes: promotionRoutes,
  sweeps: [{ name: 'forget-old-prices', cron: '50 3 * * *', run: forgetOldPrices }],
};
