import { worker, type ShopModule } from '../../shop/shop';
import { addressRoutes } from './address-routes';
import { eraseOrdersOf, eraseUnscannedOrders } from './erasure';
import { photosInOrders } from './erasure-repository';
import { expireUnpaidOrders } from './moves';
import { refundQueue, retryOldRefunds, sendRefund } from './refunds';
import { orderRoutes } from './routes';
import { staffOrderRoutes } from './staff-routes';

export const ordersModule: ShopModule = {
  routes(api, shop) {
    orderRoutes(api, shop);
    addressRoutes(api, shop);
    staffOrderRoutes(api, shop);
  },
  workers: [worker(refundQueue, sendRefund)],
  sweeps: [
    { name: 'expire-unpaid-orders', cron: '* * * * *', run: expireUnpaidOrders },
    { name: 'retry-old-refunds', cron: '41 * * * *', run: retryOldRefunds },
    { name: 'erase-unscanned-orders', cron: '31 3 * * *', run: eraseUnscannedOrders },
  ],
  eraseShopper: eraseOrdersOf,
  photosInUse: photosInOrders,
};
