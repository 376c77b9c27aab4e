import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Screen } from '../../components/layout/Screen';

export function GuestSupport() {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.title')}>
      <SignInPrompt
        icon={MessageCircle}
        title={t('support.guestTitle')}
        message={t('support.guestMessage')}
      />
    </Screen>
  );
}
