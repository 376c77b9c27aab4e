import type { ShopModule } from '../../shop/shop';
import { promotionRoutes } from './routes';

export const promotionsModule: ShopModule = { routes: promotionRoutes };
