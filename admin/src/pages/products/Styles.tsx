import { defaultProductionDays, onlyStyleName, productLimits } from '@giftshop/contract/products/limits';
import type { StyleForm } from '@giftshop/contract/products/schemas';
import { isHonestCompareAt, maxPercentOff } from '@giftshop/contract/promotions/price';
import { space } from '@giftshop/contract/tokens/scale';
import { Alert, Button, Collapse, Flex, Form, Input, InputNumber, Switch, Typography } from 'antd';
import { ArrowUp, Trash2 } from 'lucide-react';
import { requiredText } from '../../components/FormDialog';
import { MoneyInput } from '../../components/MoneyInput';
import { Pictures } from './Pictures';

export const newStyle = (): StyleForm => ({
  styleName: onlyStyleName,
  sku: null,
  imageUrls: [],
  price: 0,
  compareAtPrice: null,
  stock: null,
  stockWas: null,
  productionDays: defaultProductionDays,
  active: true,
});

/** With more styles than this, they start folded. */
const mostUnfolded = 3;

function StyleFields({ index, style, currency }: { index: number; style: StyleForm; currency: string }) {
  const { price, compareAtPrice, active } = style;
  const priceRule = {
    required: true,
    type: 'number',
    min: active ? 1 : 0,
    message: 'Enter a price',
  } as const;
  return (
    <>
      <Flex gap={space.md}>
        <Form.Item name={[index, 'styleName']} label="Style name" rules={requiredText} style={{ flex: 2 }}>
          <Input maxLength={productLimits.line} />
        </Form.Item>
        <Form.Item name={[index, 'sku']} label="SKU" style={{ flex: 1 }}>
          <Input maxLength={productLimits.line} />
        </Form.Item>
        <Form.Item name={[index, 'active']} label="On sale">
          <Switch />
        </Form.Item>
      </Flex>
      <Flex gap={space.md} wrap>
        <Form.Item name={[index, 'price']} label="Price" rules={[priceRule]}>
          <MoneyInput currency={currency} />
        </Form.Item>
        <Form.Item name={[index, 'compareAtPrice']} label="Compare-at price">
          <MoneyInput currency={currency} />
        </Form.Item>
        <Form.Item name={[index, 'stock']} label="Stock">
          <InputNumber
            min={0}
            max={productLimits.stock}
            precision={0}
            placeholder="Made to order"
            style={{ width: 150 }}
          />
        </Form.Item>
        <Form.Item name={[index, 'productionDays']} label="Production days" rules={[{ required: true }]}>
          <InputNumber min={0} max={productLimits.productionDays} precision={0} />
        </Form.Item>
      </Flex>
      {compareAtPrice !== null && !isHonestCompareAt(price, compareAtPrice) && (
        <Alert
          type="warning"
          showIcon
          style={{ marginBottom: space.md }}
          title={`Shoppers see a compare-at price only if it is above the price, by at most ${maxPercentOff}% off.`}
        />
      )}
      <Form.Item name={[index, 'imageUrls']} label="Pictures" style={{ marginBottom: 0 }}>
        <Pictures />
      </Form.Item>
    </>
  );
}

export function Styles({ currency }: { currency: string }) {
  const form = Form.useFormInstance();
  Form.useWatch('styles', { form, preserve: true });
  return (
    <Form.List name="styles">
      {(fields, { add, move, remove }) => {
        const styles = form.getFieldValue('styles') as StyleForm[];
        return (
          <Flex vertical gap={space.sm}>
            <Typography.Title level={5}>Styles</Typography.Title>
            {fields.map(({ key, name: index }) => {
              const style = styles[index] ?? newStyle();
              const label = `${style.styleName || 'New style'}${style.active ? '' : ' (not on sale)'}`;
              const extra = (
                <Flex gap={space.xs} onClick={(event) => event.stopPropagation()}>
                  {index > 0 && (
                    <Button
                      size="small"
                      aria-label="Move up"
                      icon={<ArrowUp size={14} />}
                      onClick={() => move(index, index - 1)}
                    />
                  )}
                  {!style.id && fields.length > 1 && (
                    <Button
                      size="small"
                      aria-label="Remove style"
                      icon={<Trash2 size={14} />}
                      onClick={() => remove(index)}
                    />
                  )}
                </Flex>
              );
              const children = <StyleFields index={index} style={style} currency={currency} />;
              return (
                <Collapse
                  key={key}
                  collapsible="header"
                  defaultActiveKey={!style.id || fields.length <= mostUnfolded ? 'style' : undefined}
                  items={[{ key: 'style', label, extra, children }]}
                />
              );
            })}
            <Button
              type="dashed"
              onClick={() => {
                const { price, productionDays, imageUrls } = styles.at(-1) ?? newStyle();
                add({ ...newStyle(), styleName: '', price, productionDays, imageUrls });
              }}
            >
              Add a style
            </Button>
          </Flex>
        );
      }}
    </Form.List>
  );
}
