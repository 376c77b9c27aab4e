import type { Reason } from '@giftshop/contract/suggestions/schemas';
import type { Shop } from '../../shop/shop';
import { entryAt, findProduct, type Catalogue } from '../catalog/snapshot/catalogue';
import type { Entry } from '../catalog/snapshot/entries';
import { derived } from '../catalog/snapshot/work';
import { longestHistory, tasteOf, type Signal, type Taste } from './history';
import { buildLikeness } from './likeness';
import { historiesOf } from './repository';

/** What many products share, and what is more their own. */
const tagsOf = (entry: Entry): [string[], string[]] => [
  entry.categoryIds.concat(
    entry.occasionTags,
    entry.recipientTags,
    entry.shape,
    entry.christmasCollection ?? [],
  ),
  entry.tags,
];

export const likenessOf = derived(({ entries }: Catalogue) => buildLikeness(entries, tagsOf));

export async function loadTastes(
  shop: Shop,
  siteId: string,
  catalogue: Catalogue,
  visitors: string[],
): Promise<Map<string, Taste>> {
  const histories = await historiesOf(shop.db, siteId, visitors, longestHistory);
  const now = shop.clock.now().getTime();
  const numberOf = (id: string) => findProduct(catalogue, id);
  return new Map([...histories].map(([visitor, history]) => [visitor, tasteOf(history, now, numberOf)]));
}

export function reasonOf(catalogue: Catalogue, signal?: Signal): Reason {
  if (!signal) return { kind: 'trending', productId: null, title: null };
  const { id, title } = entryAt(catalogue, signal.product);
  return { kind: signal.kind, productId: id, title };
}
