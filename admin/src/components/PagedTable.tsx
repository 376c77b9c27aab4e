import type { Page } from '@giftshop/contract/http/schemas';
import { Card, Table, type TableProps } from 'antd';
import { useState } from 'react';
import { useRead } from '../services/hooks';
import { Loaded } from './Loaded';

interface Props<Row> extends Pick<TableProps<Row>, 'columns' | 'rowKey' | 'rowSelection' | 'expandable'> {
  /** Answers `{items, total}` for `page` and `pageSize`. */
  path: string;
  filters?: object;
  emptyText: string;
  onOpen?(row: NoInfer<Row>): void;
}

const pageSize = 20;

export function PagedTable<Row extends object>({ path, filters, emptyText, onOpen, ...table }: Props<Row>) {
  const filterKey = JSON.stringify(filters ?? {});
  const [position, setPosition] = useState({ filterKey, page: 1 });
  const page = position.filterKey === filterKey ? position.page : 1;
  const query = useRead<Page<Row>>(path, { ...filters, page, pageSize });
  // Finishing the last row of the last page takes that page away.
  const lastPage = Math.max(1, Math.ceil((query.data?.total ?? Infinity) / pageSize));
  if (page > lastPage && !query.isPlaceholderData) setPosition({ filterKey, page: lastPage });
  return (
    // The table's own scrolling measures every column, and then draws all rows again.
    <Card styles={{ body: { overflowX: 'auto' } }}>
      <Loaded query={query}>
        {({ items, total }) => (
          <Table<Row>
            rowKey="id"
            size="middle"
            style={{ minWidth: 900 }}
            dataSource={items}
            loading={query.isPlaceholderData}
            locale={{ emptyText }}
            onRow={onOpen && ((row) => ({ onClick: () => onOpen(row), style: { cursor: 'pointer' } }))}
            pagination={{
              current: page,
              pageSize,
              total,
              showSizeChanger: false,
              showTotal: (count) => `${count.toLocaleString('en')} in all`,
              onChange: (next) => setPosition({ filterKey, page: next }),
            }}
            {...table}
          />
        )}
      </Loaded>
    </Card>
  );
}
