import { setImmediate } from 'node:timers/promises';
import { dayMs } from '@giftshop/contract/calendar/dates';
import type { Design } from '@giftshop/contract/personalization/design';
import { copyRows } from '../db/copy-rows';
import type { Db } from '../db/database';
import { personalizationFields, products, variants } from '../modules/catalog/tables';
import { designs, motifs } from '../modules/personalization/tables';
import { formerPrices } from '../modules/promotions/tables';
import type { SiteRow } from '../modules/sites/tables';
import type { Shop } from '../shop/shop';
import { sampleProducts, type SampleProduct } from './catalog';
import { claimFact } from './facts';
import { drawMotifs } from './motifs/library';

/** Small enough that memory stays flat whatever the size of the catalogue. */
const batchSize = 500;
const reportEvery = 50_000;
const reducedDaysAgo = 6;

const documents = <Document>(byId: Map<string, Document>) =>
  [...byId].map(([id, document]) => ({ id, document }));

/** Writes a site's sample products, and the designs and motifs that they share with other sites. */
export async function loadCatalog(
  shop: Shop,
  tx: Db,
  site: SiteRow,
  count: number,
  report?: (line: string) => void,
): Promise<void> {
  const { database } = shop;
  const now = shop.clock.now();

  async function write(batch: SampleProduct[]) {
    const styles = batch.flatMap((it) => it.variants);
    // The history that makes each compare-at price a price that really held.
    const until = new Date(now.getTime() - reducedDaysAgo * dayMs);
    const history = styles.flatMap(({ id, productId, compareAtPrice }) =>
      compareAtPrice === null
        ? []
        : { siteId: site.id, productId, variantId: id, price: compareAtPrice, until },
    );
    await copyRows(
      database,
      tx,
      products,
      batch.map((it) => it.product),
    );
    await copyRows(database, tx, variants, styles);
    await copyRows(
      database,
      tx,
      personalizationFields,
      batch.flatMap((it) => it.fields),
    );
    await copyRows(database, tx, formerPrices, history);
    // The embedded database never leaves the event loop a turn, and Ctrl+C needs one.
    await setImmediate();
  }

  const used = new Map<string, Design>();
  const batch: SampleProduct[] = [];
  let made = 0;
  for (const sample of sampleProducts(site, count, now)) {
    used.set(sample.template.designId, sample.template.design);
    if (batch.push(sample) === batchSize) await write(batch.splice(0));
    if (++made % reportEvery === 0) report?.(`  ${Math.round((made * 100) / count)}%`);
  }
  await write(batch);

  await tx.insert(designs).values(documents(used)).onConflictDoNothing();
  if (await claimFact(tx, 'sample:motifs', 'drawn'))
    await tx.insert(motifs).values(documents(drawMotifs())).onConflictDoNothing();
}
