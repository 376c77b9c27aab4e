import type { LineItem } from '@giftshop/contract/cart/schemas';
import { displayValue } from '@giftshop/contract/personalization/values';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSite } from '../../store/site';
import { Text } from '../primitives/Text';

interface Props {
  line: Pick<LineItem, 'fields' | 'personalization'>;
  /** Where it may differ from the current site's, as on an order. */
  locale?: string;
}

/** What will be made, letter for letter and never cut short, so that a typo can be seen. */
export function LineValues({ line, locale }: Props) {
  const { t } = useTranslation();
  const site = useSite();
  const given = new Map(Object.entries(line.personalization));
  return (
    <View>
      {line.fields.map((field) => {
        const value = given.get(field.id);
        if (!value) return null;
        return (
          <Text key={field.id} color="mutedOnGrey">
            {`${field.label}: `}
            <Text weight="semibold">
              {displayValue(field, value, locale ?? site.locale) || t('personalization.photo.added')}
            </Text>
          </Text>
        );
      })}
    </View>
  );
}
