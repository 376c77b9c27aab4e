import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { currencyDecimals, toMajorUnits } from '@giftshop/contract/money/format';
import { stringify } from 'csv-stringify/sync';
import type { ShopData } from '../../shop/shop';
import type { VariantRow } from '../catalog/tables';
import type { ProductRecord } from '../products/record';
import { findRecords } from '../products/record-repository';
import { allHandles } from '../products/repository';
import { batchesOf } from '../products/save';
import type { SiteRow } from '../sites/tables';
import { columns, guard, headers, noPictures, type Column } from './columns';
import { textToHtml } from './html';
import { stylePictures } from './pictures';

type Cells = Partial<Record<Column, string | number | null>>;

const readOnly: Column[] = ['option2', 'option3', 'taxonomy', 'giftCard'];
const exported = columns.filter((column) => !readOnly.includes(column));
// A spreadsheet that splits at semicolons or tabs must not find the start of a formula there.
const dialect = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

const truth = (value: boolean) => (value ? 'TRUE' : 'FALSE');

const productCells = ({ product, fields }: ProductRecord): Cells => ({
  title: product.title,
  description: textToHtml(product.description),
  type: product.shape,
  tags: product.tags.join(', '),
  published: truth(product.active),
  status: product.active ? 'active' : 'draft',
  optionName: 'Style',
  categories: product.categoryIds.map((id) => id.slice(product.siteId.length + 1)).join(', '),
  occasions: product.occasionTags.join(', '),
  recipients: product.recipientTags.join(', '),
  collection: product.christmasCollection,
  fields: fields.length > 0 ? JSON.stringify(fields) : null,
  trend: product.trendScore,
  createdAt: product.createdAt.toISOString(),
});

function styleCells(style: VariantRow, gallery: string[], { currency }: SiteRow): Cells {
  const money = (minor: number) => toMajorUnits(minor, currency).toFixed(currencyDecimals(currency));
  const own = style.imageUrls.slice(0, 1);
  const fitsShopify = isDeepStrictEqual(stylePictures(own, gallery), style.imageUrls);
  return {
    option1: style.styleName,
    sku: style.sku,
    tracker: style.stock === null ? null : 'shopify',
    stock: style.stock,
    policy: 'deny',
    price: money(style.price),
    compareAtPrice: style.compareAtPrice === null ? null : money(style.compareAtPrice),
    stylePicture: own[0] === gallery[0] ? null : own[0],
    stylePictures: fitsShopify ? null : style.imageUrls.join(' ') || noPictures,
    productionDays: style.productionDays,
    styleActive: truth(style.active),
    design: style.artwork && JSON.stringify(style.artwork),
  };
}

/** A row for each style or picture, whichever there are more of. The first also describes the product. */
function rowsOf(record: ProductRecord, site: SiteRow): string[][] {
  const { product, styles } = record;
  const gallery = stylePictures(
    [],
    styles.flatMap(({ imageUrls }) => imageUrls),
  );
  return Array.from({ length: Math.max(styles.length, gallery.length) }, (_, index) => {
    const [style, picture] = [styles[index], gallery[index]];
    const cells: Cells = {
      handle: product.handle,
      ...(index === 0 && productCells(record)),
      ...(style && styleCells(style, gallery, site)),
      ...(picture && { picture, picturePosition: index + 1 }),
    };
    return exported.map((column) => guard(column, String(cells[column] ?? '')));
  });
}

/** All of a site's products as CSV, piece by piece. The byte order mark makes Excel read it as UTF-8. */
export async function* exportProducts(shop: ShopData, site: SiteRow): AsyncGenerator<string> {
  const handles = await allHandles(shop.db, site.id);
  yield stringify([exported.map((column) => headers[column][0])], { ...dialect, bom: true });
  for (const batch of batchesOf(handles)) {
    const records = await findRecords(shop.db, site.id, batch);
    await setImmediate();
    yield stringify(
      records.flatMap((record) => rowsOf(record, site)),
      dialect,
    );
  }
}
