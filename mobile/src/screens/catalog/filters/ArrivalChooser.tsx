import { addDays, type CalendarDate } from '@giftshop/contract/calendar/dates';
import { christmasDeadline, deliveryOption } from '@giftshop/contract/delivery/calculator';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import { space } from '@giftshop/contract/tokens/scale';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/primitives/Chip';
import { DayPicker } from '../../../components/primitives/DayPicker';
import { Text } from '../../../components/primitives/Text';
import { fastestMethod } from '../../../hooks/christmas';
import { useNow, useToday } from '../../../hooks/clock';
import { useFormat } from '../../../hooks/format';
import { useSite } from '../../../store/site';

interface Props {
  date: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export function ArrivalChooser({ date, onChange }: Props) {
  const { t } = useTranslation();
  const site = useSite();
  const now = useNow();
  const today = useToday();
  const format = useFormat();
  const method = fastestMethod(site);
  const earliest = deliveryOption(site, method, 0, now).etaTo;
  const christmas = { label: t('vocabulary.occasions.christmas'), day: christmasDeadline(site, now) };
  const presets = [
    ...(christmasPhase(site, now) === 'inSeason' ? [christmas] : []),
    ...[1, 2].map((count) => ({
      label: t('catalog.filters.inWeeks', { count }),
      day: addDays(today, 7 * count),
    })),
  ].filter(({ day }, index, all) => day >= earliest && all.findIndex((other) => other.day === day) === index);
  const isOwnDate = !!date && !presets.some(({ day }) => day === date);
  const [picking, setPicking] = useState(isOwnDate);

  return (
    <View style={styles.chooser}>
      <ChipGroup>
        {presets.map(({ label, day }) => (
          <Chip
            key={label}
            label={label}
            detail={format.date(day)}
            selected={day === date}
            onPress={() => onChange(day === date ? undefined : day)}
          />
        ))}
        <Chip
          role="button"
          icon={CalendarDays}
          label={isOwnDate ? format.date(date) : t('catalog.filters.otherDate')}
          selected={isOwnDate}
          aria-expanded={picking}
          onPress={() => setPicking(!picking)}
        />
      </ChipGroup>
      {picking && (
        <DayPicker
          value={date}
          earliest={earliest}
          onChange={(day) => onChange(day === date ? undefined : day)}
        />
      )}
      {method !== site.shippingMethods[0] && (
        <Text variant="caption" color="mutedOnGrey">
          {t('catalog.filters.fastestMethod', { method: method.name })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: space.xs } });
