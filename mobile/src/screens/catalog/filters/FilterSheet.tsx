import type { Filters } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradually } from '../../../components/layout/Gradually';
import { Button } from '../../../components/primitives/Button';
import { ButtonRow } from '../../../components/primitives/ButtonRow';
import { Chip, ChipGroup } from '../../../components/primitives/Chip';
import { Sheet } from '../../../components/primitives/Sheet';
import { Text } from '../../../components/primitives/Text';
import { useFormat } from '../../../hooks/format';
import { useFilterDraft } from './draft';
import { FilterControls } from './FilterControls';
import { without, type FilterSection } from './rules';

export const filterSections: FilterSection[] = [
  'price',
  'recipients',
  'occasions',
  'arrivesBy',
  'personalizationTypes',
  'categories',
];

interface Props {
  section: FilterSection | 'all';
  q?: string;
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ section, q, filters, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const draft = useFilterDraft(filters, q);
  const isChristmas = draft.filters.occasions?.includes('christmas') || filters.collections;
  const sections = filterSections.flatMap((name): FilterSection[] =>
    name === 'occasions' && isChristmas ? [name, 'collections'] : [name],
  );
  const footer = (
    <ButtonRow
      lesser={
        <Button
          variant="secondary"
          label={t('catalog.filters.reset')}
          onPress={() => draft.reset(section === 'all' ? {} : without(draft.filters, section))}
        />
      }
      main={
        <Button label={draft.applyLabel} disabled={!draft.valid} onPress={() => onApply(draft.filters)} />
      }
    />
  );
  return (
    <Sheet
      visible
      title={t(`catalog.filters.${section === 'all' ? 'title' : section}`)}
      footer={footer}
      onClose={onClose}
    >
      {section === 'all' ? (
        <>
          <ChipGroup>
            {(['discountOnly', 'familySet'] as const).map((flag) => (
              <Chip
                key={flag}
                label={t(`catalog.filters.${flag}`)}
                detail={draft.facets && format.number(draft.facets[flag])}
                selected={!!draft.filters[flag]}
                disabled={draft.facets?.[flag] === 0 && !draft.filters[flag]}
                onPress={() => draft.change({ ...draft.filters, [flag]: !draft.filters[flag] })}
              />
            ))}
          </ChipGroup>
          <Gradually atOnce={2}>
            {sections.map((name) => (
              <View key={name} role="group" aria-label={t(`catalog.filters.${name}`)} style={styles.section}>
                <Text role="heading" variant="lead" weight="semibold">
                  {t(`catalog.filters.${name}`)}
                </Text>
                <FilterControls section={name} draft={draft} />
              </View>
            ))}
          </Gradually>
        </>
      ) : (
        <FilterControls section={section} draft={draft} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
