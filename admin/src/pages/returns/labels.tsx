import { isKnownReason, type ReturnStatus } from '@giftshop/contract/returns/rules';
import type { ReturnRequest } from '@giftshop/contract/returns/schemas';
import { Tag } from 'antd';

export const statuses: Record<ReturnStatus, { label: string; color: string }> = {
  requested: { label: 'Requested', color: 'gold' },
  approved: { label: 'Approved', color: 'blue' },
  rejected: { label: 'Rejected', color: 'default' },
  received: { label: 'Received', color: 'purple' },
  refunded: { label: 'Refunded', color: 'green' },
  exchangeShipped: { label: 'Replacement shipped', color: 'green' },
};

export const ReturnStatusLabel = ({ status }: { status: ReturnStatus }) => (
  <Tag color={statuses[status].color}>{statuses[status].label}</Tag>
);

const reasons = {
  damaged: 'Arrived damaged',
  personalization: 'Personalization is wrong',
  notAsExpected: 'Not as expected',
  late: 'Arrived too late',
  changedMind: 'Changed their mind',
  other: 'Something else',
};

export const reasonOf = ({ reason }: ReturnRequest) => (isKnownReason(reason) ? reasons[reason] : reason);

export const wishOf = ({ kind, exchangeStyleName }: ReturnRequest) =>
  kind === 'exchange' ? `Exchange for ${exchangeStyleName}` : 'Return';
