import type { ThreadSummary } from '@giftshop/contract/support/schemas';
import { Typography } from 'antd';
import { Page } from '../../components/Page';
import { WorkQueue } from '../../components/WorkQueue';
import { formatSiteTime, useSite } from '../../services/site';
import { statuses, ThreadStatusLabel, topics } from './labels';
import { ThreadDetail } from './ThreadDetail';

export default function Support() {
  const site = useSite();
  return (
    <Page title="Support" hint="Threads that need a reply are listed longest-waiting first.">
      <WorkQueue<ThreadSummary>
        path="/admin/support/threads"
        statuses={statuses}
        emptyText="No threads here"
        drawerTitle="Support thread"
        Detail={ThreadDetail}
        link={{ title: 'Topic', text: (row) => topics[row.topic] }}
        columns={[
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
    </Page>
  );
}
