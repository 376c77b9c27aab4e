import type { ThreadSummary } from '@giftshop/contract/support/schemas';
import { Card, Drawer, Select, Typography } from 'antd';
import { useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { formatSiteTime, useSite } from '../../services/site';
import { statuses, ThreadStatusLabel, topics } from './labels';
import { ThreadDetail } from './ThreadDetail';

const filters = Object.entries(statuses).map(([value, { label }]) => ({ value, label }));

export default function Support() {
  const site = useSite();
  const [status, setStatus] = useState<string | undefined>('open');
  const [search, setSearch] = useSearchParams();
  const openId = search.get('id');
  return (
    <Page title="Support" hint="Threads that need a reply are listed longest-waiting first.">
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
      <PagedTable<ThreadSummary>
        path="/admin/support/threads"
        filters={{ site: site.id, status }}
        emptyText="No threads here"
        onOpen={({ id }) => setSearch({ id })}
        columns={[
          {
            title: 'Topic',
            render: (_, row) => (
              <Link to={`?id=${row.id}`} onClick={(event) => event.stopPropagation()}>
                {topics[row.topic]}
              </Link>
            ),
          },
          { title: 'Shopper', dataIndex: 'email' },
          { title: 'Order', dataIndex: 'orderNumber' },
          {
            title: 'Latest message',
            render: (_, row) => (
              <Typography.Text ellipsis style={{ maxWidth: 320 }}>
                {row.preview}
              </Typography.Text>
            ),
          },
          { title: 'Updated', render: (_, row) => formatSiteTime(row.updatedAt, site) },
          { title: 'Status', render: (_, row) => <ThreadStatusLabel status={row.status} /> },
        ]}
      />
      <Drawer title="Support thread" size={560} open={!!openId} onClose={() => setSearch({})}>
        {openId && <ThreadDetail key={openId} id={openId} />}
      </Drawer>
    </Page>
  );
}
