import { type ShopModule, worker } from '../../shop/shop';
import { adoptPhotos } from './repository';
import { mediaRoutes } from './routes';
import { erasePhotosOf, expirePhotos, expiryQueue } from './service';

export const mediaModule: ShopModule = {
  routes: mediaRoutes,
  workers: [worker(expiryQueue, expirePhotos)],
  sweeps: [{ name: 'expire-photos', cron: '17 * * * *', run: expirePhotos }],
  adoptGuest: (_shop, tx, deviceId, userId) => adoptPhotos(tx, deviceId, userId),
  eraseShopper: erasePhotosOf,
};
