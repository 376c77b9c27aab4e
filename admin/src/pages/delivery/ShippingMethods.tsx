import type { Site } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Card, Flex, Form, Input, InputNumber, Select } from 'antd';
import { ArrowUp, Plus, Trash2 } from 'lucide-react';
import { MoneyInput } from '../../components/MoneyInput';

export function ShippingMethods({ site }: { site: Site }) {
  const newMethod = () => ({
    ...site.shippingMethods[0],
    id: `method-${Date.now().toString(36)}`,
    name: '',
    freeAbove: null,
  });
  return (
    <Card title="Shipping methods" extra="The first is the default">
      <Form.List name="shippingMethods">
        {(rows, { add, remove, move }) => (
          <>
            {rows.map(({ key, name }) => (
              <Flex key={key} gap={space.sm} align="center" wrap>
                <Form.Item name={[name, 'id']} hidden>
                  <Input />
                </Form.Item>
                <Form.Item name={[name, 'name']} label="Name">
                  <Input style={{ width: 150 }} />
                </Form.Item>
                <Form.Item name={[name, 'fee']} label="Fee">
                  <MoneyInput currency={site.currency} />
                </Form.Item>
                <Form.Item name={[name, 'freeAbove']} label="Free from">
                  <MoneyInput currency={site.currency} placeholder="Never" />
                </Form.Item>
                <Form.Item name={[name, 'minDays']} label="Minimum days">
                  <InputNumber precision={0} />
                </Form.Item>
                <Form.Item name={[name, 'maxDays']} label="Maximum days">
                  <InputNumber precision={0} />
                </Form.Item>
                <Form.Item
                  name={[name, 'countries']}
                  label="Countries"
                  normalize={(codes: string[]) => codes.map((code) => code.toUpperCase())}
                >
                  <Select
                    mode="tags"
                    open={false}
                    suffixIcon={null}
                    tokenSeparators={[',', ' ']}
                    style={{ minWidth: 150 }}
                  />
                </Form.Item>
                <Button
                  aria-label="Move up"
                  icon={<ArrowUp size={16} />}
                  disabled={name === 0}
                  onClick={() => move(name, name - 1)}
                />
                <Button
                  aria-label="Remove"
                  icon={<Trash2 size={16} />}
                  disabled={rows.length === 1}
                  onClick={() => remove(name)}
                />
              </Flex>
            ))}
            <Button icon={<Plus size={16} />} onClick={() => add(newMethod())}>
              Add a method
            </Button>
          </>
        )}
      </Form.List>
    </Card>
  );
}
