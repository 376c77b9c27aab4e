import { formatMoney } from '@giftshop/contract/money/format';
import type { OrderSummary } from '@giftshop/contract/orders/schemas';
import { orderStatuses, type OrderStatus } from '@giftshop/contract/orders/status';
import { type TableColumnsType } from 'antd';
import { useState } from 'react';
import { Page } from '../../components/Page';
import { ChoiceFilter, FilterBar, SearchFilter } from '../../components/FilterBar';
import { PagedTable } from '../../components/PagedTable';
import { OpenLink, useOpenRow } from '../../components/OpenLink';
import { formatDay, formatSiteTime, useSite } from '../../services/site';
import { eventNames, OrderStatusLabel } from './labels';
import { OrderDrawer } from './OrderDrawer';

const columns: TableColumnsType<OrderSummary> = [
  { title: 'Order', render: (_, { id, number }) => <OpenLink id={id}>{number}</OpenLink> },
  { title: 'Placed', render: (_, order) => formatSiteTime(order.createdAt, order) },
  { title: 'For', render: (_, { address }) => address?.name ?? 'Deleted account' },
  {
    title: 'Gifts',
    render: (_, { lines }) => `${lines[0]?.title}${lines.length > 1 ? ` and ${lines.length - 1} more` : ''}`,
  },
  { title: 'Total', align: 'right', render: (_, order) => formatMoney(order.total, order) },
  { title: 'Promised by', dataIndex: 'promisedTo', render: formatDay },
  { title: 'Status', render: (_, { status }) => <OrderStatusLabel status={status} /> },
];

export default function Orders() {
  const [status, setStatus] = useState<OrderStatus>();
  const [q, setQuery] = useState('');
  const { openId, open, close } = useOpenRow();
  return (
    <Page title="Orders">
      <FilterBar>
        <SearchFilter placeholder="Order number, tracking number or email" onSearch={setQuery} />
        <ChoiceFilter
          aria-label="Status"
          placeholder="Any status"
          options={orderStatuses.map((value) => ({ value, label: eventNames[value] }))}
          onChange={setStatus}
        />
      </FilterBar>
      <PagedTable
        path="/admin/orders"
        filters={{ site: useSite().id, status, q: q || undefined }}
        columns={columns}
        emptyText="No orders here"
        onOpen={open}
      />
      <OrderDrawer orderId={openId} onClose={close} />
    </Page>
  );
}
