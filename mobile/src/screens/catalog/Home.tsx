import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { PhraseChips } from '../../components/catalog/PhraseChips';
import { SearchPill } from '../../components/catalog/SearchPill';
import { SectionTitle } from '../../components/catalog/SectionTitle';
import { Shelf } from '../../components/catalog/Shelf';
import { SuggestionShelf } from '../../components/catalog/Suggestions';
import { Screen } from '../../components/layout/Screen';
import { ShopForBar } from '../../components/personalization/ShopForBar';
import { InboxBell } from '../../components/notifications/InboxBell';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { useProductSample, useSearchHints } from '../../hooks/catalog';
import { dealsListing, useDealEnd } from '../../hooks/deals';
import { useCards, useSuggestions } from '../../hooks/suggestions';
import { useRecent } from '../../store/history';
import { useSite } from '../../store/site';
import { makeStyles } from '../../theme/theme';
import { CategoryTiles } from './home/CategoryTiles';
import { SeasonBanner } from './home/SeasonBanner';

function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const site = useSite();
  return (
    <View style={styles.header}>
      <Tappable
        label={t('home.region', { region: site.region })}
        onPress={() => navigation.navigate('SitePicker')}
        style={styles.region}
      >
        <Icon icon={MapPin} size={16} />
        <Text weight="semibold">{site.id.toUpperCase()}</Text>
      </Tappable>
      <SearchPill onPress={() => navigation.navigate('Search')} />
      <InboxBell />
    </View>
  );
}

function DealsShelf() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProductSample(dealsListing());
  const percent = query.data?.items[0]?.shownPercent;
  return (
    <Shelf
      title={t('catalog.deals.title')}
      hint={percent ? t('catalog.deals.upTo', { percent }) : undefined}
      query={query}
      noteOf={useDealEnd()}
      onSeeAll={() => navigation.navigate('Deals')}
    />
  );
}

function RecentlyViewed({ ids }: { ids: string[] }) {
  const { t } = useTranslation();
  return <Shelf title={t('home.recentlyViewed')} query={useCards(ids)} />;
}

function FinderInvitation() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable
      label={t('home.finder.title')}
      accessibilityHint={t('home.finder.pitch')}
      onPress={() => navigation.navigate('GiftFinder')}
      style={styles.finder}
    >
      <Icon icon={WandSparkles} size={28} color="gold" />
      <View style={styles.pitch}>
        <Text variant="lead" weight="semibold" color="onNight">
          {t('home.finder.title')}
        </Text>
        <Text color="onNightMuted">{t('home.finder.pitch')}</Text>
      </View>
      <Icon icon={ChevronRight} color="onNight" />
    </Tappable>
  );
}

function PopularSearches() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phrases = useSearchHints('').data?.phrases;
  if (!phrases?.length) return null;
  return (
    <View>
      <SectionTitle title={t('catalog.search.popular')} />
      <PhraseChips phrases={phrases} onChoose={(q) => navigation.navigate('Results', { q })} />
    </View>
  );
}

function FurtherDown() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewed = useRecent('viewed', useSite().id);
  return (
    <>
      <FinderInvitation />
      <DealsShelf />
      {viewed.length > 0 && <RecentlyViewed ids={viewed} />}
      <PopularSearches />
      <Button
        variant="secondary"
        label={t('home.browseAll')}
        onPress={() => navigation.navigate('Results')}
      />
    </>
  );
}

/** What is out of sight waits for the first products. */
function AfterTrending({ children }: { children: ReactNode }) {
  return useDeferredValue(!useSuggestions().isLoading, false) && children;
}

const Shopfront = memo(function Shopfront() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <Screen wide header={<HomeHeader />} scrollRef={scroller}>
      <SeasonBanner />
      <CategoryTiles />
      <ShopForBar />
      <SuggestionShelf title={t('home.trending')} onSeeAll={() => navigation.navigate('Results')} />
      <AfterTrending>
        <FurtherDown />
      </AfterTrending>
    </Screen>
  );
});

/** Home lies under every link. Until the shopper comes back to it, it would only slow down what they opened. */
export function Home() {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen && <Shopfront />;
}

const useStyles = makeStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, padding: space.xs },
  region: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
  },
  finder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.night,
  },
  pitch: { flex: 1, gap: 2 },
}));
