import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/root';
import { EmptyState } from '../primitives/EmptyState';

export function EmptyCart() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ShoppingBag}
      title={t('cart.empty')}
      message={t('cart.emptyHint')}
      action={{ label: t('cart.browse'), onPress: () => openTab('Home') }}
    />
  );
}
