import { space } from '@giftshop/contract/tokens/scale';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductGrid } from '../../components/catalog/ProductGrid';
import { Screen } from '../../components/layout/Screen';
import { Invitation } from '../../components/notifications/Invitation';
import { Chip } from '../../components/primitives/Chip';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Strip } from '../../components/primitives/Strip';
import { Text } from '../../components/primitives/Text';
import { useCategories, useFirstPage } from '../../hooks/catalog';
import { dealsListing, useDealEnd } from '../../hooks/deals';
import { useFormat } from '../../hooks/format';
import type { ScreenProps } from '../../navigation/routes';
import { useSite } from '../../store/site';

export function Deals({ navigation }: ScreenProps<'Deals'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { euPriceRule } = useSite();
  const categories = useCategories().data ?? [];
  const [category, setCategory] = useState<string>();
  const listing = dealsListing(category);
  const endOf = useDealEnd();
  const first = useFirstPage(listing).data;
  const percent = first?.items[0]?.shownPercent;

  const toolbar = (
    <View role="radiogroup" aria-label={t('catalog.filters.categories')} style={styles.toolbar}>
      <Strip>
        {[{ slug: undefined, name: t('catalog.deals.all') }, ...categories].map(({ slug, name }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={slug === category}
            onPress={() => setCategory(slug)}
          />
        ))}
      </Strip>
    </View>
  );
  const header = !!percent && (
    <View style={styles.header}>
      <Text role="heading" variant="tabTitle">
        {t('catalog.deals.upTo', { percent })}
      </Text>
      <Text color="mutedOnGrey">
        {t('catalog.total', { count: first.total, amount: format.number(first.total) })} ·{' '}
        {t('catalog.deals.lead')}
      </Text>
      {euPriceRule && (
        <Text variant="caption" color="mutedOnGrey">
          {t('catalog.deals.euRule')}
        </Text>
      )}
      <Invitation kind="offers" style={styles.invitation} />
    </View>
  );
  const empty = (
    <EmptyState
      icon={Tag}
      title={t('catalog.deals.none')}
      action={{ label: t('home.browseAll'), onPress: () => navigation.navigate('Results') }}
    />
  );
  return (
    <Screen wide scroll={false} title={t('catalog.deals.title')} toolbar={toolbar}>
      <ProductGrid key={category} listing={listing} header={header} empty={empty} noteOf={endOf} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.md, paddingBottom: space.xxs },
  invitation: { marginTop: space.sm },
  header: { gap: 2, paddingVertical: space.xxs },
});
