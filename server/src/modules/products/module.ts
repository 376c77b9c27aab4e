import type { ShopModule } from '../../shop/shop';
import { productRoutes } from './routes';

export const productsModule: ShopModule = { routes: productRoutes };
