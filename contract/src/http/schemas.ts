import { z } from 'zod';

export const idSchema = z.string().min(1).max(200);
export const idParamsSchema = z.object({ id: idSchema });
export const uuidParamsSchema = z.object({ id: z.uuid() });
export const instantSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date('Not a real date (YYYY-MM-DD)');
/** Minor units. The bound keeps 50 lines of 10 inside a 32-bit column. */
export const priceSchema = z.int().min(0).max(4_000_000);
export const noContentSchema = z.null().describe('Done');

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(100).default(20),
});

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
export const pageOf = <Item extends z.ZodType>(item: Item) => listOf(item).extend({ total: z.int() });
export interface Page<Item> {
  items: Item[];
  total: number;
}
