import type { ShopModule } from '../../shop/shop';
import { adoptGuestEvents } from './events';
import { suggestionRoutes } from './routes';
import { countTrends, expireEvents } from './sweeps';

export const suggestionsModule: ShopModule = {
  routes: suggestionRoutes,
  sweeps: [
    { name: 'count-trends', cron: '17 * * * *', run: countTrends },
    { name: 'expire-events', cron: '41 3 * * *', run: expireEvents },
  ],
  adoptGuest: adoptGuestEvents,
};
