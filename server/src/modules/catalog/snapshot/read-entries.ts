import { setImmediate } from 'node:timers/promises';
import type { Artwork, FieldType } from '@giftshop/contract/personalization/schemas';
import type { Db } from '../../../db/database';
import {
  activeProductIds,
  fieldsIn,
  productsIn,
  variantsIn,
  type ProductRecord,
  type VariantRecord,
} from '../repository';
import type { Entry, Form, Style } from './entries';
import { pool } from './work';

/** The embedded database blocks the process while it answers, so each query is kept to some milliseconds. */
const batchSize = 400;

type FieldRecord = [number, string, FieldType, string, boolean, number | null, string[] | null, boolean];

function parseForm(json: string): Form {
  const fields = (JSON.parse(json) as FieldRecord[])
    .sort(([a], [b]) => a - b)
    .map(([, id, type, label, required, maxLength, options, allowEmoji]) => ({
      id,
      type,
      label,
      required,
      maxLength,
      options,
      allowEmoji,
    }));
  return { fields, types: [...new Set(fields.map(({ type }) => type))] };
}

function createDecoder() {
  const text = pool((value) => value);
  const list = pool((json) => JSON.parse(json) as string[]);
  const preset = pool((json) => JSON.parse(json) as Artwork['preset']);
  const form = pool(parseForm);
  return {
    form,
    entry(record: ProductRecord): Entry {
      const [
        id,
        title,
        description,
        shape,
        categories,
        occasions,
        recipients,
        tags,
        collection,
        familySet,
        startingTrend,
        createdAt,
      ] = record;
      return {
        id,
        title,
        description: text(description),
        shape: text(shape),
        categoryIds: list(categories),
        occasionTags: list(occasions),
        recipientTags: list(recipients),
        tags: list(tags),
        christmasCollection: collection,
        familySet,
        startingTrend,
        createdAt,
        styles: [],
        form: form('[]'),
      };
    },
    style(record: VariantRecord, productId: string): Style {
      const [
        ,
        id,
        position,
        name,
        images,
        designId,
        blank,
        values,
        price,
        compareAtPrice,
        isCounted,
        productionDays,
      ] = record;
      return {
        id,
        productId,
        position,
        styleName: text(name),
        imageUrls: list(images),
        artwork:
          designId === null ? null : { designId: text(designId), blank: text(blank), preset: preset(values) },
        price,
        compareAtPrice,
        isCounted,
        productionDays,
      };
    },
  };
}

/** What a site has on sale, sorted by id. A write that lands meanwhile raises the revision and is read next time. */
export async function readEntries(db: Db, siteId: string, signal: AbortSignal): Promise<Entry[]> {
  const decode = createDecoder();
  const ids = await activeProductIds(db, siteId);
  const entries: Entry[] = [];
  for (let start = 0; start < ids.length; start += batchSize) {
    await setImmediate(undefined, { signal });
    const batch = ids.slice(start, start + batchSize);
    const range: [string, string] = [batch[0] ?? '', batch.at(-1) ?? ''];
    const [products, variants, forms] = await Promise.all([
      productsIn(db, range),
      variantsIn(db, range),
      fieldsIn(db, range),
    ]);
    const wanted = new Set(batch);
    const byId = new Map(
      products.filter(([id]) => wanted.has(id)).map((record) => [record[0], decode.entry(record)]),
    );
    for (const record of variants) {
      const entry = byId.get(record[0]);
      entry?.styles.push(decode.style(record, entry.id));
    }
    for (const [productId, json] of forms) {
      const entry = byId.get(productId);
      if (entry) entry.form = decode.form(json);
    }
    for (const entry of byId.values()) {
      // The copy also sheds the spare room that `push` reserves.
      entry.styles = entry.styles.toSorted((a, b) => a.position - b.position);
      if (entry.styles.length > 0) entries.push(entry);
    }
  }
  return entries.sort((a, b) => (a.id < b.id ? -1 : 1));
}
