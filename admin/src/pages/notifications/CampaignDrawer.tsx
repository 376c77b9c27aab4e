import { wallClock } from '@giftshop/contract/calendar/site-time';
import type { Campaign } from '@giftshop/contract/notifications/campaigns';
import { consentWording } from '@giftshop/contract/notifications/consent';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Drawer, Flex, Popconfirm, Tag } from 'antd';
import { useEffect } from 'react';
import { Facts } from '../../components/Facts';
import { Figures } from '../../components/Figures';
import { Loaded } from '../../components/Loaded';
import { api } from '../../services/api';
import { useChange, useRead } from '../../services/hooks';
import { labelOf } from '../../services/labels';
import { formatSiteTime, useSite } from '../../services/site';
import { PhonePreview } from './PhonePreview';
import { nameOf, shareOf, states } from './wording';

function Report({ campaign }: { campaign: Campaign }) {
  const site = useSite();
  const { content, state, kind, promotionName, occasion, sendAt, endsAt } = campaign;
  const { sent, opened, ordered, optedOut } = campaign.figures;
  const facts = {
    State: <Tag color={states[state].color}>{states[state].label}</Tag>,
    Switch: consentWording.en[kind].label,
    Promotion: promotionName,
    Occasion: occasion && labelOf(occasion),
    Link: content?.link,
    Words: !content && 'Each shopper is told of a gift of their own.',
    From: formatSiteTime(sendAt, site),
    Until: `${formatSiteTime(endsAt, site)}, for shoppers who were at their limit or switch on later`,
  };
  return (
    <Flex vertical gap={space.lg}>
      <Figures
        figures={[
          { title: 'Sent', value: sent, note: 'inboxes' },
          { title: 'Opened', value: opened, note: shareOf(opened, sent) },
          { title: 'Ordered', value: ordered, note: 'within 7 days of opening' },
          { title: 'Opted out', value: optedOut, note: shareOf(optedOut, sent) },
        ]}
      />
      <Flex gap={space.lg} wrap>
        <div style={{ flex: '1 1 380px' }}>
          <Facts facts={facts} />
        </div>
        {content && (
          <PhonePreview content={content} time={wallClock(new Date(sendAt), site.timeZone).slice(11)} />
        )}
      </Flex>
    </Flex>
  );
}

export function CampaignDrawer({ id, onClose }: { id: string; onClose(): void }) {
  const query = useRead<Campaign>(`/admin/campaigns/${id}`);
  const cancel = useChange(() => api.post(`/admin/campaigns/${id}/cancel`), 'The campaign is cancelled.');
  const { data: campaign, refetch } = query;
  const state = campaign?.state;
  useEffect(() => {
    if (state !== 'sending') return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), 1000);
    return () => clearInterval(timer);
  }, [state, refetch]);

  const cancelButton = state && state !== 'finished' && state !== 'cancelled' && (
    <Popconfirm
      title="Send no more of it?"
      description="What has arrived stays in the inbox."
      okText="Stop it"
      cancelText="Keep it"
      onConfirm={() => cancel.mutate()}
    >
      <Button danger loading={cancel.isPending}>
        Cancel campaign
      </Button>
    </Popconfirm>
  );
  return (
    <Drawer
      open
      title={campaign ? nameOf(campaign) : 'Campaign'}
      size={920}
      extra={cancelButton}
      onClose={onClose}
    >
      <Loaded query={query}>{(loaded) => <Report campaign={loaded} />}</Loaded>
    </Drawer>
  );
}
