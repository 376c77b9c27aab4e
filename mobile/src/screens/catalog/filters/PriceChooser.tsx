import { toMajorUnits, toMinorUnits } from '@giftshop/contract/money/format';
import { space } from '@giftshop/contract/tokens/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/primitives/Chip';
import { TextField } from '../../../components/primitives/TextField';
import { useSite } from '../../../store/site';
import { useCramped } from '../../../theme/textRoom';
import { useFilterLabels } from './labels';
import { budgets, type PriceRange } from './rules';

const bounds = ['minPrice', 'maxPrice'] as const;
type Typed = Record<(typeof bounds)[number], string>;

/** Takes a point or a comma, whichever the keypad offers. "1,000" is refused: it could mean either. */
function parseAmount(text: string, currency: string): number | undefined {
  const amount = text.trim();
  if (!amount) return undefined;
  return /^\d{1,7}([.,]\d{0,2})?$/.test(amount)
    ? toMinorUnits(Number(amount.replace(',', '.')), currency)
    : NaN;
}

interface Props {
  range: PriceRange;
  /** Null while what is typed is not a range. */
  onChange: (range: PriceRange | null) => void;
}

export function PriceChooser({ range, onChange }: Props) {
  const { t } = useTranslation();
  const { currency, language } = useSite();
  const { priceLabel } = useFilterLabels();
  const cramped = useCramped();
  const written = (minor?: number) =>
    minor === undefined
      ? ''
      : String(toMajorUnits(minor, currency)).replace('.', language === 'de' ? ',' : '.');
  const typedOf = (of: PriceRange): Typed => ({
    minPrice: written(of.minPrice),
    maxPrice: written(of.maxPrice),
  });
  const [typed, setTyped] = useState(typedOf(range));

  function read(text: Typed) {
    const minPrice = parseAmount(text.minPrice, currency);
    const maxPrice = parseAmount(text.maxPrice, currency);
    const notAPrice = (value?: number) => (Number.isNaN(value) ? t('catalog.filters.notAPrice') : undefined);
    const reversed = (minPrice ?? 0) > (maxPrice ?? Infinity) ? t('catalog.filters.reversed') : undefined;
    return {
      parsed: { minPrice, maxPrice },
      errors: { minPrice: notAPrice(minPrice), maxPrice: notAPrice(maxPrice) ?? reversed },
    };
  }

  function change(text: Typed) {
    setTyped(text);
    const { parsed, errors } = read(text);
    onChange(errors.minPrice || errors.maxPrice ? null : parsed);
  }

  const { parsed, errors } = read(typed);
  return (
    <View style={styles.chooser}>
      <ChipGroup>
        {budgets.map((budget) => {
          const selected = bounds.every((bound) => budget[bound] === parsed[bound]);
          const label = priceLabel(budget);
          return (
            <Chip
              key={label}
              label={label}
              selected={selected}
              onPress={() => change(typedOf(selected ? {} : budget))}
            />
          );
        })}
      </ChipGroup>
      <View style={cramped ? styles.chooser : styles.fields}>
        {bounds.map((bound) => (
          <TextField
            key={bound}
            label={t(`catalog.filters.${bound}`)}
            aside={currency}
            inputMode="decimal"
            value={typed[bound]}
            error={errors[bound]}
            onChangeText={(text) => change({ ...typed, [bound]: text })}
            containerStyle={!cramped && styles.field}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.sm },
  fields: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
