import type { Campaign, CampaignQuery } from '@giftshop/contract/notifications/campaigns';
import { useQueryClient } from '@tanstack/react-query';
import { Button, Segmented, Tag, Typography, type TableColumnsType } from 'antd';
import { useState } from 'react';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { formatSiteTime, useSite } from '../../services/site';
import { CampaignDrawer } from './CampaignDrawer';
import { NewCampaign } from './NewCampaign';
import { formatCount, nameOf, states } from './wording';

const path = '/admin/campaigns';
const figureTitles = [
  ['sent', 'Sent'],
  ['opened', 'Opened'],
  ['ordered', 'Ordered'],
  ['optedOut', 'Opted out'],
] as const;

export default function Campaigns() {
  const site = useSite();
  const queryClient = useQueryClient();
  const [by, setBy] = useState<CampaignQuery['by']>('staff');
  const [writing, setWriting] = useState(false);
  const [openId, setOpenId] = useState<string>();

  const columns: TableColumnsType<Campaign> = [
    {
      title: 'Campaign',
      render: (_, campaign) => (
        <>
          <Button type="link" size="small" style={{ padding: 0 }}>
            {nameOf(campaign)}
          </Button>
          <Typography.Paragraph type="secondary" ellipsis style={{ maxWidth: 360, margin: 0 }}>
            {campaign.promotionName ?? campaign.content?.body}
          </Typography.Paragraph>
        </>
      ),
    },
    {
      title: 'State',
      render: (_, { state }) => <Tag color={states[state].color}>{states[state].label}</Tag>,
    },
    { title: 'From', render: (_, { sendAt }) => formatSiteTime(sendAt, site) },
    ...figureTitles.map(([figure, title]) => ({
      title,
      align: 'right' as const,
      dataIndex: ['figures', figure],
      render: formatCount,
    })),
  ];

  function closeWriting(created?: Campaign) {
    setWriting(false);
    setOpenId(created?.id);
    if (created) setBy('staff');
  }

  function closeReport() {
    setOpenId(undefined);
    void queryClient.invalidateQueries({ queryKey: [path] });
  }

  return (
    <Page
      title="Campaigns"
      hint={`A shopper gets at most one a day and three a week, and none from 21:00 to 08:00. Times are ${site.timeZone}.`}
      actions={
        <>
          <Segmented
            value={by}
            onChange={setBy}
            options={[
              { value: 'staff', label: 'By staff' },
              { value: 'shop', label: 'Automatic' },
            ]}
          />
          <Button type="primary" onClick={() => setWriting(true)}>
            New campaign
          </Button>
        </>
      }
    >
      <PagedTable
        path={path}
        filters={{ site: site.id, by }}
        columns={columns}
        emptyText="No campaigns yet"
        onOpen={({ id }) => setOpenId(id)}
      />
      {writing && <NewCampaign onClose={closeWriting} />}
      {openId && <CampaignDrawer id={openId} onClose={closeReport} />}
    </Page>
  );
}
