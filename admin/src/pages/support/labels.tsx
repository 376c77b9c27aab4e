import type { SupportTopic, ThreadStatus } from '@giftshop/contract/support/limits';
import { Tag } from 'antd';

export const topics: Record<SupportTopic, string> = {
  order: 'Order or delivery',
  customDesign: 'Custom design',
  returns: 'Return or exchange',
  payment: 'Payment',
  other: 'Something else',
};

export const statuses: Record<ThreadStatus, { label: string; color: string }> = {
  open: { label: 'Needs a reply', color: 'gold' },
  answered: { label: 'Answered', color: 'green' },
  closed: { label: 'Closed', color: 'default' },
};

export const ThreadStatusLabel = ({ status }: { status: ThreadStatus }) => (
  <Tag color={statuses[status].color}>{statuses[status].label}</Tag>
);
