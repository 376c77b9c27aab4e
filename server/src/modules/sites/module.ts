import { repeat } from '../../shop/repeat';
import type { ShopModule } from '../../shop/shop';
import { siteRoutes } from './routes';
import { refreshSites } from './service';

export const sitesModule: ShopModule = {
  routes: siteRoutes,
  async start(shop) {
    await refreshSites(shop);
    return repeat(shop, 500, () => refreshSites(shop));
  },
};
