import { Chip, ChipGroup } from '../../../components/primitives/Chip';
import { useFormat } from '../../../hooks/format';
import { ArrivalChooser } from './ArrivalChooser';
import type { FilterDraft } from './draft';
import { useFilterLabels } from './labels';
import { PriceChooser } from './PriceChooser';
import { toggled, valuesOf, type FilterSection } from './rules';

export function FilterControls({ section, draft }: { section: FilterSection; draft: FilterDraft }) {
  const { choices } = useFilterLabels();
  const format = useFormat();
  const { filters, facets, change } = draft;
  if (section === 'price')
    return <PriceChooser key={draft.resets} range={filters} onChange={draft.changePrice} />;
  if (section === 'arrivesBy')
    return (
      <ArrivalChooser date={filters.arrivesBy} onChange={(arrivesBy) => change({ ...filters, arrivesBy })} />
    );
  const chosen = valuesOf(filters, section);
  return (
    <ChipGroup>
      {choices(section).map(({ value, label, countKey }) => {
        const count = facets && (facets[section][countKey] ?? 0);
        const chosenAs = chosen.find((other) => other === value || other === countKey);
        return (
          <Chip
            key={value}
            label={label}
            detail={count === undefined ? undefined : format.number(count)}
            selected={!!chosenAs}
            disabled={count === 0 && !chosenAs}
            onPress={() => change(toggled(filters, section, chosenAs ?? value))}
          />
        );
      })}
    </ChipGroup>
  );
}
