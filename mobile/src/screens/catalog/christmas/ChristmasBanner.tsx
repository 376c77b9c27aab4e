import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/catalog/Banner';
import { useFormat } from '../../../hooks/format';
import { christmasOnly, type ChristmasState } from './state';

export function ChristmasBanner({ state, gifts }: { state: ChristmasState; gifts?: ProductCard[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { phase, deadline, inTime } = state;
  const facts = { year: deadline.slice(0, 4), date: format.date(deadline) };
  const amount = (count: number) => ({ count, amount: format.number(count) });
  return (
    <Banner
      ground="fir"
      eyebrow={t(`christmas.${phase}.eyebrow`, facts)}
      title={t(`christmas.${phase}.title`, facts)}
      message={
        phase === 'inSeason'
          ? t('christmas.inSeason.message', amount(inTime))
          : phase === 'loading'
            ? undefined
            : t(`christmas.${phase}.message`, facts)
      }
      gifts={gifts}
      action={{
        label: t(phase === 'inSeason' ? 'christmas.shopInTime' : 'christmas.shopAll'),
        onPress: () =>
          navigation.navigate('Results', {
            ...christmasOnly,
            arrivesBy: phase === 'inSeason' ? deadline : undefined,
          }),
      }}
    />
  );
}
