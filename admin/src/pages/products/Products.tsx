import { formatMoney } from '@giftshop/contract/money/format';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { productStates, type ProductState, type StaffProduct } from '@giftshop/contract/products/schemas';
import type { Site } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Avatar, Button, Flex, Tag, type TableColumnsType } from 'antd';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { OpenLink, useOpenRow } from '../../components/OpenLink';
import { Page } from '../../components/Page';
import { ChoiceFilter, FilterBar, SearchFilter } from '../../components/FilterBar';
import { PagedTable } from '../../components/PagedTable';
import { useCategoryOptions, useSite } from '../../services/site';
import { newProductId, ProductDrawer } from './ProductDrawer';

const stateNames: Record<ProductState, string> = {
  active: 'Active',
  inactive: 'Inactive',
  soldOut: 'With a sold-out style',
  unpriced: 'With a style that has no price',
  compareAtHidden: 'Compare-at price hidden',
};

const onSale = ({ styles }: StaffProduct) => styles.filter(({ active }) => active);

function pictureOf({ styles: [first] }: StaffProduct) {
  return first?.imageUrls[0] ?? (first?.artwork && pictureUrl(first.artwork, 'front', 200));
}

function priceRange(product: StaffProduct, site: Site): string {
  const prices = onSale(product).map(({ price }) => price);
  const ends = prices.length > 0 ? [Math.min(...prices), Math.max(...prices)] : [];
  return [...new Set(ends)].map((price) => formatMoney(price, site)).join(' – ');
}

function stockOf(product: StaffProduct): string {
  const stocks = onSale(product).map(({ stock }) => stock);
  const units = stocks.reduce<number>((sum, stock) => sum + (stock ?? 0), 0);
  const soldOut = stocks.filter((stock) => stock === 0).length;
  return [
    stocks.includes(null) && 'Made to order',
    units > 0 && `${units.toLocaleString('en')} in stock`,
    soldOut > 0 && (soldOut === stocks.length ? 'Sold out' : `${soldOut} sold out`),
  ]
    .filter(Boolean)
    .join(' · ');
}

function StatusLabel({ product }: { product: StaffProduct }) {
  if (!product.active) return <Tag>Inactive</Tag>;
  return onSale(product).length > 0 ? (
    <Tag color="blue">Active</Tag>
  ) : (
    <Tag color="red">No style on sale</Tag>
  );
}

const columnsFor = (site: Site): TableColumnsType<StaffProduct> => [
  {
    title: 'Product',
    render: (_, product) => (
      <Flex gap={space.sm} align="center">
        <Avatar shape="square" size={44} alt="" src={pictureOf(product)} style={{ flex: 'none' }} />
        <OpenLink id={product.id}>{product.title}</OpenLink>
      </Flex>
    ),
  },
  { title: 'Styles', align: 'right', render: (_, product) => onSale(product).length },
  { title: 'Price', align: 'right', render: (_, product) => priceRange(product, site) },
  { title: 'Stock', render: (_, product) => stockOf(product) },
  { title: 'Status', render: (_, product) => <StatusLabel product={product} /> },
];

export default function Products() {
  const site = useSite();
  const [linked] = useSearchParams();
  const [state, setState] = useState(productStates.find((it) => it === linked.get('state')));
  const [q, setQuery] = useState('');
  const [category, setCategory] = useState<string>();
  const categories = useCategoryOptions(site.id);
  const { openId, open, close } = useOpenRow();
  return (
    <Page
      title="Products"
      actions={
        <Button type="primary" onClick={() => open({ id: newProductId })}>
          New product
        </Button>
      }
    >
      <FilterBar>
        <SearchFilter placeholder="Title, handle or SKU" onSearch={setQuery} />
        <ChoiceFilter
          aria-label="Category"
          placeholder="Any category"
          options={categories}
          value={category}
          onChange={setCategory}
        />
        <ChoiceFilter
          aria-label="Show"
          placeholder="All products"
          options={productStates.map((value) => ({ value, label: stateNames[value] }))}
          value={state}
          onChange={setState}
        />
      </FilterBar>
      <PagedTable
        path="/admin/products"
        filters={{ site: site.id, q: q || undefined, category, state }}
        columns={columnsFor(site)}
        emptyText="No products here. Add one, or import a file."
        onOpen={open}
      />
      {openId && <ProductDrawer key={openId} id={openId} onClose={close} />}
    </Page>
  );
}
