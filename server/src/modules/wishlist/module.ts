import type { ShopModule } from '../../shop/shop';
import { wishlistRoutes } from './routes';

export const wishlistModule: ShopModule = { routes: wishlistRoutes };
