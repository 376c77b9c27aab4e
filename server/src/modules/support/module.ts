import type { ShopModule } from '../../shop/shop';
import { photosInThreads } from './repository';
import { supportRoutes } from './routes';

export const supportModule: ShopModule = { routes: supportRoutes, photosInUse: photosInThreads };
