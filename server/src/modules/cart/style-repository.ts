import type { PersonalizationField } from '@giftshop/contract/personalization/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { products, variants } from '../catalog/tables';

const selectStyles = prepared((db) =>
  db
    .select({
      id: variants.id,
      productId: variants.productId,
      title: products.title,
      styleName: variants.styleName,
      sku: variants.sku,
      imageUrls: variants.imageUrls,
      artwork: variants.artwork,
      price: variants.price,
      compareAtPrice: variants.compareAtPrice,
      stock: variants.stock,
      // Until its payment page is opened an order cannot be paid, so a later one may take its units.
      ownReserve: sql<number>`case when ${variants.stock} is null then 0 else (
        select coalesce(sum(line.quantity), 0)::int from orders join order_lines line on line.order_id = orders.id
        where orders.user_id = ${given('userId')} and orders.status = 'pendingPayment' and orders.payment_ref is null
          and line.variant_id = ${variants.id} and line.from_stock) end`,
      productionDays: variants.productionDays,
      active: sql<boolean>`${variants.active} and ${products.active}`,
      fields: sql<PersonalizationField[]>`(
        select coalesce(json_agg(json_build_object(
          'id', f.id, 'productId', f.product_id, 'type', f.type, 'label', f.label, 'required', f.required,
          'maxLength', f.max_length, 'options', f.options, 'allowEmoji', f.allow_emoji) order by f.position), '[]')
        from personalization_fields f where f.product_id = ${products.id})`,
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(sql`${variants.id} = any(${given('variantIds')})`, eq(products.siteId, given('siteId')))),
);

export type StyleRow = Awaited<ReturnType<typeof selectStyles>>[number];

export const findStyles = (db: Db, siteId: string, variantIds: string[], userId?: string) =>
  selectStyles(db, { siteId, variantIds, userId: userId ?? null });
