import type { ShopModule } from '../../shop/shop';
import { importRoutes } from './routes';

export const importModule: ShopModule = { routes: importRoutes };
