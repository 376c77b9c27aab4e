import { wallClock } from '@giftshop/contract/calendar/site-time';
import { occasions } from '@giftshop/contract/catalog/vocabulary';
import type { Page } from '@giftshop/contract/http/schemas';
import {
  campaignDraftSchema,
  maxBodyLength,
  maxTitleLength,
  type Campaign,
  type CampaignDraft,
  type CampaignPreview,
} from '@giftshop/contract/notifications/campaigns';
import { consentWording } from '@giftshop/contract/notifications/consent';
import type { Promotion } from '@giftshop/contract/promotions/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Alert, Button, Drawer, Flex, Form, Input, Popconfirm, Radio, Select, type FormRule } from 'antd';
import { useEffect, useState } from 'react';
import { api, shopNow } from '../../services/api';
import { useChange, useRead } from '../../services/hooks';
import { optionsOf } from '../../services/labels';
import { useSite } from '../../services/site';
import { useLeave, useUnsavedChanges } from '../../services/unsaved';
import { Audience } from './Audience';
import { PhonePreview } from './PhonePreview';

type Values = Partial<Omit<CampaignDraft, 'siteId'>>;

const { shape } = campaignDraftSchema;
const typingPauseMs = 400;

const rulesOf = (field: keyof Values): FormRule[] => [
  {
    async validator(_rule, value) {
      const { error } = shape[field].safeParse(value || undefined);
      if (error) throw new Error(error.issues[0]?.message);
    },
  },
];

/** Staff paste links from the shop's address bar. */
const withoutOrigin = (link: string) =>
  link.startsWith(`${location.origin}/`) ? link.slice(location.origin.length) : link;

function draftOf(siteId: string, values: Values) {
  const filled = Object.fromEntries(Object.entries(values).filter(([, value]) => value));
  return campaignDraftSchema.safeParse({ ...filled, siteId }).data;
}

/** The server's view of the draft, asked for once typing pauses. */
function usePreview(draft: CampaignDraft | undefined) {
  const typed = JSON.stringify(draft);
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  return useQuery({
    queryKey: ['campaign preview', settled],
    queryFn: async ({ signal }) =>
      (await api.post<CampaignPreview>('/admin/campaigns/preview', JSON.parse(settled), { signal })).data,
    enabled: !!settled,
    placeholderData: keepPreviousData,
  });
}

export function NewCampaign({ onClose }: { onClose(created?: Campaign): void }) {
  const site = useSite();
  const leave = useLeave();
  const setUnsaved = useUnsavedChanges();
  const [form] = Form.useForm<Values>();
  const values: Values = Form.useWatch([], form) ?? {};
  const draft = draftOf(site.id, values);
  const preview = usePreview(draft);
  const promotions = useRead<Page<Promotion>>('/admin/promotions', { site: site.id, pageSize: 100 });
  const test = useChange(
    (email: string) => api.post('/admin/campaigns/test', { draft, email }),
    'The test is in that inbox.',
  );
  const send = useChange(async () => onClose((await api.post<Campaign>('/admin/campaigns', draft)).data));

  const goesOut = wallClock(preview.data ? new Date(preview.data.sendAt) : shopNow(), site.timeZone);
  const waits = goesOut > wallClock(shopNow(), site.timeZone);
  const action = waits || values.sendAt ? 'Schedule' : 'Send now';
  const isReady = !!draft && preview.isSuccess;

  const footer = (
    <Flex justify="space-between" gap={space.md}>
      <Input.Search
        type="email"
        aria-label="Test address"
        placeholder="Email of your own shopper account"
        enterButton={<Button>Send a test</Button>}
        disabled={!isReady}
        loading={test.isPending}
        onSearch={(email) => test.mutate(email)}
        style={{ maxWidth: 400 }}
      />
      <Popconfirm
        title="What has been sent cannot be taken back."
        okText="Confirm"
        placement="topRight"
        disabled={!isReady}
        onConfirm={() => send.mutate()}
      >
        <Button type="primary" disabled={!isReady} loading={send.isPending}>
          {action}
        </Button>
      </Popconfirm>
    </Flex>
  );

  return (
    <Drawer open title="New campaign" size={920} onClose={() => leave(onClose)} footer={footer}>
      <Flex gap={space.lg} wrap>
        <Form
          form={form}
          layout="vertical"
          requiredMark={false}
          initialValues={{ kind: 'offers' }}
          onValuesChange={() => setUnsaved(true)}
          style={{ flex: '1 1 380px', minWidth: 0 }}
        >
          <Form.Item name="kind" label="For shoppers who have switched on">
            <Radio.Group
              options={shape.kind
                .unwrap()
                .options.map((value) => ({ value, label: consentWording.en[value].label }))}
            />
          </Form.Item>
          <Form.Item name="title" label="Title" rules={rulesOf('title')}>
            <Input
              lang={site.language}
              placeholder={`In ${site.language === 'de' ? 'German' : 'English'}`}
              count={{ show: true, max: maxTitleLength }}
            />
          </Form.Item>
          <Form.Item name="body" label="Message" rules={rulesOf('body')}>
            <Input.TextArea lang={site.language} rows={3} count={{ show: true, max: maxBodyLength }} />
          </Form.Item>
          {values.kind === 'offers' && (
            <Form.Item
              name="promotionId"
              label="Promotion"
              extra="Gives the picture, the link and the end. A shopper hears of a promotion once."
              preserve={false}
            >
              <Select
                allowClear
                placeholder="None"
                showSearch={{ optionFilterProp: 'label' }}
                notFoundContent={promotions.error?.message}
                options={promotions.data?.items.map(({ id, name, percentOff, audience, state }) => ({
                  value: id,
                  label: [name, `${percentOff}%`, audience === 'offers' && 'exclusive', state]
                    .filter(Boolean)
                    .join(' · '),
                }))}
              />
            </Form.Item>
          )}
          <Flex gap={space.md}>
            <Form.Item
              name="link"
              label="Link"
              extra="A page of the shop"
              normalize={withoutOrigin}
              rules={rulesOf('link')}
              style={{ flex: 1, minWidth: 0 }}
            >
              <Input placeholder={preview.data?.content.link ?? '/deals'} />
            </Form.Item>
            <Form.Item
              name="occasion"
              label="Occasion"
              extra="Skips those who muted it"
              style={{ width: 180 }}
            >
              <Select allowClear placeholder="None" options={optionsOf(occasions)} />
            </Form.Item>
          </Flex>
          <Form.Item
            name="sendAt"
            label="Send at"
            extra={`${site.timeZone}. Empty means now. From 21:00 to 08:00, and before its promotion, it waits.`}
            rules={rulesOf('sendAt')}
          >
            <Input type="datetime-local" style={{ width: 240 }} />
          </Form.Item>
        </Form>
        <Flex vertical gap={space.md} style={{ width: 344 }}>
          <PhonePreview
            time={goesOut.slice(11)}
            content={{
              title: values.title || 'Title',
              body: values.body || 'Your message',
              imageUrl: preview.data?.content.imageUrl ?? null,
            }}
          />
          {draft && preview.error && <Alert type="error" showIcon title={preview.error.message} />}
          {draft && preview.data && <Audience preview={preview.data} />}
        </Flex>
      </Flex>
    </Drawer>
  );
}
