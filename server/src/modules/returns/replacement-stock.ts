import type { Db } from '../../db/database';
import { releaseStock, takeStock } from '../orders/stock';
import { findStyleOnSale } from './repository';
import { linesOf } from './service';
import type { ReturnRow } from './tables';

const replacementUnits = async (tx: Db, request: ReturnRow) =>
  (await linesOf(tx, request)).map((line) => ({
    ...line,
    variantId: request.exchangeVariantId ?? line.variantId,
  }));

/** Answers whether stock is now held: a style that is made to order has none. */
export async function holdReplacement(tx: Db, siteId: string, request: ReturnRow): Promise<boolean> {
  const style = request.kind === 'exchange' && (await findStyleOnSale(tx, request.exchangeVariantId ?? ''));
  if (!style || style.stock === null) return false;
  await takeStock(tx, siteId, await replacementUnits(tx, request));
  return true;
}

export async function releaseReplacement(tx: Db, siteId: string, request: ReturnRow): Promise<void> {
  if (request.holdsStock) await releaseStock(tx, siteId, await replacementUnits(tx, request));
}
