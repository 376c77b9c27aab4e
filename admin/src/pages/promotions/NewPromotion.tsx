import { siteDate } from '@giftshop/contract/calendar/site-time';
import type { PromotionDraft, PromotionPreview } from '@giftshop/contract/promotions/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useMutation } from '@tanstack/react-query';
import { Alert, Button, Drawer, Flex, Form, Input, InputNumber, Radio } from 'antd';
import { api, shopNow } from '../../services/api';
import { useChange } from '../../services/hooks';
import { useSite } from '../../services/site';
import { useLeave, useUnsavedChanges } from '../../services/unsaved';
import { PriceCheck } from './PriceCheck';
import { ProductChoice, selectionOf, type ProductChoiceValues } from './ProductChoice';
import { audienceNames } from './wording';

type Values = Omit<PromotionDraft, 'siteId' | 'products'> & ProductChoiceValues;

const required = [{ required: true }];

export function NewPromotion({ onClose }: { onClose(): void }) {
  const site = useSite();
  const [form] = Form.useForm<Values>();
  const leave = useLeave();
  const setUnsaved = useUnsavedChanges();
  const check = useMutation({
    mutationFn: async (draft: PromotionDraft) =>
      (await api.post<PromotionPreview>('/admin/promotions/preview', draft)).data,
  });
  const schedule = useChange(
    (draft: PromotionDraft) => api.post('/admin/promotions', draft).then(onClose),
    'The promotion is scheduled.',
  );
  const initialValues = {
    audience: 'everyone',
    firstDay: siteDate(shopNow(), site.timeZone),
    startTime: '00:00',
    choose: 'matching',
  };

  return (
    <Drawer
      open
      title="New promotion"
      size={760}
      onClose={() => leave(onClose)}
      footer={
        <Flex justify="end" gap={space.xs}>
          <Button
            type={check.isSuccess ? 'default' : 'primary'}
            loading={check.isPending}
            onClick={form.submit}
          >
            Check prices
          </Button>
          <Button
            type="primary"
            disabled={!check.isSuccess}
            loading={schedule.isPending}
            onClick={() => check.variables && schedule.mutate(check.variables)}
          >
            Schedule
          </Button>
        </Flex>
      }
    >
      <Form
        form={form}
        layout="vertical"
        requiredMark={false}
        initialValues={initialValues}
        onValuesChange={() => {
          setUnsaved(true);
          check.reset();
        }}
        onFinish={(values) => check.mutate({ ...values, siteId: site.id, products: selectionOf(values) })}
      >
        <Flex gap={space.md}>
          <Form.Item
            name="name"
            label="Name"
            extra="In the site's language: offers may show it"
            rules={required}
            style={{ flex: 1 }}
          >
            <Input />
          </Form.Item>
          <Form.Item name="percentOff" label="Percent off" rules={required}>
            <InputNumber suffix="%" controls={false} />
          </Form.Item>
        </Flex>
        <Flex gap={space.md} wrap>
          <Form.Item name="firstDay" label="First day" rules={required}>
            <Input type="date" />
          </Form.Item>
          <Form.Item name="startTime" label="From" rules={required}>
            <Input type="time" />
          </Form.Item>
          <Form.Item
            name="lastDay"
            label="Last day"
            extra={`Until midnight, ${site.timeZone}`}
            rules={required}
          >
            <Input type="date" />
          </Form.Item>
        </Flex>
        <Form.Item name="audience" label="For">
          <Radio.Group options={Object.entries(audienceNames).map(([value, label]) => ({ value, label }))} />
        </Form.Item>
        <ProductChoice />
      </Form>
      <div
        key={check.status}
        ref={(result) =>
          void (check.data || check.error ? result?.scrollIntoView({ block: 'nearest' }) : null)
        }
      >
        {check.error && <Alert type="error" showIcon title={check.error.message} />}
        {check.data && <PriceCheck preview={check.data} percentOff={check.variables.percentOff} />}
      </div>
    </Drawer>
  );
}
