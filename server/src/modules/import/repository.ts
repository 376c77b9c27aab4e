import type { Db } from '../../db/database';
import { designs } from '../personalization/tables';

export async function allDesignIds(db: Db): Promise<Set<string>> {
  return new Set((await db.select({ id: designs.id }).from(designs)).map(({ id }) => id));
}
