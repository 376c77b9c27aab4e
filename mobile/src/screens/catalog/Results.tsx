import type { Filters, Rewrite } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductGrid } from '../../components/catalog/ProductGrid';
import { SearchPill } from '../../components/catalog/SearchPill';
import { SuggestionShelf } from '../../components/catalog/Suggestions';
import { BackButton } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ShopForBar } from '../../components/personalization/ShopForBar';
import { Button } from '../../components/primitives/Button';
import { Chip } from '../../components/primitives/Chip';
import { EmptyState } from '../../components/primitives/EmptyState';
import { IconButton } from '../../components/primitives/IconButton';
import { Notice } from '../../components/primitives/Notice';
import { Strip } from '../../components/primitives/Strip';
import { Text } from '../../components/primitives/Text';
import { useFirstPage } from '../../hooks/catalog';
import { useFormat } from '../../hooks/format';
import { useOnline } from '../../hooks/network';
import type { ScreenProps } from '../../navigation/routes';
import { FilterBar } from './filters/FilterBar';
import { useFilterLabels } from './filters/labels';
import { noFilters, setFiltersOf } from './filters/rules';

function RewriteNotice({ rewrite: { query, dropped } }: { rewrite: Rewrite }) {
  const { t } = useTranslation();
  const message =
    dropped.length > 0
      ? t('catalog.search.dropped', { query, dropped: dropped.join(' ') })
      : t('catalog.search.corrected', { query });
  return <Notice tone="gold" message={message} />;
}

/** A category, a search or any set of filters. All of it lives in the route, so every view has a link. */
export function Results({ route: { params = {} }, navigation }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const q = params.q?.trim() || undefined;
  const filters = setFiltersOf(params);
  const listing = { q, sort: params.sort, filters };
  const first = useFirstPage(listing).data;
  const applied = useFilterLabels().applied(filters);
  const setFilters = (next: Filters) => navigation.setParams({ ...noFilters, ...setFiltersOf(next) });
  const search = () => navigation.navigate('Search', { q });

  const category = filters.categories?.[0];
  const { arrivesBy, maxPrice } = filters;
  const ideas = useMemo(
    () => (
      <SuggestionShelf
        title={t('catalog.ideas')}
        context={{ category, q, arrivesBy, maxPrice }}
        shown={first?.items}
      />
    ),
    [t, category, q, arrivesBy, maxPrice, first],
  );

  const searchHeader = (
    <View style={styles.searchHeader}>
      <BackButton />
      <SearchPill q={q} onPress={search} />
    </View>
  );
  const summary = (
    <>
      <ShopForBar />
      {applied.length > 0 && (
        <Strip>
          {applied.map(({ label, rest }, index) => (
            <Chip
              key={index}
              outlined
              label={label}
              aria-label={t('catalog.filters.remove', { name: label })}
              trailingIcon={X}
              onPress={() => setFilters(rest)}
            />
          ))}
          {applied.length > 1 && (
            <Button
              variant="quiet"
              size="small"
              label={t('catalog.filters.clearAll')}
              onPress={() => setFilters({})}
            />
          )}
        </Strip>
      )}
      {first?.rewrite && <RewriteNotice rewrite={first.rewrite} />}
      {arrivesBy && !online && <Notice message={t('christmas.unknown.message')} />}
      <Text aria-live="polite" color="mutedOnGrey" style={styles.total}>
        {first &&
          first.total > 0 &&
          t('catalog.total', { count: first.total, amount: format.number(first.total) })}
      </Text>
    </>
  );
  const empty = (
    <EmptyState
      icon={SearchX}
      title={t('catalog.noMatches')}
      message={q && t('catalog.noWords')}
      action={
        applied.length > 0
          ? { label: t('catalog.clearFilters'), onPress: () => setFilters({}) }
          : {
              label: t('catalog.search.clear'),
              onPress: () => navigation.setParams({ q: undefined, sort: undefined }),
            }
      }
    />
  );

  return (
    <Screen
      wide
      scroll={false}
      title={applied[0]?.label ?? t('catalog.allGifts')}
      actions={<IconButton icon={Search} label={t('catalog.search.label')} onPress={search} />}
      header={q && searchHeader}
      toolbar={
        <FilterBar
          listing={listing}
          onFilter={setFilters}
          onSort={(sort) => navigation.setParams({ sort })}
        />
      }
    >
      <ProductGrid
        key={JSON.stringify(listing)}
        listing={listing}
        header={summary}
        empty={empty}
        interlude={ideas}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xxs,
    paddingLeft: space.xxs,
    paddingRight: space.md,
  },
  total: { minHeight: 20 },
});
