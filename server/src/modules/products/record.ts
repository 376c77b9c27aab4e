import { randomBytes } from 'node:crypto';
import type { Field } from '@giftshop/contract/personalization/fields';
import { defaultProductionDays, onlyStyleName } from '@giftshop/contract/products/limits';
import type { ProductRow, VariantRow } from '../catalog/tables';

/** All that is stored of one product. Styles and fields are in the order shown. */
export interface ProductRecord {
  product: ProductRow;
  styles: VariantRow[];
  fields: Field[];
}

const startingTrend = 0.5;

/** Makes empty products. Their ids rise, which lets a bulk load append to its indexes. */
export function recordMaker(siteId: string, now: Date): (handle: string) => ProductRecord {
  const series = `${siteId}-${randomBytes(6).toString('hex')}`;
  let number = 0;
  return (handle) => ({
    product: {
      id: series + (number++).toString(36).padStart(5, '0'),
      siteId,
      handle,
      title: '',
      description: '',
      shape: '',
      categoryIds: [],
      occasionTags: [],
      recipientTags: [],
      tags: [],
      christmasCollection: null,
      familySet: false,
      trendScore: startingTrend,
      active: true,
      createdAt: now,
    },
    styles: [],
    fields: [],
  });
}

/** Makes empty styles for a product, each with an id that it has never used. */
export function styleMaker({ product, styles }: ProductRecord): () => VariantRow {
  // Styles are never deleted, and none is numbered above their count.
  let number = styles.length;
  return () => ({
    id: `${product.id}-${++number}`,
    productId: product.id,
    position: 0,
    styleName: onlyStyleName,
    sku: null,
    imageUrls: [],
    artwork: null,
    price: 0,
    compareAtPrice: null,
    stock: null,
    productionDays: styles[0]?.productionDays ?? defaultProductionDays,
    active: true,
  });
}

/** Exports tell styles apart by name, so no two may share one. */
export function repeatedStyleName(styles: readonly VariantRow[]): string | undefined {
  const seen = new Set<string>();
  return styles.find(({ styleName }) => seen.size === seen.add(styleName).size)?.styleName;
}
