import type { Encoding, ImportProgress, ImportReport } from '@giftshop/contract/import/protocol';
import type { ShopData } from '../../shop/shop';
import { categoriesOf } from '../catalog/repository';
import { recordMaker } from '../products/record';
import { saveProducts } from '../products/save';
import type { SiteRow } from '../sites/tables';
import { Rejected } from './findings';
import { priceReader } from './numbers';
import { productReader } from './read-product';
import { readSheet } from './read-sheet';
import { styleRowsOf } from './read-styles';
import { allDesignIds } from './repository';
import { Sheet } from './sheet';

export interface ImportOptions {
  encoding: Encoding;
  dryRun?: boolean;
  onProgress?(progress: ImportProgress): void;
}

const nothing = { products: 0, variants: 0, created: 0, changed: 0, unchanged: 0 };

export const failedImport = (errors: string[]): ImportReport => ({ ...nothing, warnings: [], errors });

/** Adds and updates a site's products from a Shopify product CSV: all of them, or none if any has an error. */
export async function importProducts(
  shop: ShopData,
  site: SiteRow,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  let last: ImportProgress | undefined;
  function onProgress(stage: ImportProgress['stage'], share: number) {
    const percent = Math.floor(share * 100);
    if (stage !== last?.stage || percent !== last.percent) options.onProgress?.((last = { stage, percent }));
  }

  const sheet = new Sheet();
  try {
    await readSheet(sheet, file, options.encoding, (share) => onProgress('reading', share));
    const readProduct = productReader({
      sheet,
      price: priceReader(site.currency),
      categories: await categoriesOf(shop.db, site.id),
      designIds: await allDesignIds(shop.db),
    });
    const newRecord = recordMaker(site.id, shop.clock.now());
    const handles = [...sheet.products.keys()];
    let variants = 0;
    const counts = await saveProducts(shop, site.id, {
      handles,
      dryRun: options.dryRun,
      onProgress,
      revise(handle, stored) {
        const rows = sheet.products.get(handle) ?? [];
        sheet.products.delete(handle);
        variants += styleRowsOf(sheet, rows).length || (stored ? 0 : 1);
        return readProduct(rows, stored ?? newRecord(handle));
      },
      approve() {
        if (sheet.errors.count > 0) throw new Rejected();
      },
    });
    return { products: handles.length, variants, ...counts, warnings: sheet.warnings.list(), errors: [] };
  } catch (error) {
    if (error instanceof Rejected) return failedImport(sheet.errors.list());
    throw error;
  }
}
