import { memo } from 'react';
import { Chip, ChipGroup } from '../../../components/primitives/Chip';
import { ArrivalChooser } from './ArrivalChooser';
import type { FilterDraft } from './draft';
import { useOptions } from './options';
import { PriceChooser } from './PriceChooser';
import type { FilterSection, ListFilter } from './rules';

type OptionProps = ReturnType<typeof useOptions>[number] & {
  filter: ListFilter;
  toggle: FilterDraft['toggle'];
};

const OptionChip = memo(function OptionChip({ filter, value, toggle, ...chip }: OptionProps) {
  return <Chip {...chip} onPress={() => toggle(filter, value)} />;
});

function OptionChips({ filter, draft }: { filter: ListFilter; draft: FilterDraft }) {
  return (
    <ChipGroup>
      {useOptions(filter, draft).map((option) => (
        <OptionChip key={option.value} filter={filter} toggle={draft.toggle} {...option} />
      ))}
    </ChipGroup>
  );
}

export function FilterControls({ section, draft }: { section: FilterSection; draft: FilterDraft }) {
  const { filters, change } = draft;
  if (section === 'price')
    return <PriceChooser key={draft.resets} range={filters} onChange={draft.changePrice} />;
  if (section === 'arrivesBy')
    return (
      <ArrivalChooser date={filters.arrivesBy} onChange={(arrivesBy) => change({ ...filters, arrivesBy })} />
    );
  return <OptionChips filter={section} draft={draft} />;
}
