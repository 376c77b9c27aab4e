import { formatMoney } from '@giftshop/contract/money/format';
import type { StaffReturnSummary } from '@giftshop/contract/returns/schemas';
import { Page } from '../../components/Page';
import { WorkQueue } from '../../components/WorkQueue';
import { formatSiteTime, useSite } from '../../services/site';
import { reasonOf, ReturnStatusLabel, statuses, wishOf } from './labels';
import { ReturnDetail } from './ReturnDetail';

export default function Returns() {
  const site = useSite();
  return (
    <Page title="Returns" hint="Open requests are listed longest-waiting first.">
      <WorkQueue<StaffReturnSummary>
        path="/admin/returns"
        statuses={{ open: { label: 'All open' }, ...statuses }}
        emptyText="No requests here"
        drawerTitle="Return request"
        Detail={ReturnDetail}
        link={{ title: 'Order', text: (row) => row.orderNumber }}
        columns={[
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
    </Page>
  );
}
