import type { Variant } from '@giftshop/contract/catalog/schemas';

/** The part of a cart line that its style decides. */
export const styleOfLine = (variant: Variant) => ({
  variantId: variant.id,
  styleName: variant.styleName,
  imageUrl: variant.imageUrls[0] ?? null,
  artwork: variant.artwork,
  listPrice: variant.price,
  unitPrice: variant.salePrice,
});
