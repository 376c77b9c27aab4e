import { perShop, type Shop } from '../../shop/shop';
import { loadPriceBook } from '../promotions/price-book';
import { allSites, siteOf } from '../sites/service';
import type { SiteRow } from '../sites/tables';
import { categoriesOf, interestOf, soldOutVariants } from './repository';
import { buildCatalogue, type Catalogue } from './snapshot/catalogue';
import { buildPrices, type Prices } from './snapshot/prices';
import { readEntries } from './snapshot/read-entries';
import type { Shelf } from './snapshot/shelf';
import { buildStock, type Stock } from './snapshot/stock';
import { buildTrends, type Trends } from './snapshot/trends';

/** Below this a rebuild is over in a moment, so a request waits for it. Above, it gets the last catalogue. */
const waitBelowProducts = 2000;

interface Snapshot {
  /** With the revisions that were current before its parts were read. */
  site: SiteRow;
  catalogue: Catalogue;
  stock: Stock;
  trends: Trends;
  prices: Prices;
  shelves: Record<'everyone' | 'withOffers', Shelf>;
}

interface Keeper {
  snapshot?: Snapshot;
  rebuilding?: Promise<void>;
  refreshing?: Promise<void>;
}

const stateOf = perShop(() => ({ keepers: new Map<string, Keeper>(), closing: new AbortController() }));

function keeperOf(shop: Shop, site: SiteRow): Keeper {
  const { keepers } = stateOf(shop);
  const keeper = keepers.get(site.id) ?? {};
  keepers.set(site.id, keeper);
  return keeper;
}

function freshParts(shop: Shop, { site: known, prices }: Snapshot, site: SiteRow) {
  const now = shop.clock.now().getTime();
  const samePrices =
    known.priceRevision >= site.priceRevision && known.euPriceRule === siteOf(shop, site.id).euPriceRule;
  return {
    stock: known.stockRevision >= site.stockRevision,
    trends: known.trendRevision >= site.trendRevision,
    prices: samePrices && prices.from <= now && now < prices.until,
  };
}

/** Lays stock, trends and prices over a catalogue, keeping those of `last` that still hold. */
async function assemble(shop: Shop, site: SiteRow, catalogue: Catalogue, last?: Snapshot): Promise<Snapshot> {
  const fresh = last && freshParts(shop, last, site);
  const now = shop.clock.now();
  const stock =
    last && fresh?.stock ? last.stock : buildStock(catalogue, await soldOutVariants(shop.db, site.id));
  const trends =
    last && fresh?.trends ? last.trends : buildTrends(catalogue, await interestOf(shop.db, site.id));
  const prices =
    last && fresh?.prices
      ? last.prices
      : await buildPrices(catalogue, await loadPriceBook(shop.db, site, now), now);
  const everyone = { catalogue, stock, trends, prices: prices.everyone };
  const withOffers =
    prices.withOffers === prices.everyone ? everyone : { ...everyone, prices: prices.withOffers };
  return { site, catalogue, stock, trends, prices, shelves: { everyone, withOffers } };
}

async function rebuild(shop: Shop, keeper: Keeper, site: SiteRow) {
  const entries = await readEntries(shop.db, site.id, stateOf(shop).closing.signal);
  const catalogue = await buildCatalogue(entries, await categoriesOf(shop.db, site.id), site.language);
  // Searches go on over the last catalogue until this one can take them.
  if (keeper.snapshot) await catalogue.words();
  const { catalogRevision } = site;
  keeper.snapshot = await assemble(shop, { ...siteOf(shop, site.id), catalogRevision }, catalogue);
}

async function refresh(shop: Shop, keeper: Keeper, last: Snapshot, site: SiteRow) {
  const { catalogRevision } = last.site;
  const next = await assemble(shop, { ...site, catalogRevision }, last.catalogue, last);
  if (keeper.snapshot === last) keeper.snapshot = next;
}

/** Prices and stock are never stale. Of a large catalogue, the last one serves unless `settled` is asked for. */
async function snapshotOf(shop: Shop, siteId: string, settled: boolean): Promise<Snapshot> {
  const site = siteOf(shop, siteId);
  const keeper = keeperOf(shop, site);
  for (;;) {
    const { snapshot } = keeper;
    if (!snapshot || snapshot.site.catalogRevision < site.catalogRevision) {
      const rebuilding = (keeper.rebuilding ??= startRebuild(shop, keeper, siteId));
      if (!snapshot || settled || snapshot.catalogue.entries.length < waitBelowProducts) {
        await rebuilding;
        continue;
      }
    }
    const { stock, trends, prices } = freshParts(shop, snapshot, site);
    if (stock && trends && prices) return snapshot;
    await (keeper.refreshing ??= refresh(shop, keeper, snapshot, siteOf(shop, siteId)).finally(
      () => (keeper.refreshing = undefined),
    ));
  }
}

function startRebuild(shop: Shop, keeper: Keeper, siteId: string): Promise<void> {
  const rebuilding = rebuild(shop, keeper, siteOf(shop, siteId)).finally(
    () => (keeper.rebuilding = undefined),
  );
  rebuilding.catch((err: unknown) => {
    if (!stateOf(shop).closing.signal.aborted)
      shop.log.error({ err, siteId }, 'The catalogue could not be read');
  });
  return rebuilding;
}

export async function shelfOf(shop: Shop, siteId: string, hasOffers: boolean): Promise<Shelf> {
  return (await snapshotOf(shop, siteId, false)).shelves[hasOffers ? 'withOffers' : 'everyone'];
}

/** Waits until this process serves every write that `refreshSites` has seen, and answers that shelf. */
export async function catalogSettled(shop: Shop, siteId: string): Promise<Shelf> {
  return (await snapshotOf(shop, siteId, true)).shelves.everyone;
}

/** Renews the snapshots that are in use, so that the next shopper does not have to set that off. */
export async function renewSnapshots(shop: Shop): Promise<void> {
  for (const [siteId, { snapshot }] of stateOf(shop).keepers)
    if (snapshot) await snapshotOf(shop, siteId, false);
}

export async function stopSnapshots(shop: Shop): Promise<void> {
  const { keepers, closing } = stateOf(shop);
  closing.abort();
  await Promise.allSettled(
    [...keepers.values()].flatMap(({ rebuilding, refreshing }) => [rebuilding, refreshing]),
  );
}

/** A failure is logged where it happens, and the first request tries again. */
export async function warmFirstSite(shop: Shop): Promise<void> {
  const [site] = allSites(shop);
  if (site)
    await catalogSettled(shop, site.id).then(
      ({ catalogue }) => catalogue.words(),
      () => undefined,
    );
}
