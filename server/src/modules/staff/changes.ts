import type { StaffChange, StaffChangeQuery } from '@giftshop/contract/staff/schemas';
import type { Shop } from '../../shop/shop';
import { findChanges, insertChange } from './change-repository';

const maxDetailsLength = 4000;

export const recordChange = (shop: Shop, { details, ...change }: Omit<StaffChange, 'id' | 'at'>) =>
  insertChange(shop.db, { ...change, details: details.slice(0, maxDetailsLength), at: shop.clock.now() });

export async function listChanges(shop: Shop, query: StaffChangeQuery) {
  const { rows, total } = await findChanges(shop.db, query);
  return { total, items: rows.map((row) => ({ ...row, at: row.at.toISOString() })) };
}
