import type { ShopModule } from '../../shop/shop';
import { deliveryRoutes } from './routes';

export const deliveryModule: ShopModule = { routes: deliveryRoutes };
