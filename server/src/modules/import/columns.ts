/** Each column's header as exported, then the other names that it is read under. */
export const headers = {
  handle: ['Handle', 'URL handle'],
  title: ['Title', 'Product title'],
  description: ['Body (HTML)', 'Description', 'Body'],
  type: ['Type', 'Product type', 'Custom product type'],
  tags: ['Tags'],
  published: ['Published', 'Published on online store'],
  optionName: ['Option1 Name'],
  option1: ['Option1 Value'],
  option2: ['Option2 Value'],
  option3: ['Option3 Value'],
  sku: ['Variant SKU', 'SKU'],
  tracker: ['Variant Inventory Tracker', 'Inventory tracker'],
  stock: ['Variant Inventory Qty', 'Inventory quantity', 'Variant Inventory Quantity'],
  policy: ['Variant Inventory Policy', 'Continue selling when out of stock', 'Inventory policy'],
  price: ['Variant Price', 'Price'],
  compareAtPrice: ['Variant Compare At Price', 'Compare-at price'],
  picture: ['Image Src', 'Product image URL'],
  picturePosition: ['Image Position'],
  stylePicture: ['Variant Image', 'Variant image URL'],
  status: ['Status'],
  taxonomy: ['Product Category'],
  giftCard: ['Gift Card'],
  // The shop's own.
  categories: ['Categories'],
  occasions: ['Occasions'],
  recipients: ['Recipients'],
  collection: ['Christmas Collection'],
  fields: ['Fields'],
  trend: ['Trend'],
  createdAt: ['Listed At'],
  productionDays: ['Production Days'],
  styleActive: ['Style On Sale'],
  stylePictures: ['Style Pictures'],
  design: ['Design'],
} as const;

export type Column = keyof typeof headers;
export const columns = Object.keys(headers) as Column[];

/** A name without its case, spaces and punctuation: "Mother's Day" and "mothersDay" agree. */
export const keyOf = (name: string) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const byKey = new Map(columns.flatMap((column) => headers[column].map((name) => [keyOf(name), column])));

export const columnNamed = (header: string) => byKey.get(keyOf(header));

/** In `stylePictures`: the style shows none of the product's pictures. */
export const noPictures = 'none';

// A spreadsheet runs a cell that starts with one of these, unless an apostrophe comes first.
const formulaStart = '=+\\-@＝＋－＠';
const needsGuard = new RegExp(`^(?:[${formulaStart}]|'['${formulaStart}])`);
const guarded = new RegExp(`^'['${formulaStart}]`);

/** A SKU is also guarded against losing its leading zeros, as in Shopify's own exports. */
export const guard = (column: Column, text: string) =>
  needsGuard.test(text) || (column === 'sku' && /^['\d]/.test(text)) ? `'${text}` : text;

export const unguard = (column: Column, text: string) =>
  text.startsWith("'") && (column === 'sku' || guarded.test(text)) ? text.slice(1) : text;
