import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/primitives/Text';

export function Home() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Home')}>
      <Text>{t('sites.lead')}</Text>
    </Screen>
  );
}
