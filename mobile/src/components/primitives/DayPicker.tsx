import { addDays, type CalendarDate } from '@giftshop/contract/calendar/dates';
import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/format';
import { useSite } from '../../store/site';
import { makeStyles } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

const firstOfMonth = (date: CalendarDate, monthsOn = 0) =>
  dayjs(date).add(monthsOn, 'month').format('YYYY-MM-01');
const range = (length: number) => Array.from({ length }, (_, index) => index);

interface Props {
  value: CalendarDate | undefined;
  earliest: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** A month of the site's calendar. The phone's time zone plays no part. */
export function DayPicker({ value, earliest, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { locale } = useSite();
  const names = useMemo(
    () => ({
      month: new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' }),
      weekday: new Intl.DateTimeFormat(locale, { weekday: 'narrow', timeZone: 'UTC' }),
    }),
    [locale],
  );
  const [month, setMonth] = useState(firstOfMonth(value ?? earliest));
  const nextMonth = firstOfMonth(month, 1);
  const weekStart = locale === 'en-US' ? 0 : 1;
  const corner = addDays(month, -((dayjs(month).day() - weekStart + 7) % 7));
  const days = range(42)
    .map((index) => addDays(corner, index))
    .filter((day) => day < nextMonth);

  return (
    <View>
      <View style={styles.header}>
        <Text aria-live="polite" weight="semibold" style={styles.month}>
          {names.month.format(new Date(month))}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          disabled={month <= earliest}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <IconButton icon={ChevronRight} label={t('common.nextMonth')} onPress={() => setMonth(nextMonth)} />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="caption" color="mutedOnGrey" center style={styles.column}>
            {names.weekday.format(new Date(day))}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {days.map((day) =>
          day < month ? (
            <View key={day} style={styles.column} />
          ) : (
            <Tappable
              key={day}
              role="radio"
              label={format.date(day, 'long')}
              selected={day === value}
              disabled={day < earliest}
              onPress={() => onChange(day)}
              style={[styles.column, styles.day, day === value && styles.chosen]}
            >
              <Text weight="medium" color={day === value ? 'onAction' : 'ink'} maxFontSizeMultiplier={1.5}>
                {Number(day.slice(8))}
              </Text>
            </Tappable>
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xxs },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  day: { height: touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  chosen: { backgroundColor: colors.action },
}));
