import type { ShopModule } from '../../shop/shop';
import { forgetOldCodes } from './codes';
import { accountRoutes } from './routes';
import { forgetExpiredSessions } from './sessions';

export const accountModule: ShopModule = {
  routes: accountRoutes,
  sweeps: [
    { name: 'forget-sign-in-codes', cron: '*/15 * * * *', run: forgetOldCodes },
    { name: 'forget-expired-sessions', cron: '20 3 * * *', run: forgetExpiredSessions },
  ],
};
