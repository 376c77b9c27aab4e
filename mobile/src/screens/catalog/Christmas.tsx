import type { Filters } from '@giftshop/contract/catalog/schemas';
import { deliveryOption } from '@giftshop/contract/delivery/calculator';
import { space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductGrid } from '../../components/catalog/ProductGrid';
import { SectionTitle, type SectionTitleProps } from '../../components/catalog/SectionTitle';
import { Shelf } from '../../components/catalog/Shelf';
import { Gradually } from '../../components/layout/Gradually';
import { Screen } from '../../components/layout/Screen';
import { Chip } from '../../components/primitives/Chip';
import { IconButton } from '../../components/primitives/IconButton';
import { Strip } from '../../components/primitives/Strip';
import { useFirstPage, useProductSample } from '../../hooks/catalog';
import { fastestMethod } from '../../hooks/christmas';
import { useNow } from '../../hooks/clock';
import { useFormat } from '../../hooks/format';
import { useIsLive } from '../../hooks/network';
import { useSite } from '../../store/site';
import { ChristmasBanner } from './christmas/ChristmasBanner';
import { CollectionTiles } from './christmas/CollectionTiles';
import { OrderByDates } from './christmas/OrderByDates';
import { christmasOnly, useChristmasState } from './christmas/state';
import { useFilterLabels } from './filters/labels';
import { budgets, toggled } from './filters/rules';

const listing = { filters: christmasOnly };
const lastMinuteProductionDays = 2;

function FilteredShelf({ filters, ...title }: SectionTitleProps & { filters: Filters }) {
  const navigation = useNavigation();
  return (
    <Shelf
      query={useProductSample({ filters })}
      onSeeAll={() => navigation.navigate('Results', filters)}
      {...title}
    />
  );
}

export function Christmas() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const site = useSite();
  const now = useNow();
  const { choices, priceLabel } = useFilterLabels();
  const state = useChristmasState();
  const inSeason = state.phase === 'inSeason';
  const query = useFirstPage(listing);
  const live = useIsLive(query);
  const first = query.data;
  const open = (filters: Filters) => navigation.navigate('Results', { ...christmasOnly, ...filters });

  const method = fastestMethod(site);
  const quickArrival = deliveryOption(site, method, lastMinuteProductionDays, now).etaTo;
  const lastMinuteDate = quickArrival < state.deadline ? quickArrival : state.deadline;
  const promising = live && (inSeason || state.phase === 'earlyBird');
  const lastMinute = promising && (
    <FilteredShelf
      title={t('christmas.lastMinute')}
      hint={t('christmas.lastMinuteHint', {
        date: format.date(lastMinuteDate, 'weekday'),
        method: method.name,
      })}
      filters={{ ...christmasOnly, arrivesBy: lastMinuteDate }}
    />
  );
  const productionDays = live && inSeason && first?.facets.productionDays;
  const recipients = choices('recipients').filter(
    ({ countKey }) => !first || first.facets.recipients[countKey],
  );

  const header = (
    <View style={styles.sections}>
      <Gradually atOnce={3}>
        <ChristmasBanner state={state} gifts={first?.items.slice(0, 12)} />
        {productionDays && <OrderByDates deadline={state.deadline} productionDays={productionDays} />}
        <CollectionTiles onOpen={(filters) => navigation.navigate('Results', filters)} />
        {inSeason && lastMinute}
        <View>
          <SectionTitle title={t('christmas.byRecipient')} />
          <Strip>
            {recipients.map(({ value, label }) => (
              <Chip
                key={value}
                outlined
                label={label}
                onPress={() => open(toggled({}, 'recipients', value))}
              />
            ))}
          </Strip>
          <SectionTitle title={t('christmas.byBudget')} />
          <Strip>
            {budgets.map((budget) => (
              <Chip
                key={priceLabel(budget)}
                outlined
                label={priceLabel(budget)}
                onPress={() => open(budget)}
              />
            ))}
          </Strip>
        </View>
        <FilteredShelf
          title={t('christmas.familySets')}
          hint={t('christmas.familySetsHint')}
          filters={{ ...christmasOnly, familySet: true }}
        />
        {!inSeason && lastMinute}
        <SectionTitle
          title={t('christmas.all')}
          hint={first && t('catalog.total', { count: first.total, amount: format.number(first.total) })}
          onSeeAll={() => open({})}
        />
      </Gradually>
    </View>
  );
  return (
    <Screen
      wide
      scroll={false}
      title={t('common.tabs.Christmas')}
      actions={
        <IconButton
          icon={Search}
          label={t('catalog.search.label')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <ProductGrid listing={listing} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.md, marginTop: space.xxs, marginBottom: -space.xs },
});
