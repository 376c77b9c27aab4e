import type { Filters } from '@giftshop/contract/catalog/schemas';
import { christmasCollections, occasions, recipients } from '@giftshop/contract/catalog/vocabulary';
import type { PromotionDraft } from '@giftshop/contract/promotions/schemas';
import { Col, Form, Input, Radio, Row, Select } from 'antd';
import { ProductSelect } from '../../components/ProductSelect';
import { optionsOf } from '../../services/labels';
import { useCategoryOptions, useSite } from '../../services/site';

export interface ProductChoiceValues {
  choose: 'matching' | 'chosen';
  ids?: string[];
  q?: string;
  filters?: Filters;
}

export const selectionOf = ({
  choose,
  ids = [],
  q,
  filters = {},
}: ProductChoiceValues): PromotionDraft['products'] => (choose === 'chosen' ? { ids } : { q, filters });

export function ProductChoice() {
  const site = useSite();
  const categories = useCategoryOptions(site.id);
  const choose = Form.useWatch<ProductChoiceValues['choose']>('choose');
  const filters = [
    ['categories', 'Categories', categories],
    ['occasions', 'Occasions', optionsOf(occasions)],
    ['collections', 'Christmas collections', optionsOf(christmasCollections)],
    ['recipients', 'Recipients', optionsOf(recipients)],
  ] as const;

  return (
    <>
      <Form.Item name="choose" label="Products">
        <Radio.Group
          options={[
            { value: 'matching', label: 'Everything that matches now' },
            { value: 'chosen', label: 'Chosen products' },
          ]}
        />
      </Form.Item>
      {choose === 'chosen' ? (
        <Form.Item name="ids" label="Find products">
          <ProductSelect />
        </Form.Item>
      ) : (
        <Row gutter={16}>
          {filters.map(([name, label, options]) => (
            <Col key={name} span={12}>
              <Form.Item name={['filters', name]} label={label}>
                <Select
                  mode="multiple"
                  placeholder="Any"
                  options={options}
                  showSearch={{ optionFilterProp: 'label' }}
                />
              </Form.Item>
            </Col>
          ))}
          <Col span={24}>
            <Form.Item name="q" label="Search words">
              <Input placeholder="Any" />
            </Form.Item>
          </Col>
        </Row>
      )}
    </>
  );
}
