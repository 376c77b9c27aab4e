import type { ShopModule } from '../../shop/shop';
import { staffRoutes } from './routes';

export const staffModule: ShopModule = { routes: staffRoutes };
