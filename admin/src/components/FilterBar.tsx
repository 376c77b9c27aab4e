import { space } from '@giftshop/contract/tokens/scale';
import { Card, Flex, Input, Select, type SelectProps } from 'antd';
import type { ReactNode } from 'react';

/** The card of filters above a table. */
export const FilterBar = ({ children }: { children: ReactNode }) => (
  <Card size="small">
    <Flex gap={space.sm} wrap>
      {children}
    </Flex>
  </Card>
);

export const SearchFilter = (props: { placeholder: string; onSearch(text: string): void }) => (
  <Input.Search aria-label="Search" allowClear style={{ width: 360 }} {...props} />
);

export const ChoiceFilter = <Value,>(props: SelectProps<Value>) => (
  <Select<Value> allowClear style={{ width: 240 }} {...props} />
);
