import { and, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../../db/database';
import { products, variants } from '../../catalog/tables';
import { promotionProducts } from '../../promotions/tables';

export interface Showcase {
  productId?: string;
  promotionId?: string;
  occasion?: string;
  added?: { after: Date; until: Date };
}

const promoted = (db: Db, promotionId: string) =>
  db
    .select({ id: promotionProducts.productId })
    .from(promotionProducts)
    .where(eq(promotionProducts.promotionId, promotionId));

export const promotedProductIds = async (db: Db, promotionId: string) =>
  (await promoted(db, promotionId)).map(({ id }) => id);

const inShowcase = (db: Db, siteId: string, { productId, promotionId, added }: Showcase) =>
  and(
    eq(products.siteId, siteId),
    products.active,
    productId ? eq(products.id, productId) : undefined,
    promotionId ? inArray(products.id, promoted(db, promotionId)) : undefined,
    added && and(gt(products.createdAt, added.after), lte(products.createdAt, added.until)),
  );

export const countShowcase = (db: Db, siteId: string, showcase: Showcase) =>
  db.$count(products, inShowcase(db, siteId, showcase));

/** The product to picture. */
export async function leadingProduct(db: Db, siteId: string, showcase: Showcase) {
  const { occasion } = showcase;
  // A message for everyone does not open on an occasion that some would rather not be reminded of.
  const suits: SQL = occasion
    ? sql`${occasion} = any(${products.occasionTags})`
    : sql`not ${products.occasionTags} && array['mothersDay', 'fathersDay', 'valentines', 'newBaby']`;
  const [product] = await db
    .select({ id: products.id, title: products.title })
    .from(products)
    .where(inShowcase(db, siteId, showcase))
    .orderBy(desc(suits), desc(products.trendScore), products.id)
    .limit(1);
  if (!product) return undefined;
  const [style] = await db
    .select({ imageUrls: variants.imageUrls, artwork: variants.artwork })
    .from(variants)
    .where(and(eq(variants.productId, product.id), variants.active))
    .orderBy(variants.position)
    .limit(1);
  return { ...product, style };
}

export interface WantedGift {
  userId: string;
  productId: string;
  variantId: string | null;
  reason: 'saved' | 'carted';
}

/** What the shoppers have saved or put in the cart and not paid for since; cart first, then the latest saved. */
export function wantedGifts(db: Db, siteId: string, userIds: string[], promotionId: string | null) {
  return queryRows<WantedGift>(
    db,
    `select user_id as "userId", product_id as "productId", variant_id as "variantId", reason from (
       select user_id, product_id, variant_id, 'saved' as reason, added_at from wishlist_items saved
       where user_id = any($1::uuid[]) and not exists (
         select from orders join order_lines on order_id = orders.id
         where orders.user_id = saved.user_id and product_id = saved.product_id
           and paid_at >= saved.added_at and status <> 'cancelled')
       union all
       select user_id, product_id, variant_id, 'carted', null from carts
       join cart_lines on cart_id = carts.id join variants on variants.id = variant_id
       where user_id = any($1::uuid[])
     ) wanted
     where starts_with(product_id, $2 || '-') and ($3::uuid is null or exists (
       select from promotion_products where promotion_id = $3 and product_id = wanted.product_id))
     order by added_at desc nulls first, product_id`,
    [userIds, siteId, promotionId],
  );
}

export async function occasionsOf(db: Db, productIds: string[]): Promise<Map<string, string[]>> {
  const rows = await db
    .select({ id: products.id, occasions: products.occasionTags })
    .from(products)
    .where(inArray(products.id, [...new Set(productIds)]));
  return new Map(rows.map(({ id, occasions }) => [id, occasions]));
}
