import type { ShopModule } from '../../shop/shop';
import { eraseReturnsOf } from './erasure';
import { returnRoutes } from './routes';

export const returnsModule: ShopModule = { routes: returnRoutes, eraseShopper: eraseReturnsOf };
