import type { Product, ProductCard } from '@giftshop/contract/catalog/schemas';
import { pictureUrl, pictureUrls } from '@giftshop/contract/personalization/picture-urls';
import { isHonestCompareAt, type Quote } from '@giftshop/contract/promotions/price';
import { entryAt } from '../snapshot/catalogue';
import type { Style } from '../snapshot/entries';
import type { Shelf } from '../snapshot/shelf';
import { soldOutDays } from '../snapshot/stock';

const isExclusive = ({ promotion }: Quote) => promotion?.audience === 'offers';
const endOf = ({ promotion }: Quote) => promotion && new Date(promotion.endsAt).toISOString();

export function cardOf({ catalogue, stock, prices }: Shelf, styleNumber: number): ProductCard {
  const product = catalogue.owners[styleNumber] ?? -1;
  const { id, title, styles, form } = entryAt(catalogue, product);
  const first = catalogue.firstStyle[product] ?? 0;
  const style = styles[styleNumber - first] as Style;
  const quote = prices.quote(style);
  const isDearer = (_: Style, index: number) =>
    (prices.toPay[first + index] ?? 0) > quote.salePrice && (stock.days[first + index] ?? 0) <= soldOutDays;
  return {
    id,
    title,
    variantId: style.id,
    imageUrl: style.imageUrls[0] ?? (style.artwork && pictureUrl(style.artwork)),
    price: quote.salePrice,
    wasPrice: quote.wasPrice,
    shownPercent: quote.shownPercent,
    exclusive: isExclusive(quote),
    promotionEndsAt: endOf(quote),
    pricesVary: styles.some(isDearer),
    soldOut: (stock.days[styleNumber] ?? 0) >= soldOutDays,
    productionDays: style.productionDays,
    artwork: style.artwork,
    personalizationTypes: form.types,
    nameMaxLength: form.nameLimit,
  };
}

export function detailOf(
  shelf: Shelf,
  siteId: string,
  product: number,
  stockById: Map<string, number | null>,
): Product {
  const entry = entryAt(shelf.catalogue, product);
  const variants = entry.styles.map((style) => {
    const { id, productId, styleName, imageUrls, artwork, price, compareAtPrice, productionDays } = style;
    const quote = shelf.prices.quote(style);
    return {
      id,
      productId,
      styleName,
      imageUrls: artwork && imageUrls.length === 0 ? pictureUrls(artwork) : imageUrls,
      artwork,
      price,
      compareAtPrice:
        compareAtPrice !== null && isHonestCompareAt(price, compareAtPrice) ? compareAtPrice : null,
      stock: stockById.get(id) ?? null,
      productionDays,
      salePrice: quote.salePrice,
      percentOff: quote.promotion?.percentOff ?? 0,
      wasPrice: quote.wasPrice,
      shownPercent: quote.shownPercent,
      exclusive: isExclusive(quote),
      promotionEndsAt: endOf(quote),
    };
  });
  return {
    id: entry.id,
    siteId,
    title: entry.title,
    description: entry.description,
    shape: entry.shape,
    categoryIds: entry.categoryIds,
    occasionTags: entry.occasionTags,
    recipientTags: entry.recipientTags,
    christmasCollection: entry.christmasCollection,
    familySet: entry.familySet,
    trendScore: shelf.trends.scores[product] ?? 0,
    createdAt: new Date(entry.createdAt).toISOString(),
    active: true,
    variants,
    fields: entry.form.fields.map((field) => ({ productId: entry.id, ...field })),
    pricesChangeAt: shelf.prices.changesAt,
  };
}
