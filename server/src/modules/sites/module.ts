import { repeat } from '../../shop/repeat';
import type { ShopModule } from '../../shop/shop';
import { siteRoutes } from './routes';
import { refreshSites } from './service';
import { staffSiteRoutes } from './staff-routes';

export const sitesModule: ShopModule = {
  routes(api, shop) {
    siteRoutes(api, shop);
    staffSiteRoutes(api, shop);
  },
  async start(shop) {
    await refreshSites(shop);
    return repeat(shop, 500, () => refreshSites(shop));
  },
};
