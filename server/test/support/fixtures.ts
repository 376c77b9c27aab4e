import { randomUUID } from 'node:crypto';
import { personalizationFields, products, variants } from '../../src/modules/catalog/tables';
import { insertPromotion } from '../../src/modules/promotions/repository';
import { raiseRevision } from '../../src/modules/sites/repository';
import { refreshSites } from '../../src/modules/sites/service';

/** Adds a product; by default one made-to-order style at 5000 with no fields. */
export async function addProduct(
  shop,
  { siteId = 'us', variants: styles = [{}], fields = [], ...product }: any = {},
) {
  const id = product.id ?? `${siteId}-${randomUUID().slice(0, 8)}`;
  const row = {
    id,
    siteId,
    handle: id,
    title: 'Knit Stocking',
    description: 'A warm stocking.',
    shape: 'stocking',
    categoryIds: [`${siteId}-home`],
    occasionTags: [],
    recipientTags: [],
    tags: [],
    christmasCollection: null,
    familySet: false,
    trendScore: 0.5,
    active: true,
    createdAt: shop.clock.now(),
    ...product,
  };
  const variantRows = styles.map((style, position) => ({
    id: `${id}-${position}`,
    productId: id,
    position,
    styleName: `Style ${position + 1}`,
    sku: null,
    imageUrls: [],
    artwork: null,
    price: 5000,
    compareAtPrice: null,
    stock: null,
    productionDays: 3,
    active: true,
    ...style,
  }));
  const fieldRows = fields.map((field, position) => ({
    productId: id,
    id: field.type,
    position,
    label: field.type,
    required: true,
    maxLength: null,
    options: null,
    allowEmoji: false,
    ...field,
  }));
  await shop.db.transaction(async (tx) => {
    await tx.insert(products).values(row);
    await tx.insert(variants).values(variantRows);
    if (fieldRows.length > 0) await tx.insert(personalizationFields).values(fieldRows);
    await raiseRevision(tx, siteId, 'catalogRevision');
  });
  await refreshSites(shop);
  return { ...row, variants: variantRows, variantId: variantRows[0].id, fields: fieldRows };
}

/** Adds a promotion; by default 20% for everyone, from now for a week. */
export async function addPromotion(shop, productIds: string[], { siteId = 'us', ...terms }: any = {}) {
  const now = shop.clock.now();
  const values = {
    siteId,
    name: 'Sale',
    percentOff: 20,
    audience: 'everyone',
    startsAt: now,
    endsAt: new Date(now.getTime() + 7 * 86_400_000),
    createdAt: now,
    ...terms,
  };
  const promotion = await shop.db.transaction(async (tx) => {
    await raiseRevision(tx, siteId, 'priceRevision');
    return insertPromotion(tx, values, productIds);
  });
  await refreshSites(shop);
  return promotion;
}
