import type { Site } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Card, Flex, Form, Input, InputNumber, Select } from 'antd';
import { Plus } from 'lucide-react';
import { MoneyInput } from '../../components/MoneyInput';
import { RowButtons } from '../../components/RowButtons';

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
        {(rows, list) => (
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
                <RowButtons index={name} count={rows.length} list={list} />
              </Flex>
            ))}
            <Button icon={<Plus size={16} />} onClick={() => list.add(newMethod())}>
              Add a method
            </Button>
          </>
        )}
      </Form.List>
    </Card>
  );
}
