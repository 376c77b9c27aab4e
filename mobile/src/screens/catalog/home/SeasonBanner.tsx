import { currentSeason } from '@giftshop/contract/catalog/seasons';
import { christmasDeadline } from '@giftshop/contract/delivery/calculator';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/catalog/Banner';
import { useProductSample } from '../../../hooks/catalog';
import { useNow } from '../../../hooks/clock';
import { useFormat } from '../../../hooks/format';
import { useIsLive } from '../../../hooks/network';
import { openTab } from '../../../navigation/root';
import { useSite } from '../../../store/site';

const grounds = {
  christmas: 'fir',
  valentines: 'wine',
  mothersDay: 'wine',
  fathersDay: 'fir',
  wedding: 'night',
  birthday: 'night',
  thankYou: 'fir',
} as const;

export function SeasonBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const site = useSite();
  const now = useNow();
  const { occasion, date } = currentSeason(site, now);
  const filters = { occasions: [occasion], arrivesBy: date };
  const sample = useProductSample({ filters }, 8);
  const live = useIsLive(sample);
  const isChristmas = occasion === 'christmas';

  function message() {
    if (!isChristmas) return date && format.date(date, 'weekday');
    if (!live) return undefined;
    const deadline = { date: format.date(christmasDeadline(site, now)) };
    return christmasPhase(site, now) === 'inSeason'
      ? t('home.stillTime', deadline)
      : t('christmas.tooLate.message', deadline);
  }

  return (
    <Banner
      ground={grounds[occasion]}
      eyebrow={t(`vocabulary.occasions.${occasion}`)}
      title={t(`home.seasons.${occasion}.title`)}
      message={message()}
      gifts={sample.data?.items}
      action={{
        label: t(`home.seasons.${occasion}.action`),
        onPress: () => (isChristmas ? openTab('Christmas') : navigation.navigate('Results', filters)),
      }}
    />
  );
}
