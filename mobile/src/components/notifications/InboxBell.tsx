import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadCount } from '../../hooks/notifications';
import { CountBadge } from '../primitives/CountBadge';
import { IconButton } from '../primitives/IconButton';

export function InboxBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unread ? t('notifications.unreadCount', { unread }) : t('notifications.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    >
      <CountBadge count={unread} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { top: 1, left: 19 } });
