import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { openSignIn } from '../../navigation/root';
import { EmptyState } from '../primitives/EmptyState';

/** What a screen that needs an account shows a guest. Signing in returns to it. */
export function SignInPrompt(props: { icon: LucideIcon; title: string; message?: string }) {
  const { t } = useTranslation();
  return <EmptyState {...props} action={{ label: t('account.signIn'), onPress: () => openSignIn() }} />;
}
