import { formatMoney } from '@giftshop/contract/money/format';
import type { StaffReturnSummary } from '@giftshop/contract/returns/schemas';
import { Card, Drawer, Select } from 'antd';
import { useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { formatSiteTime, useSite } from '../../services/site';
import { reasonOf, ReturnStatusLabel, statuses, wishOf } from './labels';
import { ReturnDetail } from './ReturnDetail';

const filters = [
  { value: 'open', label: 'All open' },
  ...Object.entries(statuses).map(([value, { label }]) => ({ value, label })),
];

export default function Returns() {
  const site = useSite();
  const [status, setStatus] = useState<string | undefined>('open');
  const [search, setSearch] = useSearchParams();
  const openId = search.get('id');
  return (
    <Page title="Returns" hint="Open requests are listed longest-waiting first.">
      <Card size="small">
        <Select
          aria-label="Status"
          placeholder="Any status"
          allowClear
          style={{ width: 220 }}
          options={filters}
          value={status}
          onChange={setStatus}
        />
      </Card>
      <PagedTable<StaffReturnSummary>
        path="/admin/returns"
        filters={{ site: site.id, status }}
        emptyText="No requests here"
        onOpen={({ id }) => setSearch({ id })}
        columns={[
          {
            title: 'Order',
            render: (_, row) => (
              <Link to={`?id=${row.id}`} onClick={(event) => event.stopPropagation()}>
                {row.orderNumber}
              </Link>
            ),
          },
          { title: 'Asked', render: (_, row) => formatSiteTime(row.createdAt, site) },
          { title: 'Shopper', render: (_, row) => row.email ?? 'Deleted account' },
          { title: 'Wants', render: (_, row) => wishOf(row) },
          { title: 'Reason', render: (_, row) => reasonOf(row) },
          {
            title: 'Paid',
            align: 'right',
            render: (_, row) => formatMoney(row.amount, { ...site, currency: row.currency }),
          },
          { title: 'Status', render: (_, row) => <ReturnStatusLabel status={row.status} /> },
        ]}
      />
      <Drawer title="Return request" size={560} open={!!openId} onClose={() => setSearch({})}>
        {openId && <ReturnDetail key={openId} id={openId} />}
      </Drawer>
    </Page>
  );
}
