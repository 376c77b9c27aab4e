import type { Artwork } from '@giftshop/contract/personalization/schemas';
import { repeat } from '../../shop/repeat';
import type { Shop } from '../../shop/shop';
import { pictureLane } from '../media/image-work';
import { allSites } from '../sites/service';
import { pictureOf } from './pictures';
import { listTrendingArtwork } from './repository';

const cards = 24;

/** Draws each site's first cards, and with them the fonts and commonest blanks, while no shopper waits for a picture. */
export function warmPictures(shop: Shop) {
  const listedAt = new Map<string, number>();
  const warmed = new Set<string>();
  const waiting: Artwork[] = [];

  return repeat(shop, 150, async () => {
    if (!pictureLane.isIdle()) return;
    // Two at a time leave a place in the lane for a shopper.
    const next = waiting.splice(0, 2);
    if (next.length > 0) return Promise.all(next.map((artwork) => pictureOf(shop, artwork, 'front', 400)));
    // A site that is empty at the start is looked at again once its catalogue has arrived.
    const site = allSites(shop).find(
      ({ id, catalogRevision }) => !warmed.has(id) && listedAt.get(id) !== catalogRevision,
    );
    if (!site) return;
    listedAt.set(site.id, site.catalogRevision);
    waiting.push(...(await listTrendingArtwork(shop.db, site.id, cards)));
    if (waiting.length > 0) warmed.add(site.id);
  });
}
