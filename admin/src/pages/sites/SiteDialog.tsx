import type { Site } from '@giftshop/contract/sites/schemas';
import type { NewSite } from '@giftshop/contract/sites/staff-schemas';
import { Checkbox, Form, Input, Radio, Select } from 'antd';
import { FormDialog, requiredText } from '../../components/FormDialog';
import { api } from '../../services/api';

const choices = (kind: 'currency' | 'timeZone') => Intl.supportedValuesOf(kind).map((value) => ({ value }));

export function SiteDialog({ site, onClose }: { site?: Site; onClose(): void }) {
  return (
    <FormDialog<NewSite>
      title={site?.region ?? 'New site'}
      initialValues={site ?? { language: 'en', paymentsEnabled: false, euPriceRule: false }}
      save={(values) =>
        site ? api.put(`/admin/sites/${site.id}`, values) : api.post('/admin/sites', values)
      }
      onClose={onClose}
    >
      <Form.Item
        name="id"
        label="Id"
        extra="Lower case, such as gb. It cannot be changed."
        rules={requiredText}
      >
        <Input disabled={!!site} />
      </Form.Item>
      <Form.Item name="region" label="Region" extra="As shoppers see it" rules={requiredText}>
        <Input />
      </Form.Item>
      <Form.Item name="currency" label="Currency" extra="It cannot be changed." rules={requiredText}>
        <Select showSearch disabled={!!site} options={choices('currency')} />
      </Form.Item>
      <Form.Item name="language" label="Language">
        <Radio.Group
          options={[
            { value: 'en', label: 'English' },
            { value: 'de', label: 'German' },
          ]}
        />
      </Form.Item>
      <Form.Item
        name="locale"
        label="Locale"
        extra="Formats money and dates, such as en-GB"
        rules={requiredText}
      >
        <Input />
      </Form.Item>
      <Form.Item name="timeZone" label="Time zone" rules={requiredText}>
        <Select showSearch options={choices('timeZone')} />
      </Form.Item>
      <Form.Item
        name="paymentsEnabled"
        valuePropName="checked"
        extra="Set the shipping fees under Delivery first."
      >
        <Checkbox>Take orders</Checkbox>
      </Form.Item>
      <Form.Item name="euPriceRule" valuePropName="checked">
        <Checkbox>EU rule: show reductions against the lowest price of 30 days</Checkbox>
      </Form.Item>
    </FormDialog>
  );
}
