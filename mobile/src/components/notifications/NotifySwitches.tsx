import { notificationKinds, type NotificationKind } from '@giftshop/contract/notifications/kinds';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account';
import { useNotifyPrefs, usePushPermission } from '../../hooks/push';
import { push } from '../../services/device/push/push';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { RowGroup, SwitchRow } from '../primitives/Rows';
import { Text } from '../primitives/Text';
import { kindIcons } from './kindIcons';

function BlockedNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon={BellOff} message={t('notifications.blocked')}>
      <Text color="mutedOnGrey">
        {t('notifications.blockedHint')} {!push.openSettings && t('notifications.blockedInBrowser')}
      </Text>
      {push.openSettings && (
        <Button
          variant="secondary"
          size="small"
          label={t('media.openSettings')}
          onPress={push.openSettings}
        />
      )}
    </Notice>
  );
}

/** The four switches. They work whatever the system allows, since the inbox and the prices follow them alone. */
export function NotifySwitches({ title, children }: { title?: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const { prefs, change } = useNotifyPrefs();
  const blocked = usePushPermission()?.blocked ?? [];
  const isPrivate = useMe().data?.personalizeSuggestions === false;

  function warningOf(kind: NotificationKind) {
    if (kind === 'promos' && isPrivate && prefs?.promos) return t('notifications.needsSuggestions');
    return blocked.includes(kind) ? t('notifications.blocked') : undefined;
  }

  return (
    <>
      <RowGroup title={title} footnote={t('notifications.restraint')}>
        {notificationKinds.map((kind) => (
          <SwitchRow
            key={kind}
            icon={kindIcons[kind]}
            label={t(`notifications.kinds.${kind}.label`)}
            hint={t(`notifications.kinds.${kind}.hint`)}
            warning={warningOf(kind)}
            value={prefs?.[kind] ?? false}
            disabled={!prefs}
            onChange={(on) => void change(kind, on)}
          />
        ))}
        {children}
      </RowGroup>
      {blocked.length > 0 && <BlockedNotice />}
    </>
  );
}
