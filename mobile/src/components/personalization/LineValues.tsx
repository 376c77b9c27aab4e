import type { LineItem } from '@giftshop/contract/cart/schemas';
import { familyOf, type Field } from '@giftshop/contract/personalization/fields';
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
  const family = familyOf(line.fields);
  function shown(field: Field) {
    const value = given.get(field.id);
    return value ? displayValue(field, value, locale ?? site.locale) || t('personalization.photo.added') : [];
  }
  return (
    <View>
      {line.fields.map((field) => {
        // A member's flower or stone stands beside the name.
        const row = family.find((member) => member.includes(field)) ?? [field];
        const [first, ...others] = row.flatMap(shown);
        if (field !== row.find(({ id }) => given.get(id))) return null;
        return (
          <Text key={field.id} color="mutedOnGrey">
            {`${field.label}: `}
            <Text weight="semibold">{first}</Text>
            {others.length > 0 && ` (${others.join(', ')})`}
          </Text>
        );
      })}
    </View>
  );
}
