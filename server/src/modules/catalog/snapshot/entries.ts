import type { ChristmasCollection } from '@giftshop/contract/catalog/vocabulary';
import type { Artwork, FieldType, PersonalizationField } from '@giftshop/contract/personalization/schemas';

/** An active variant, as a snapshot holds it. */
export interface Style {
  id: string;
  productId: string;
  styleName: string;
  imageUrls: string[];
  artwork: Artwork | null;
  price: number;
  compareAtPrice: number | null;
  /** Has a stock count rather than being made to order. */
  isCounted: boolean;
  productionDays: number;
}

export interface Form {
  fields: Omit<PersonalizationField, 'productId'>[];
  types: FieldType[];
  nameLimit: number | null;
}

/** An active product with at least one style. Equal lists and forms are shared between entries. */
export interface Entry {
  id: string;
  title: string;
  description: string;
  shape: string;
  categoryIds: string[];
  occasionTags: string[];
  recipientTags: string[];
  tags: string[];
  christmasCollection: ChristmasCollection | null;
  familySet: boolean;
  startingTrend: number;
  createdAt: number;
  styles: Style[];
  form: Form;
}

export interface Shapes {
  /** By product: the number of its shape. */
  numbers: Int32Array;
  /** By shape: how many products have it. */
  sizes: number[];
}
