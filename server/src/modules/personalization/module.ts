import type { ShopModule } from '../../shop/shop';
import { personalizationRoutes } from './routes';
import { personalizationStaffRoutes } from './staff-routes';
import { warmPictures } from './warm-up';

export const personalizationModule: ShopModule = {
  routes(api, shop) {
    personalizationRoutes(api, shop);
    personalizationStaffRoutes(api, shop);
  },
  start: warmPictures,
};
