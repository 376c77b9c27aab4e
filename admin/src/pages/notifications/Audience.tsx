import type { CampaignPreview } from '@giftshop/contract/notifications/campaigns';
import { Card, Statistic, Typography } from 'antd';
import { formatSiteTime, useSite } from '../../services/site';
import { formatCount } from './wording';

export function Audience({ preview: { audience, sendAt, endsAt } }: { preview: CampaignPreview }) {
  const site = useSite();
  const others = [
    [
      audience.capped,
      `at their daily or weekly limit: they get it on their next free day before ${formatSiteTime(endsAt, site)}`,
    ],
    [audience.told, 'told of this offer already: they will not get it again'],
    [audience.muted, 'muted this occasion'],
  ] as const;
  return (
    <Card size="small" role="status">
      <Statistic
        title={`Audience on ${formatSiteTime(sendAt, site)}`}
        value={audience.reachable}
        suffix={audience.reachable === 1 ? 'shopper' : 'shoppers'}
      />
      {others.map(
        ([count, why]) =>
          count > 0 && (
            <Typography.Paragraph key={why} type="secondary" style={{ margin: 0 }}>
              {formatCount(count)} more {why}.
            </Typography.Paragraph>
          ),
      )}
    </Card>
  );
}
