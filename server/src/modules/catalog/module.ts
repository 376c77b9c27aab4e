import { repeat } from '../../shop/repeat';
import type { ShopModule } from '../../shop/shop';
import { catalogRoutes } from './routes';
import { renewSnapshots, stopSnapshots, warmFirstSite } from './snapshots';

export const catalogModule: ShopModule = {
  routes(api, shop) {
    catalogRoutes(api, shop);
    // Not in `start`: a command that serves nobody, or a first start that is still seeding, has no use for it.
    api.addHook('onListen', () => void warmFirstSite(shop));
  },
  start(shop) {
    const stopRenewing = repeat(shop, 250, () => renewSnapshots(shop));
    return async () => void (await Promise.all([stopRenewing(), stopSnapshots(shop)]));
  },
};
