import type { CategorySlug } from '@giftshop/contract/catalog/vocabulary';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Handbag from 'lucide-react-native/icons/handbag';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Shirt from 'lucide-react-native/icons/shirt';
import Sofa from 'lucide-react-native/icons/sofa';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Picture } from '../../../components/primitives/Picture';
import { RetryNotice } from '../../../components/primitives/QueryState';
import { Loading, Skeleton } from '../../../components/primitives/Skeleton';
import { Tappable } from '../../../components/primitives/Tappable';
import { Text } from '../../../components/primitives/Text';
import { useCategories } from '../../../hooks/catalog';
import { useCramped, useTextRoom } from '../../../theme/textRoom';
import { makeStyles } from '../../../theme/theme';

const icons: Record<string, LucideIcon> = {
  jewelry: Gem,
  home: Sofa,
  accessories: Handbag,
  clothing: Shirt,
  occasions: PartyPopper,
  everyone: Gift,
} satisfies Record<CategorySlug, LucideIcon>;

export function CategoryTiles() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useCategories();
  const tile = [styles.tile, useTextRoom() >= 720 && styles.inOneRow, useCramped() && styles.inPairs];
  if (!query.data && (query.isError || query.isPaused))
    return <RetryNotice error={query.error} onRetry={query.refetch} />;
  if (!query.data) {
    return (
      <Loading style={styles.tiles}>
        {Object.keys(icons).map((slug) => (
          <View key={slug} style={tile}>
            <View style={styles.disc} />
            <Skeleton width={64} />
          </View>
        ))}
      </Loading>
    );
  }
  return (
    <View role="group" aria-label={t('home.categories')} style={styles.tiles}>
      {query.data.map(({ id, slug, name, imageUrl }) => (
        <Tappable
          key={id}
          label={name}
          onPress={() => navigation.navigate('Results', { categories: [slug] })}
          style={tile}
        >
          {imageUrl ? (
            <Picture url={imageUrl} style={styles.disc} />
          ) : (
            <View style={styles.disc}>
              <Icon icon={icons[slug] ?? Gift} size={26} />
            </View>
          )}
          <Text variant="caption" weight="medium" center>
            {name}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: space.sm, marginHorizontal: -space.xs },
  tile: { width: '33.33%', alignItems: 'center', gap: 6 },
  inPairs: { width: '50%' },
  inOneRow: { width: '16.66%' },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
}));
