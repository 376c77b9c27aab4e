import { christmasCollections, occasions, recipients } from '@giftshop/contract/catalog/vocabulary';
import { productLimits } from '@giftshop/contract/products/limits';
import { space } from '@giftshop/contract/tokens/scale';
import { Col, Form, Input, Row, Select, Switch } from 'antd';
import { requiredText } from '../../components/FormDialog';
import { optionsOf } from '../../services/labels';
import { useCategoryOptions } from '../../services/site';

const byLabel = { optionFilterProp: 'label' };

export function Details({ siteId, handle }: { siteId: string; handle?: string }) {
  const categories = useCategoryOptions(siteId);
  const halves = [
    <Form.Item
      key="categories"
      name="categoryIds"
      label="Categories"
      rules={[{ required: true, message: 'Choose a category' }]}
    >
      <Select mode="multiple" showSearch={byLabel} options={categories} />
    </Form.Item>,
    <Form.Item key="occasions" name="occasionTags" label="Occasions">
      <Select mode="multiple" showSearch={byLabel} options={optionsOf(occasions)} />
    </Form.Item>,
    <Form.Item key="recipients" name="recipientTags" label="Recipients">
      <Select mode="multiple" showSearch={byLabel} options={optionsOf(recipients)} />
    </Form.Item>,
    <Form.Item key="collection" name="christmasCollection" label="Christmas collection">
      <Select allowClear options={optionsOf(christmasCollections)} />
    </Form.Item>,
    <Form.Item key="type" name="shape" label="Type">
      <Input placeholder="mug" maxLength={productLimits.line} />
    </Form.Item>,
    <Form.Item key="tags" name="tags" label="Search words">
      <Select mode="tags" tokenSeparators={[',']} notFoundContent={null} />
    </Form.Item>,
  ];
  return (
    <Row gutter={space.md}>
      <Col span={21}>
        <Form.Item
          name="title"
          label="Title"
          rules={requiredText}
          extra={handle && `Handle for imports: ${handle}`}
        >
          <Input maxLength={productLimits.line} />
        </Form.Item>
      </Col>
      <Col span={3}>
        <Form.Item name="active" label="Active">
          <Switch />
        </Form.Item>
      </Col>
      <Col span={24}>
        <Form.Item name="description" label="Description">
          <Input.TextArea autoSize={{ minRows: 3, maxRows: 12 }} maxLength={productLimits.description} />
        </Form.Item>
      </Col>
      {halves.map((item) => (
        <Col key={item.key} span={12}>
          {item}
        </Col>
      ))}
    </Row>
  );
}
