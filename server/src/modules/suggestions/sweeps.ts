import type { Shop } from '../../shop/shop';
import { saveInterest } from '../catalog/repository';
import { raiseRevision } from '../sites/repository';
import { allSites, refreshSites } from '../sites/service';
import { eventWeights, historyMs } from './history';
import { buyersOf, interestMs } from './interest';
import { deleteEventsBefore, interestSince } from './repository';

const ago = (shop: Shop, ms: number) => new Date(shop.clock.now().getTime() - ms);

export async function countTrends(shop: Shop): Promise<void> {
  for (const { id } of allSites(shop)) {
    const interest = await interestSince(shop.db, id, ago(shop, interestMs), eventWeights);
    const buyers = Object.fromEntries(interest.map((row) => [row.productId, buyersOf(row)]));
    await shop.db.transaction(async (tx) => {
      if (await saveInterest(tx, id, buyers)) await raiseRevision(tx, id, 'trendRevision');
    });
  }
  await refreshSites(shop);
}

export async function expireEvents(shop: Shop): Promise<void> {
  for (const { id } of allSites(shop)) await deleteEventsBefore(shop.db, id, ago(shop, historyMs));
}
