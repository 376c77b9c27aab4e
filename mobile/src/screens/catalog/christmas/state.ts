import type { Filters } from '@giftshop/contract/catalog/schemas';
import { christmasDeadline } from '@giftshop/contract/delivery/calculator';
import { christmasPhase, type ChristmasPhase } from '@giftshop/contract/delivery/season';
import { useProductSample } from '../../../hooks/catalog';
import { useNow } from '../../../hooks/clock';
import { useIsLive, useOnline } from '../../../hooks/network';
import { useSite } from '../../../store/site';

export const christmasOnly: Filters = { occasions: ['christmas'] };

/** Where the season stands. A promise rests on the gifts that the shop says can still arrive, never on a stored page. */
export function useChristmasState() {
  const site = useSite();
  const now = useNow();
  const online = useOnline();
  const deadline = christmasDeadline(site, now);
  const byCalendar = christmasPhase(site, now, 0);
  const query = useProductSample(
    { filters: { ...christmasOnly, arrivesBy: deadline } },
    1,
    byCalendar === 'inSeason',
  );
  const live = useIsLive(query);
  const inTime = query.data?.total ?? 0;

  function phase(): ChristmasPhase | 'loading' | 'unknown' {
    if (byCalendar !== 'inSeason') return byCalendar;
    if (!live) return online && !query.isError ? 'loading' : 'unknown';
    return inTime > 0 ? 'inSeason' : 'tooLate';
  }
  return { phase: phase(), deadline, inTime };
}

export type ChristmasState = ReturnType<typeof useChristmasState>;
