import { type Field, isTyped } from '@giftshop/contract/personalization/fields';
import { standardOptions } from '@giftshop/contract/personalization/options';
import { fieldTypes } from '@giftshop/contract/personalization/schemas';
import {
  Button,
  Card,
  Checkbox,
  Dropdown,
  Flex,
  Input,
  InputNumber,
  Select,
  Table,
  type TableColumnType,
} from 'antd';
import { ArrowUp, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { asOptions } from './controls';
import { labelOf } from '../../services/labels';
import { moveUp, newField, removeAt, replaceAt } from './draft';

interface Props {
  fields: readonly Field[];
  onChange(fields: Field[]): void;
  onAdd(field: Field): void;
}

type Cell = (field: Field, change: (part: Partial<Field>) => void, name: string, index: number) => ReactNode;

export function FieldsCard({ fields, onChange, onAdd }: Props) {
  const column = (
    title: string,
    width: number | undefined,
    cell: Cell,
  ): TableColumnType<{ field: Field }> => ({
    title,
    width,
    render: (_, { field }, index) =>
      cell(
        field,
        (part) => onChange(replaceAt(fields, index, { ...field, ...part })),
        `${title} of field ${index + 1}`,
        index,
      ),
  });

  const columns = [
    column('Type', 110, ({ type }) => labelOf(type)),
    column('Id', 130, ({ id }, change, name) => (
      <Input aria-label={name} value={id} onChange={({ target }) => change({ id: target.value })} />
    )),
    column('Label', 200, ({ label }, change, name) => (
      <Input aria-label={name} value={label} onChange={({ target }) => change({ label: target.value })} />
    )),
    column('Required', 80, ({ required }, change, name) => (
      <Checkbox
        aria-label={name}
        checked={required}
        onChange={({ target }) => change({ required: target.checked })}
      />
    )),
    column(
      'Max length',
      110,
      (field, change, name) =>
        isTyped(field) && (
          <InputNumber
            aria-label={name}
            min={1}
            max={500}
            precision={0}
            value={field.maxLength}
            onChange={(maxLength) => change({ maxLength })}
          />
        ),
    ),
    column(
      'Emoji',
      64,
      (field, change, name) =>
        isTyped(field) &&
        field.type !== 'initials' &&
        field.type !== 'number' && (
          <Checkbox
            aria-label={name}
            checked={field.allowEmoji}
            onChange={({ target }) => change({ allowEmoji: target.checked })}
          />
        ),
    ),
    column(
      'Options',
      undefined,
      ({ type, options }, change, name) =>
        type !== 'photo' &&
        type !== 'date' && (
          <Select
            aria-label={name}
            mode={type === 'font' ? 'multiple' : 'tags'}
            maxTagCount={3}
            placeholder={standardOptions[type] ? 'All' : 'Free text'}
            value={options ?? []}
            options={asOptions(standardOptions[type] ?? [])}
            style={{ width: '100%', minWidth: 160 }}
            onChange={(chosen) => change({ options: chosen.length > 0 ? chosen : null })}
          />
        ),
    ),
    column('Order', 88, ({ label }, _change, _name, index) => (
      <Flex>
        <Button
          type="text"
          aria-label={`Move ${label} up`}
          icon={<ArrowUp size={16} />}
          disabled={index === 0}
          onClick={() => onChange(moveUp(fields, index))}
        />
        <Button
          type="text"
          danger
          aria-label={`Remove ${label}`}
          icon={<Trash2 size={16} />}
          onClick={() => onChange(removeAt(fields, index))}
        />
      </Flex>
    )),
  ];

  const additions = fieldTypes.map((type) => ({
    key: type,
    label: labelOf(type),
    onClick: () => onAdd(newField(type, fields)),
  }));
  return (
    <Card
      title="Fields"
      extra={
        <Dropdown menu={{ items: additions }} trigger={['click']}>
          <Button>Add field</Button>
        </Dropdown>
      }
    >
      <Table
        size="small"
        pagination={false}
        scroll={{ x: true }}
        columns={columns}
        dataSource={fields.map((field, key) => ({ field, key }))}
        locale={{ emptyText: 'Shoppers cannot personalize this product yet. Add a field.' }}
      />
    </Card>
  );
}
