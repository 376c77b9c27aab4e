export const productLimits = {
  /** A handle, title, kind, tag, style name or SKU. */
  line: 255,
  description: 20_000,
  tags: 250,
  styles: 250,
  pictures: 250,
  pictureUrl: 2000,
  stock: 1_000_000_000,
  productionDays: 60,
} as const;

export const defaultProductionDays = 3;

/** The style of a product that comes in one only. It reads the same in English and German. */
export const onlyStyleName = 'Standard';
