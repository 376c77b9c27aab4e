import { deliveryTermsSchema, type DeliveryTerms } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Card, DatePicker, Flex, Form, InputNumber, Select } from 'antd';
import dayjs, { type Dayjs } from 'dayjs';
import { Page } from '../../components/Page';
import { api, shopNow } from '../../services/api';
import { useChange } from '../../services/hooks';
import { useSite } from '../../services/site';
import { useUnsavedChanges } from '../../services/unsaved';
import { PromisePreview } from './PromisePreview';
import { ShippingMethods } from './ShippingMethods';

const cutOffHours = Array.from({ length: 23 }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}:00`,
}));

export default function Delivery() {
  const site = useSite();
  const [form] = Form.useForm<DeliveryTerms>();
  const draft = deliveryTermsSchema.safeParse(Form.useWatch([], form) ?? site);
  const setUnsaved = useUnsavedChanges();
  const save = useChange(
    (terms: DeliveryTerms) =>
      api.put(`/admin/sites/${site.id}/delivery`, terms).then(() => setUnsaved(false)),
    'Saved. Shoppers see the new dates now.',
  );
  return (
    <Page
      title="Delivery"
      hint={`Saving moves every date that shoppers see. Placed orders keep their promise. Times are ${site.timeZone}.`}
      actions={
        <Button type="primary" loading={save.isPending} disabled={!draft.success} onClick={form.submit}>
          Save
        </Button>
      }
    >
      <PromisePreview site={site} draft={draft} />
      <Form
        form={form}
        layout="vertical"
        initialValues={site}
        onValuesChange={() => setUnsaved(true)}
        onFinish={save.mutate}
      >
        <Flex vertical gap={space.md}>
          <Card title="Workshop">
            <Flex gap={space.xl} wrap>
              <Form.Item
                name="extraProductionDays"
                label="Extra production days"
                extra="Added to every style while busy"
              >
                <InputNumber precision={0} />
              </Form.Item>
              <Form.Item
                name="cutOffHour"
                label="Daily cut-off"
                extra="Later orders count as the next day's"
                normalize={(hour?: number) => hour ?? null}
              >
                <Select allowClear placeholder="None" options={cutOffHours} />
              </Form.Item>
              <Form.Item
                name="christmasDeadlineDay"
                label="Christmas deadline"
                extra="The day by which gifts must arrive"
              >
                <InputNumber precision={0} suffix="December" controls={false} style={{ width: 140 }} />
              </Form.Item>
            </Flex>
            <Form.Item
              name="closedDates"
              label="Closed dates"
              extra="Nothing is made or carried on these days or at weekends"
              getValueProps={(dates: string[]) => ({ value: dates.map((date) => dayjs(date)) })}
              normalize={(days: Dayjs[] | null) => (days ?? []).map((day) => day.format('YYYY-MM-DD'))}
            >
              <DatePicker multiple format="D MMM YYYY" defaultPickerValue={dayjs(shopNow())} />
            </Form.Item>
          </Card>
          <ShippingMethods site={site} />
        </Flex>
      </Form>
    </Page>
  );
}
