import {
  promiseRecordDays,
  type ProductionSummary,
  type QueuedOrder,
  type Risk,
} from '@giftshop/contract/production/schemas';
import { Tag, type TableColumnsType } from 'antd';
import { Figures } from '../../components/Figures';
import { Loaded } from '../../components/Loaded';
import { OpenLink, useOpenRow } from '../../components/OpenLink';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { useRead } from '../../services/hooks';
import { formatDay, useSite } from '../../services/site';
import { OrderDrawer } from '../orders/OrderDrawer';

const risks: Record<Risk, { label: string; color: string }> = {
  late: { label: 'Late', color: 'red' },
  atRisk: { label: 'At risk', color: 'orange' },
  onTime: { label: 'On time', color: 'green' },
};

const columns: TableColumnsType<QueuedOrder> = [
  { title: 'Risk', render: (_, { risk }) => <Tag color={risks[risk].color}>{risks[risk].label}</Tag> },
  { title: 'Ship by', dataIndex: 'shipBy', render: formatDay },
  { title: 'Order', render: (_, { id, number }) => <OpenLink id={id}>{number}</OpenLink> },
  { title: 'First item', dataIndex: 'firstTitle' },
  { title: 'Pieces', dataIndex: 'pieces', align: 'right' },
  { title: 'Days to make', dataIndex: 'productionDays', align: 'right' },
  { title: 'Work', render: (_, { status }) => (status === 'paid' ? 'Not started' : 'Started') },
  { title: 'Method', dataIndex: 'shippingMethodName' },
  { title: 'Promised by', dataIndex: 'promisedTo', render: formatDay },
];

const figuresOf = ({ late, atRisk, overdueInTransit, delivered, deliveredAsPromised }: ProductionSummary) => [
  { title: 'Late', value: late, note: 'Should have shipped' },
  { title: 'At risk', value: atRisk, note: 'Due today, or not started in time' },
  { title: 'Overdue in transit', value: overdueInTransit, note: 'Shipped, and past the promise' },
  {
    title: 'Delivered as promised',
    value: delivered > 0 ? `${Math.floor((deliveredAsPromised / delivered) * 100)}%` : 'None yet',
    note: `${deliveredAsPromised} of ${delivered} in ${promiseRecordDays} days`,
  },
];

export default function Production() {
  const filters = { site: useSite().id };
  const summary = useRead<ProductionSummary>('/admin/production/summary', filters);
  const { openId, open, close } = useOpenRow();
  return (
    <Page
      title="Production"
      hint="Paid orders by the day that each must ship, with late and at-risk ones on top."
    >
      <Loaded query={summary}>{(figures) => <Figures figures={figuresOf(figures)} />}</Loaded>
      <PagedTable
        path="/admin/production/queue"
        filters={filters}
        columns={columns}
        emptyText="Nothing to make"
        onOpen={open}
      />
      <OrderDrawer orderId={openId} onClose={close} />
    </Page>
  );
}
