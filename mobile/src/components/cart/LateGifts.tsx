import { christmasDeadline } from '@giftshop/contract/delivery/calculator';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import { useTranslation } from 'react-i18next';
import { SimilarGifts } from '../catalog/Suggestions';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { chooseMethod, type CartTerms } from '../../hooks/cartTerms';
import { useNow } from '../../hooks/clock';
import { useSite } from '../../store/site';

/** The lines that make the whole parcel miss Christmas by the chosen method. */
export function lateLines({ counted, chosen, christmasMatters }: CartTerms) {
  if (!christmasMatters || !chosen.dates) return [];
  return counted.filter(({ delivery }) =>
    delivery.some(({ id, arrivesByChristmas }) => id === chosen.id && !arrivesByChristmas),
  );
}

/** Names them, with the cheapest method that would be in time. */
export function LateNotice({ terms }: { terms: CartTerms }) {
  const { t } = useTranslation();
  const titles = [...new Set(lateLines(terms).map(({ title }) => title))].join(', ');
  if (!titles) return null;
  const [inTime] = terms.methods
    .filter(({ dates }) => dates?.arrivesByChristmas)
    .sort((a, b) => a.totals.shipping - b.totals.shipping);
  return (
    <Notice tone="warning" message={t('cart.lateGifts', { method: terms.chosen.name, titles })}>
      {inTime && (
        <Button
          label={t('cart.switchMethod', { method: inTime.name })}
          variant="secondary"
          size="small"
          onPress={() => chooseMethod(inTime.id)}
        />
      )}
    </Notice>
  );
}

/** For a gift that no method can bring in time, while others still can be. */
export function GiftsInTime({ terms }: { terms: CartTerms }) {
  const { t } = useTranslation();
  const site = useSite();
  const now = useNow();
  const hopeless = lateLines(terms).find(
    ({ delivery }) => !delivery.some(({ arrivesByChristmas }) => arrivesByChristmas),
  );
  if (!hopeless || christmasPhase(site, now) !== 'inSeason') return null;
  return (
    <SimilarGifts
      productId={hopeless.productId}
      arrivesBy={christmasDeadline(site, now)}
      title={t('cart.similarInTime')}
    />
  );
}
