import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { christmasDeadline, productionDaysAvailable } from '@giftshop/contract/delivery/calculator';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import type { Site } from '@giftshop/contract/sites/schemas';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '../store/site';
import { useNow } from './clock';
import { useIsLive } from './network';

export const fastestMethod = (site: Site) =>
  site.shippingMethods.reduce((best, method) => (method.maxDays < best.maxDays ? method : best));

/** Words the Christmas badge for the cards of a query. Out of season, or from the offline cache, there is none. */
export function useChristmasBadge(
  query: Parameters<typeof useIsLive>[0],
): (card: ProductCard) => string | undefined {
  const { t } = useTranslation();
  const site = useSite();
  const now = useNow();
  const live = useIsLive(query);
  const [byDefault, byFastest] = useMemo((): [number, number] => {
    if (!live || christmasPhase(site, now) !== 'inSeason') return [-1, -1];
    const deadline = christmasDeadline(site, now);
    return [
      productionDaysAvailable(site, deadline, now, site.shippingMethods[0]),
      productionDaysAvailable(site, deadline, now),
    ];
  }, [live, site, now]);
  return useMemo(() => {
    const usual = t('catalog.card.byChristmas');
    const fastest = t('catalog.card.byChristmasWith', { method: fastestMethod(site).name });
    return ({ soldOut, productionDays }) => {
      if (soldOut || productionDays > byFastest) return undefined;
      return productionDays <= byDefault ? usual : fastest;
    };
  }, [byDefault, byFastest, site, t]);
}
