import type { ShopModule } from '../../shop/shop';
import { eraseReturnsOf } from './decisions';
import { returnRoutes } from './routes';

export const returnsModule: ShopModule = { routes: returnRoutes, eraseShopper: eraseReturnsOf };
