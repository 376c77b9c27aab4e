import type { Sort } from '@giftshop/contract/catalog/schemas';
import { z } from 'zod';
import { invalid } from '../../../shop/refusal';
import { entryAt, productAfter, type Catalogue } from '../snapshot/catalogue';
import type { Place } from './ranking';

const partsSchema = z.tuple([
  z.string(),
  z.string().min(1).transform(Number).pipe(z.number()),
  z.string().min(1),
]);

/** Holds the last product's sort key and id rather than a position, so it stays right when products come and go. */
export const writeCursor = (catalogue: Catalogue, sort: Sort, { key, product }: Place) =>
  Buffer.from(`${sort}\n${key}\n${entryAt(catalogue, product).id}`).toString('base64url');

/** Where the next page starts. */
export function readCursor(catalogue: Catalogue, sort: Sort, cursor: string): Place {
  const parts = partsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split('\n')).data;
  if (!parts) throw invalid('badCursor', 'The cursor is broken. Start again without one.');
  const [cursorSort, key, id] = parts;
  if (cursorSort !== sort) throw invalid('badCursor', 'The cursor belongs to another sort order.');
  return { key, product: productAfter(catalogue, id) };
}
