import type { Campaign, CampaignSource } from '@giftshop/contract/notifications/campaigns';

export const states: Record<Campaign['state'], { label: string; color?: string }> = {
  scheduled: { label: 'Scheduled', color: 'blue' },
  sending: { label: 'Sending', color: 'gold' },
  running: { label: 'Running', color: 'green' },
  finished: { label: 'Finished' },
  cancelled: { label: 'Cancelled' },
};

const sources: Record<CampaignSource, string> = {
  staff: 'Campaign',
  exclusiveOffer: 'Exclusive offer',
  digest: 'New products digest',
  savedOnSale: 'Saved or carted gift on sale',
  taste: 'Sale that suits the shopper',
  lastOrderDay: 'Last order day for Christmas',
};

export const nameOf = ({ source, content }: Campaign) =>
  source === 'staff' && content ? content.title : sources[source];

export const formatCount = (count: number) => count.toLocaleString('en');

export const shareOf = (count: number, sent: number) =>
  sent > 0 ? `${((100 * count) / sent).toFixed(1)}%` : '–';
