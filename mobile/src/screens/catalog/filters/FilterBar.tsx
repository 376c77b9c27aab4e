import type { Filters, Sort } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/primitives/Chip';
import { Row } from '../../../components/primitives/Rows';
import { Sheet } from '../../../components/primitives/Sheet';
import { Strip } from '../../../components/primitives/Strip';
import type { Listing } from '../../../services/api/catalog';
import { filterSections, FilterSheet } from './FilterSheet';
import { useFilterLabels } from './labels';
import { isSectionSet, type FilterSection } from './rules';

const sorts: Sort[] = ['trending', 'newest', 'priceAsc', 'priceDesc', 'discount'];

interface Props {
  listing: Listing;
  onFilter: (filters: Filters) => void;
  onSort: (sort: Sort) => void;
}

/** The pills under the header. Each opens its part of the sheet, and turns to ink when it is set. */
export function FilterBar({
  listing: { q, filters, sort = q ? 'relevance' : 'trending' },
  onFilter,
  onSort,
}: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<FilterSection | 'all' | 'sort'>();
  const close = () => setOpen(undefined);
  const count = useFilterLabels().applied(filters).length;
  const sortName = t(`catalog.sort.${sort}`);
  return (
    <View style={styles.bar}>
      <Strip>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={t('catalog.filters.title')}
          detail={count ? String(count) : undefined}
          selected={count > 0}
          onPress={() => setOpen('all')}
        />
        <Chip
          icon={ArrowUpDown}
          label={sortName}
          aria-label={`${t('catalog.sort.title')}: ${sortName}`}
          onPress={() => setOpen('sort')}
        />
        <Chip
          label={t('catalog.filters.discountOnly')}
          selected={!!filters.discountOnly}
          onPress={() => onFilter({ ...filters, discountOnly: !filters.discountOnly })}
        />
        {filterSections.map((section) => (
          <Chip
            key={section}
            role="button"
            trailingIcon={ChevronDown}
            label={t(`catalog.filters.${section}`)}
            selected={isSectionSet(filters, section)}
            onPress={() => setOpen(section)}
          />
        ))}
      </Strip>
      <Sheet visible={open === 'sort'} title={t('catalog.sort.title')} onClose={close}>
        <View role="radiogroup" aria-label={t('catalog.sort.title')}>
          {(q ? (['relevance', ...sorts] as const) : sorts).map((choice) => (
            <Row
              key={choice}
              label={t(`catalog.sort.${choice}`)}
              selected={choice === sort}
              onPress={() => {
                close();
                onSort(choice);
              }}
            />
          ))}
        </View>
      </Sheet>
      {open && open !== 'sort' && (
        <FilterSheet
          section={open}
          q={q}
          filters={filters}
          onClose={close}
          onApply={(chosen) => {
            close();
            onFilter(chosen);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.md, paddingBottom: space.xxs } });
