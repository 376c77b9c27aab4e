import type { ShopModule } from '../../shop/shop';
import { personalizationRoutes } from './routes';
import { warmPictures } from './warm-up';

export const personalizationModule: ShopModule = { routes: personalizationRoutes, start: warmPictures };
