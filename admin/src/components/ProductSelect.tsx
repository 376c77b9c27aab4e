import type { ProductPage } from '@giftshop/contract/catalog/schemas';
import { Select } from 'antd';
import { useState } from 'react';
import { useRead } from '../services/hooks';
import { useSite } from '../services/site';

interface Props {
  id?: string;
  value?: string[];
  onChange?(productIds: string[]): void;
}

export function ProductSelect(props: Props) {
  const [q, setQuery] = useState('');
  const found = useRead<ProductPage>('/products', { site: useSite().id, q });
  return (
    <Select
      {...props}
      mode="multiple"
      placeholder="Type to search"
      loading={found.isFetching}
      notFoundContent={found.error?.message}
      showSearch={{ filterOption: false, searchValue: q, onSearch: setQuery, autoClearSearchValue: false }}
      options={found.data?.items.map(({ id, title }) => ({ value: id, label: title }))}
    />
  );
}
