import type { ShopModule } from '../../shop/shop';
import { dashboardRoutes } from './routes';

export const dashboardModule: ShopModule = { routes: dashboardRoutes };
