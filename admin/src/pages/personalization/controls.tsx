import { space } from '@giftshop/contract/tokens/scale';
import { AutoComplete, Flex, InputNumber, Select, Typography } from 'antd';
import type { ReactNode } from 'react';

const narrow = 104;
const wide = 2 * narrow + space.sm;

export const asOptions = (values: readonly string[]) => values.map((value) => ({ value }));

export function Labelled({ label, error, children }: { label: string; error?: string; children: ReactNode }) {
  return (
    <Flex vertical gap={space.xxs} style={{ maxWidth: wide }}>
      <Flex vertical gap={space.xxs} component="label">
        <Typography.Text type="secondary">{label}</Typography.Text>
        {children}
      </Flex>
      {error && <Typography.Text type="danger">{error}</Typography.Text>}
    </Flex>
  );
}

type KeysOf<Item, Value> = {
  [Key in keyof Item]-?: NonNullable<Item[Key]> extends Value ? Key : never;
}[keyof Item];

/** Labelled inputs for the properties of one object. Emptying an `optional` one removes the property. */
export function controlsFor<Item extends object>(item: Item, onChange: (item: Item) => void) {
  const set = (key: keyof Item, value: unknown) => onChange({ ...item, [key]: value });
  return {
    number: (key: KeysOf<Item, number>, label: string, { min = -1000, step = 1, optional = false } = {}) => (
      <Labelled label={label}>
        <InputNumber
          value={item[key] as number | undefined}
          min={min}
          step={step}
          placeholder={optional ? 'Default' : undefined}
          style={{ width: narrow }}
          onChange={(value) => (value !== null || optional) && set(key, value ?? undefined)}
        />
      </Labelled>
    ),
    choice: (key: KeysOf<Item, string>, label: string, values: readonly string[]) => (
      <Labelled label={label}>
        <Select
          value={(item[key] as string | undefined) ?? values[0]}
          options={asOptions(values)}
          style={{ width: narrow }}
          onChange={(value) => set(key, value)}
        />
      </Labelled>
    ),
    template: (
      key: KeysOf<Item, string>,
      label: string,
      suggestions: readonly string[],
      placeholder?: string,
    ) => (
      <Labelled label={label}>
        <AutoComplete
          value={(item[key] as string | undefined) ?? ''}
          options={asOptions(suggestions)}
          placeholder={placeholder}
          style={{ width: wide }}
          onChange={(value: string) => set(key, value || (placeholder ? undefined : ''))}
        />
      </Labelled>
    ),
  };
}
