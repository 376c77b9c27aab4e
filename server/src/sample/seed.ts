import { eq } from 'drizzle-orm';
import { products } from '../modules/catalog/tables';
import { raiseRevision } from '../modules/sites/repository';
import { allSites } from '../modules/sites/service';
import type { Shop } from '../shop/shop';
import { catalogFact, claimFact } from './facts';
import { topUpPromotions } from './promotions';

export const defaultProducts = 36_500;

/**
 * Gives each new site its sample catalogue, and keeps the promotions going. A site is filled in one
 * transaction, so an interrupted start leaves it either whole or still new.
 */
export async function seedSampleShop(
  shop: Shop,
  count = defaultProducts,
  report?: (line: string) => void,
): Promise<void> {
  for (const site of allSites(shop)) {
    await shop.db.transaction(async (tx) => {
      const imported = await tx
        .select({ id: products.id })
        .from(products)
        .where(eq(products.siteId, site.id))
        .limit(1);
      const wanted = imported.length > 0 ? 0 : count;
      if (!(await claimFact(tx, catalogFact(site.id), String(wanted))) || wanted === 0) return;
      report?.(`Generating ${wanted.toLocaleString('en-US')} sample products for ${site.region}...`);
      // Later starts never load the generator.
      const { loadCatalog } = await import('./load-catalog');
      await loadCatalog(shop, tx, site, wanted, report);
      await raiseRevision(tx, site.id, 'catalogRevision');
    });
  }
  await topUpPromotions(shop);
}
