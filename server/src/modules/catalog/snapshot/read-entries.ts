import { setImmediate } from 'node:timers/promises';
import { nameLimitOf } from '@giftshop/contract/personalization/person-places';
import type { Artwork } from '@giftshop/contract/personalization/schemas';
import type { Db } from '../../../db/database';
import { activeProductIds, fieldsIn, productsIn, variantsIn, type IdRange } from '../repository';
import type { Entry, Form, Style } from './entries';
import { pool } from './work';

/** The embedded database blocks the process while it answers, so each query is kept to some milliseconds. */
const batchSize = 300;

/** Products repeat most of their text. Holding each value once halves a snapshot. */
function createSharing() {
  const text = pool((value) => value);
  const list = pool((joined) => joined.split('\0').map(text));
  const none: string[] = [];
  return {
    text,
    list: (values: string[]) => (values.length > 0 ? list(values.join('\0')) : none),
    form: pool((json): Form => {
      const fields = JSON.parse(json) as Form['fields'];
      return { fields, types: [...new Set(fields.map(({ type }) => type))], nameLimit: nameLimitOf(fields) };
    }),
    artwork({ designId, blank, preset }: Artwork): Artwork {
      for (const key in preset) preset[key] = text(preset[key] ?? '');
      return { designId: text(designId), blank: text(blank), preset };
    },
  };
}

const at = <Value>(column: Value[], row: number) => column[row] as Value;

/** The rows of each product, in the order of their positions. */
function rowsByProduct({ productId, position }: { productId: string[]; position: number[] }) {
  const rows = new Map<string, number[]>();
  productId.forEach((id, row) => rows.get(id)?.push(row) ?? rows.set(id, [row]));
  return (id: string) => rows.get(id)?.sort((a, b) => at(position, a) - at(position, b)) ?? [];
}

async function readBatch(db: Db, ids: string[], share: ReturnType<typeof createSharing>): Promise<Entry[]> {
  const range: IdRange = [at(ids, 0), at(ids, ids.length - 1)];
  const [products, variants, fields] = await Promise.all([
    productsIn(db, range),
    variantsIn(db, range),
    fieldsIn(db, range),
  ]);
  const [variantRowsOf, fieldRowsOf] = [rowsByProduct(variants), rowsByProduct(fields)];

  const styleAt = (row: number, productId: string): Style => {
    const artwork = at(variants.artwork, row);
    return {
      id: at(variants.id, row),
      productId,
      styleName: share.text(at(variants.styleName, row)),
      imageUrls: share.list(at(variants.imageUrls, row)),
      artwork: artwork && share.artwork(artwork),
      price: at(variants.price, row),
      compareAtPrice: at(variants.compareAtPrice, row),
      isCounted: at(variants.stock, row) !== null,
      productionDays: at(variants.productionDays, row),
    };
  };
  const fieldAt = (row: number): Form['fields'][number] => ({
    id: at(fields.id, row),
    type: at(fields.type, row),
    label: at(fields.label, row),
    required: at(fields.required, row),
    maxLength: at(fields.maxLength, row),
    options: at(fields.options, row),
    allowEmoji: at(fields.allowEmoji, row),
  });
  const entryAt = (id: string, row: number): Entry => ({
    id,
    title: at(products.title, row),
    description: share.text(at(products.description, row)),
    shape: share.text(at(products.shape, row)),
    categoryIds: share.list(at(products.categoryIds, row)),
    occasionTags: share.list(at(products.occasionTags, row)),
    recipientTags: share.list(at(products.recipientTags, row)),
    tags: share.list(at(products.tags, row)),
    christmasCollection: at(products.christmasCollection, row),
    familySet: at(products.familySet, row),
    startingTrend: at(products.trendScore, row),
    createdAt: Date.parse(at(products.createdAt, row)),
    styles: variantRowsOf(id).map((variantRow) => styleAt(variantRow, id)),
    form: share.form(JSON.stringify(fieldRowsOf(id).map(fieldAt))),
  });

  const wanted = new Set(ids);
  return products.id.map(entryAt).filter(({ id, styles }) => wanted.has(id) && styles.length > 0);
}

/** What a site has on sale, sorted by id. A write that lands meanwhile raises the revision and is read next time. */
export async function readEntries(db: Db, siteId: string, signal: AbortSignal): Promise<Entry[]> {
  const share = createSharing();
  const ids = await activeProductIds(db, siteId);
  const entries: Entry[] = [];
  for (let start = 0; start < ids.length; start += batchSize) {
    await setImmediate(undefined, { signal });
    entries.push(...(await readBatch(db, ids.slice(start, start + batchSize), share)));
  }
  return entries.sort((a, b) => (a.id < b.id ? -1 : 1));
}
