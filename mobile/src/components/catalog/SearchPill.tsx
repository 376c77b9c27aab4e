import { controlHeight, radius, space } from '@giftshop/contract/tokens/scale';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Text } from '../primitives/Text';

/** Looks like the search field, and leads to it. */
export function SearchPill({ q, onPress }: { q?: string; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      label={q ? t('catalog.search.change', { q }) : t('catalog.search.label')}
      onPress={onPress}
      style={styles.pill}
    >
      <Icon icon={Search} size={18} color="mutedOnGrey" active />
      <Text
        variant={q ? 'lead' : 'body'}
        color={q ? 'ink' : 'mutedOnGrey'}
        numberOfLines={1}
        style={styles.words}
      >
        {q ?? t('catalog.search.label')}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: controlHeight.medium,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
