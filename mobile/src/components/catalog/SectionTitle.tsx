import { space, touchTarget } from '@giftshop/contract/tokens/scale';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Text } from '../primitives/Text';

export interface SectionTitleProps {
  title: string;
  hint?: string;
  onSeeAll?: () => void;
}

export function SectionTitle({ title, hint, onSeeAll }: SectionTitleProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {!!hint && (
          <Text variant="caption" color="mutedOnGrey">
            {hint}
          </Text>
        )}
      </View>
      {onSeeAll && (
        <Tappable label={t('catalog.seeAllOf', { title })} onPress={onSeeAll} style={styles.link}>
          <Text weight="medium" color="mutedOnGrey">
            {t('catalog.seeAll')}
          </Text>
          <Icon icon={ChevronRight} size={16} color="mutedOnGrey" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: touchTarget,
    marginBottom: space.xxs,
  },
  words: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: touchTarget, paddingLeft: space.xs },
});
