import { useFormat } from '../../../hooks/format';
import type { FilterDraft } from './draft';
import { useFilterLabels } from './labels';
import { valuesOf, type ListFilter } from './rules';

/** A filter's values, each with its live count. */
export function useOptions(filter: ListFilter, { filters, facets }: FilterDraft) {
  const format = useFormat();
  const chosen = valuesOf(filters, filter);
  return useFilterLabels()
    .choices(filter)
    .map(({ value, label, countKey }) => {
      const count = facets && (facets[filter][countKey] ?? 0);
      // A link may name a category by its id.
      const chosenAs = chosen.find((other) => other === value || other === countKey);
      return {
        value: chosenAs ?? value,
        label,
        detail: count === undefined ? undefined : format.number(count),
        selected: !!chosenAs,
        disabled: count === 0 && !chosenAs,
      };
    });
}
