import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../account/SignInPrompt';

export function GuestInbox() {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon={Bell}
      title={t('notifications.guestTitle')}
      message={t('notifications.guestMessage')}
    />
  );
}
