import type { ShopModule } from '../../shop/shop';
import { staffAccountRoutes } from './account-routes';
import { staffRoutes } from './routes';

export const staffModule: ShopModule = {
  routes(api, shop) {
    staffRoutes(api, shop);
    staffAccountRoutes(api, shop);
  },
};
