import { formatMoney } from '@giftshop/contract/money/format';
import type { PromotionQuery, PromotionReport, PromotionState } from '@giftshop/contract/promotions/schemas';
import { Button, Popconfirm, Segmented, Tag, Typography, type TableColumnsType } from 'antd';
import { useState } from 'react';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { api } from '../../services/api';
import { useChange } from '../../services/hooks';
import { useSite } from '../../services/site';
import { NewPromotion } from './NewPromotion';
import { audienceNames, formatPeriod } from './wording';

const states: Record<PromotionState, { label: string; color?: string }> = {
  live: { label: 'Live', color: 'green' },
  scheduled: { label: 'Scheduled', color: 'blue' },
  ended: { label: 'Ended' },
  cancelled: { label: 'Cancelled' },
};

export default function Promotions() {
  const site = useSite();
  const [show, setShow] = useState<PromotionQuery['show']>('current');
  const [adding, setAdding] = useState(false);
  const end = useChange((id: string) => api.post(`/admin/promotions/${id}/end`), 'The promotion is over.');
  const money = (amount: number) => formatMoney(amount, site);

  const columns: TableColumnsType<PromotionReport> = [
    {
      title: 'Promotion',
      render: (_, { name, audience }) => (
        <>
          <div>{name}</div>
          <Typography.Text type="secondary">{audienceNames[audience]}</Typography.Text>
        </>
      ),
    },
    { title: 'Off', render: (_, { percentOff }) => `${percentOff}%` },
    {
      title: 'State',
      render: (_, { state }) => <Tag color={states[state].color}>{states[state].label}</Tag>,
    },
    { title: 'Runs', render: (_, promotion) => formatPeriod(promotion, site) },
    { title: 'Products', align: 'right', render: (_, { productCount }) => productCount.toLocaleString('en') },
    { title: 'Orders', align: 'right', dataIndex: 'orders' },
    { title: 'Pieces', align: 'right', dataIndex: 'units' },
    { title: 'Sold for', align: 'right', dataIndex: 'revenue', render: money },
    { title: 'Given off', align: 'right', dataIndex: 'discount', render: money },
    {
      hidden: show === 'past',
      render: (_, { id, state }) => (
        <Popconfirm
          title="Stop this promotion for good?"
          okText="Stop it"
          cancelText="Keep it"
          onConfirm={() => end.mutate(id)}
        >
          <Button size="small" danger>
            {state === 'live' ? 'End now' : 'Cancel'}
          </Button>
        </Popconfirm>
      ),
    },
  ];

  return (
    <Page
      title="Promotions"
      hint={`Promotions never stack: a shopper gets the best one. Times are ${site.timeZone}.`}
      actions={
        <>
          <Segmented
            value={show}
            onChange={setShow}
            options={[
              { value: 'current', label: 'Live and scheduled' },
              { value: 'past', label: 'Past' },
            ]}
          />
          <Button type="primary" onClick={() => setAdding(true)}>
            New promotion
          </Button>
        </>
      }
    >
      <PagedTable
        path="/admin/promotions"
        filters={{ site: site.id, show }}
        columns={columns}
        emptyText="No promotions"
      />
      {adding && <NewPromotion onClose={() => setAdding(false)} />}
    </Page>
  );
}
