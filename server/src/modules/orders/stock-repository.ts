import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { variants } from '../catalog/tables';

/** Answers the new stock: null for a style that is made to order, and nothing if it would fall below zero. */
export async function adjustStock(tx: Db, variantId: string, by: number): Promise<number | null | undefined> {
  const rows = await tx
    .update(variants)
    .set({ stock: sql`${variants.stock} + ${by}` })
    .where(and(eq(variants.id, variantId), sql`coalesce(${variants.stock} + ${by} >= 0, true)`))
    .returning({ stock: variants.stock });
  return rows[0]?.stock;
}
