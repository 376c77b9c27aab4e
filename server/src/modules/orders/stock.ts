import { quantityOfStyle } from '@giftshop/contract/cart/lines';
import type { LineItem } from '@giftshop/contract/cart/schemas';
import type { Db } from '../../db/database';
import { conflict } from '../../shop/refusal';
import { raiseRevision } from '../sites/repository';
import { adjustStock } from './stock-repository';

type Units = Pick<LineItem, 'variantId' | 'quantity' | 'title'>;

async function moveStock(tx: Db, siteId: string, lines: Units[], sign: 1 | -1): Promise<void> {
  // Always in the same order, so that two orders cannot each wait for the other's style.
  const styles = [...new Map(lines.map(({ variantId, title }) => [variantId, title]))].sort(([a], [b]) =>
    a < b ? -1 : 1,
  );
  let crossedZero = false;
  for (const [variantId, title] of styles) {
    const by = sign * quantityOfStyle(lines, variantId);
    const stock = await adjustStock(tx, variantId, by);
    if (stock === undefined) throw conflict('soldOut', `${title} is sold out.`, { title });
    crossedZero ||= stock === 0 || stock === by;
  }
  if (crossedZero) await raiseRevision(tx, siteId, 'stockRevision');
}

/** Refuses if a style has too few. One that is made to order is left alone. */
export const takeStock = (tx: Db, siteId: string, lines: Units[]) => moveStock(tx, siteId, lines, -1);

export const releaseStock = (tx: Db, siteId: string, lines: Units[]) => moveStock(tx, siteId, lines, 1);
