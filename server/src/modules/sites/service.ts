import { Refusal } from '../../shop/refusal';
import { perShop, type Shop, type ShopData } from '../../shop/shop';
import { listSites } from './repository';
import type { SiteRow } from './tables';

const directoryOf = perShop((_: ShopData) => ({ sites: new Map<string, SiteRow>(), asked: 0, answered: 0 }));

/** Each process polls this twice a second. Call it after a write, so that this process sees it at once. */
export async function refreshSites(shop: ShopData): Promise<void> {
  const directory = directoryOf(shop);
  const turn = ++directory.asked;
  const rows = await listSites(shop.db);
  // A slow poll must not undo what a later read has seen.
  if (turn < directory.answered) return;
  directory.answered = turn;
  directory.sites = new Map(rows.map((row) => [row.id, row]));
}

export const allSites = (shop: ShopData): SiteRow[] => [...directoryOf(shop).sites.values()];

export function siteOf(shop: ShopData, id: string): SiteRow {
  const site = directoryOf(shop).sites.get(id);
  if (!site) throw new Refusal(404, 'unknownSite', `There is no site "${id}".`);
  return site;
}

export const takesOrders = (shop: Shop, site: Pick<SiteRow, 'paymentsEnabled'>) =>
  site.paymentsEnabled && shop.paymentGateway !== null;
