import { currencyDecimals, toMajorUnits, toMinorUnits } from '@giftshop/contract/money/format';
import { InputNumber } from 'antd';

interface Props {
  currency: string;
  /** Minor units. */
  value?: number | null;
  onChange?(value: number | null): void;
  id?: string;
  placeholder?: string;
}

/** A decimal comma counts as a point: by default it would be dropped, and 12,50 saved as 1250. */
const parse = (typed = '') => typed.replace(/,(\d{0,2})$/, '.$1').replace(/[^\d.]/g, '') as unknown as number;

export function MoneyInput({ currency, value, onChange, ...input }: Props) {
  return (
    <InputNumber<number>
      {...input}
      min={0}
      controls={false}
      suffix={currency}
      style={{ width: 130 }}
      parser={parse}
      precision={currencyDecimals(currency)}
      value={typeof value === 'number' ? toMajorUnits(value, currency) : null}
      onChange={(major) => onChange?.(major === null ? null : toMinorUnits(major, currency))}
    />
  );
}
