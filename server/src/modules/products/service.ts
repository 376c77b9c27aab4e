import { randomBytes } from 'node:crypto';
import type { Page } from '@giftshop/contract/http/schemas';
import { productLimits } from '@giftshop/contract/products/limits';
import type {
  ProductForm,
  ProductSearch,
  StaffProduct,
  StyleForm,
} from '@giftshop/contract/products/schemas';
import { handleFrom } from '@giftshop/contract/products/text';
import { conflict, invalid, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { categoriesOf } from '../catalog/repository';
import { siteOf } from '../sites/service';
import { recordMaker, repeatedStyleName, styleMaker, type ProductRecord } from './record';
import { findRecords } from './record-repository';
import { findHandle, searchHandles } from './repository';
import { saveProducts } from './save';

const viewOf = ({ product, styles }: ProductRecord): StaffProduct => ({ ...product, styles });

export async function searchProducts(shop: Shop, search: ProductSearch): Promise<Page<StaffProduct>> {
  const site = siteOf(shop, search.site);
  const { handles, total } = await searchHandles(shop.db, search);
  return { items: (await findRecords(shop.db, site.id, handles)).map(viewOf), total };
}

export async function readProduct(shop: Shop, id: string): Promise<StaffProduct> {
  const found = await findHandle(shop.db, id);
  const [record] = found ? await findRecords(shop.db, found.siteId, [found.handle]) : [];
  if (!record) throw notFound('That product');
  return viewOf(record);
}

function stockAfter(stored: number | null, { stock, stockWas }: Pick<StyleForm, 'stock' | 'stockWas'>) {
  if (stock === stockWas) return stored;
  if (stock === null || stockWas === null || stored === null) return stock;
  return Math.min(productLimits.stock, Math.max(0, stored + stock - stockWas));
}

function withForm(record: ProductRecord, { styles: forms, ...details }: ProductForm): ProductRecord {
  const newStyle = styleMaker(record);
  const others = new Map(record.styles.map((style) => [style.id, style]));
  const edited = forms.map(({ id, stockWas, ...form }) => {
    const style = id ? others.get(id) : newStyle();
    if (!style) throw notFound('That style');
    others.delete(style.id);
    const stock = id ? stockAfter(style.stock, { stock: form.stock, stockWas }) : form.stock;
    return {
      ...style,
      ...form,
      stock,
      sku: form.sku || null,
      compareAtPrice: form.compareAtPrice || null,
      imageUrls: [...new Set(form.imageUrls)],
    };
  });
  const styles = [...edited, ...others.values()];
  const repeated = repeatedStyleName(styles);
  if (repeated) throw invalid('repeatedStyle', `Two styles are named "${repeated}".`);
  if (styles.length > productLimits.styles)
    throw invalid('tooManyStyles', `A product can have ${productLimits.styles} styles.`);
  const product: ProductRecord['product'] = { ...record.product, ...details };
  for (const list of ['categoryIds', 'occasionTags', 'recipientTags', 'tags'] as const)
    product[list] = [...new Set(product[list])];
  return { ...record, product, styles };
}

async function checkCategories(shop: Shop, siteId: string, { categoryIds }: ProductForm) {
  const known = (await categoriesOf(shop.db, siteId)).map(({ id }) => id);
  if (categoryIds.some((id) => !known.includes(id))) throw notFound('That category');
}

export async function createProduct(shop: Shop, siteId: string, form: ProductForm): Promise<StaffProduct> {
  await checkCategories(shop, siteOf(shop, siteId).id, form);
  const plain = handleFrom(form.title);
  const isTaken = (await findRecords(shop.db, siteId, [plain])).length > 0;
  const handle = isTaken ? `${plain}-${randomBytes(3).toString('hex')}` : plain;
  const blank = recordMaker(siteId, shop.clock.now())(handle);
  await saveProducts(shop, siteId, {
    handles: [handle],
    revise(_, stored) {
      if (stored) throw conflict('handleTaken', 'A product with this title was added just now.');
      return withForm(blank, form);
    },
  });
  return readProduct(shop, blank.product.id);
}

export async function editProduct(shop: Shop, id: string, form: ProductForm): Promise<StaffProduct> {
  const { siteId, handle } = await readProduct(shop, id);
  await checkCategories(shop, siteId, form);
  await saveProducts(shop, siteId, {
    handles: [handle],
    revise(_, stored) {
      if (!stored) throw notFound('That product');
      return withForm(stored, form);
    },
  });
  return readProduct(shop, id);
}
