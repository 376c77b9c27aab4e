import type { ShopModule } from '../../shop/shop';
import { personalizationRoutes } from './routes';
import { personalizationStaffRoutes } from './staff-routes';
import { warmPictures } from './warm-up';

export const personalizationModule: ShopModule = {
  routes(api, shop) {
    personalizationRoutes(api, shop);
    personalizationStaffRoutes(api, shop);
    // Only a process that serves has a use for it.
    let stopWarming: (() => unknown) | undefined;
    api.addHook('onListen', () => void (stopWarming = warmPictures(shop)));
    api.addHook('onClose', async () => void (await stopWarming?.()));
  },
};
