import type { ShopModule } from '../../shop/shop';
import { paymentRoutes } from './routes';

export const paymentsModule: ShopModule = { routes: paymentRoutes };
