import type { ShopModule } from '../../shop/shop';
import { accountRoutes } from './routes';

export const accountModule: ShopModule = { routes: accountRoutes };
