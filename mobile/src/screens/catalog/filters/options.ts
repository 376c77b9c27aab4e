import { useFormat } from '../../../hooks/format';
import type { FilterDraft } from './draft';
import { useFilterLabels } from './labels';
import { toggled, valuesOf, type ListFilter } from './rules';

/** A filter's values, each with its live count and the props of the control that chooses it. */
export function useOptions(filter: ListFilter, { filters, facets, change }: FilterDraft) {
  const format = useFormat();
  const chosen = valuesOf(filters, filter);
  return useFilterLabels()
    .choices(filter)
    .map(({ value, label, countKey }) => {
      const count = facets && (facets[filter][countKey] ?? 0);
      // A link may name a category by its id.
      const chosenAs = chosen.find((other) => other === value || other === countKey);
      return {
        value,
        label,
        detail: count === undefined ? undefined : format.number(count),
        selected: !!chosenAs,
        disabled: count === 0 && !chosenAs,
        onPress: () => change(toggled(filters, filter, chosenAs ?? value)),
      };
    });
}
