import type { ShopModule } from '../shop/shop';
import { accountModule } from './account/module';
import { catalogModule } from './catalog/module';
import { cartModule } from './cart/module';
import { dashboardModule } from './dashboard/module';
import { deliveryModule } from './delivery/module';
import { healthModule } from './health/module';
import { importModule } from './import/module';
import { mediaModule } from './media/module';
import { notificationsModule } from './notifications/module';
import { ordersModule } from './orders/module';
import { paymentsModule } from './payments/module';
import { personalizationModule } from './personalization/module';
import { returnsModule } from './returns/module';
import { productionModule } from './production/module';
import { productsModule } from './products/module';
import { promotionsModule } from './promotions/module';
import { sitesModule } from './sites/module';
import { staffModule } from './staff/module';
import { suggestionsModule } from './suggestions/module';
import { supportModule } from './support/module';
import { wishlistModule } from './wishlist/module';

/** Started in this order. */
export const modules: ShopModule[] = [
  sitesModule,
  healthModule,
  staffModule,
  accountModule,
  deliveryModule,
  promotionsModule,
  productionModule,
  dashboardModule,
  catalogModule,
  productsModule,
  importModule,
  suggestionsModule,
  mediaModule,
  personalizationModule,
  cartModule,
  ordersModule,
  paymentsModule,
  returnsModule,
  wishlistModule,
  supportModule,
  notificationsModule,
];
