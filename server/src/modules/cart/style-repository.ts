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

export const findStyles = (db: Db, siteId: string, variantIds: string[]) =>
  selectStyles(db, { siteId, variantIds });
