import type { ShopModule } from '../../shop/shop';
import { productionRoutes } from './routes';

export const productionModule: ShopModule = { routes: productionRoutes };
