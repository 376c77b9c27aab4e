import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { ImportProgress } from '@giftshop/contract/import/protocol';
import { isFamilySet } from '@giftshop/contract/personalization/fields';
import { copyRows } from '../../db/copy-rows';
import type { Db } from '../../db/database';
import type { ShopData } from '../../shop/shop';
import {
  personalizationFields,
  products,
  variants,
  type FieldRow,
  type ProductRow,
  type VariantRow,
} from '../catalog/tables';
import { formerPrices } from '../promotions/tables';
import { raiseRevision } from '../sites/repository';
import { refreshSites } from '../sites/service';
import type { ProductRecord } from './record';
import {
  deleteFields,
  findRecords,
  lockCatalogue,
  updateProducts,
  updateStyles,
  type StyleUpdate,
} from './record-repository';

/** The embedded database blocks the process while it works, so each statement is kept to some milliseconds. */
const batchSize = 500;

export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += batchSize) yield items.slice(start, start + batchSize);
}

export interface Saving {
  handles: readonly string[];
  /** What the product is to become, with every style that it ever had. `stored` must be left as it is. */
  revise(handle: string, stored: ProductRecord | undefined): ProductRecord;
  /** Runs once all are revised. If it throws, nothing is stored. */
  approve?(): void;
  dryRun?: boolean;
  onProgress?(stage: ImportProgress['stage'], share: number): void;
}

class Changes {
  counts = { created: 0, changed: 0, unchanged: 0 };
  newProducts: ProductRow[] = [];
  changedProducts: ProductRow[] = [];
  newStyles: VariantRow[] = [];
  changedStyles: StyleUpdate[] = [];
  productsWithOldFields: string[] = [];
  newFields: FieldRow[] = [];
  repriced: VariantRow[] = [];

  get rows() {
    const { newProducts, changedProducts, newStyles, changedStyles, productsWithOldFields, newFields } = this;
    return [
      newProducts,
      changedProducts,
      newStyles,
      changedStyles,
      productsWithOldFields,
      newFields,
      this.repriced,
    ].reduce((sum, list) => sum + list.length, 0);
  }

  add(stored: ProductRecord | undefined, { product, styles, fields }: ProductRecord) {
    const before = this.rows;
    const productId = product.id;
    if (!isDeepStrictEqual(fields, stored?.fields ?? [])) {
      product = { ...product, familySet: isFamilySet(fields) };
      if (stored) this.productsWithOldFields.push(productId);
      this.newFields.push(...fields.map((field, position) => ({ ...field, productId, position })));
    }
    if (!stored) this.newProducts.push(product);
    else if (!isDeepStrictEqual(product, stored.product)) this.changedProducts.push(product);

    styles.forEach((revised, position) => {
      const style = { ...revised, position };
      const old = stored?.styles.find(({ id }) => id === style.id);
      if (!old) this.newStyles.push(style);
      else if (!isDeepStrictEqual(style, old)) this.changedStyles.push({ ...style, stockRead: old.stock });
      // Nothing was ever sold at 0, so that is no former price.
      if (old && old.price !== style.price && old.price > 0) this.repriced.push(old);
    });
    this.counts[!stored ? 'created' : this.rows > before ? 'changed' : 'unchanged']++;
  }
}

async function findChanges(db: Db, siteId: string, { handles, revise, approve, onProgress }: Saving) {
  const changes = new Changes();
  let done = 0;
  for (const batch of batchesOf(handles)) {
    const stored = new Map((await findRecords(db, siteId, batch)).map((it) => [it.product.handle, it]));
    await setImmediate();
    for (const handle of batch) changes.add(stored.get(handle), revise(handle, stored.get(handle)));
    onProgress?.('checking', (done += batch.length) / handles.length);
  }
  approve?.();
  return changes;
}

async function write(shop: ShopData, tx: Db, siteId: string, changes: Changes, { onProgress }: Saving) {
  let done = 0;
  async function inBatches<Row>(rows: Row[], writeBatch: (batch: Row[]) => Promise<unknown>) {
    for (const batch of batchesOf(rows)) {
      await writeBatch(batch);
      onProgress?.('saving', (done += batch.length) / changes.rows);
      await setImmediate();
    }
  }
  const { database } = shop;
  await inBatches(changes.newProducts, (rows) => copyRows(database, tx, products, rows));
  await inBatches(changes.newStyles, (rows) => copyRows(database, tx, variants, rows));
  await inBatches(changes.changedProducts, (rows) => updateProducts(tx, rows));
  await inBatches(changes.productsWithOldFields, (ids) => deleteFields(tx, ids));
  await inBatches(changes.newFields, (rows) => copyRows(database, tx, personalizationFields, rows));
  // Orders wait for these rows, so they come late, and in the order in which an order locks them.
  changes.changedStyles.sort((a, b) => (a.id < b.id ? -1 : 1));
  await inBatches(changes.changedStyles, (rows) => updateStyles(tx, rows));
  const until = shop.clock.now();
  await inBatches(changes.repriced, (styles) => {
    const rows = styles.map(({ id, productId, price }) => ({
      siteId,
      productId,
      variantId: id,
      price,
      until,
    }));
    return copyRows(database, tx, formerPrices, rows);
  });
  await raiseRevision(tx, siteId, 'catalogRevision');
}

/** The one way to save products: all or none, only what differs, and with their price history. */
export async function saveProducts(
  shop: ShopData,
  siteId: string,
  saving: Saving,
): Promise<Changes['counts']> {
  if (saving.dryRun) return (await findChanges(shop.db, siteId, saving)).counts;
  const counts = await shop.db.transaction(async (tx) => {
    await lockCatalogue(tx, siteId);
    const changes = await findChanges(tx, siteId, saving);
    if (changes.rows > 0) await write(shop, tx, siteId, changes, saving);
    return changes.counts;
  });
  await refreshSites(shop);
  return counts;
}
