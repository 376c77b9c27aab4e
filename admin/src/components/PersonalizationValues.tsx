import type { LineItem } from '@giftshop/contract/cart/schemas';
import { displayValue, photoKeysOf } from '@giftshop/contract/personalization/values';
import { Descriptions } from 'antd';
import { ShopperPhoto } from './ShopperPhoto';

/** What the shopper entered, letter for letter. */
export function PersonalizationValues({ line }: { line: Pick<LineItem, 'fields' | 'personalization'> }) {
  const given = new Map(Object.entries(line.personalization));
  const items = line.fields.flatMap((field) => {
    const value = given.get(field.id);
    if (!value) return [];
    const [photoKey] = photoKeysOf([field], line.personalization);
    const children = photoKey ? <ShopperPhoto photoKey={photoKey} /> : displayValue(field, value, 'en-GB');
    return { key: field.id, label: field.label, children };
  });
  return (
    <Descriptions column={1} size="small" styles={{ content: { whiteSpace: 'pre-wrap' } }} items={items} />
  );
}
