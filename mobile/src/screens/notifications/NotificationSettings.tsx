import { occasions } from '@giftshop/contract/catalog/vocabulary';
import type { NotificationSettings as Settings } from '@giftshop/contract/notifications/schemas';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { GuestInbox } from '../../components/notifications/GuestInbox';
import { NotifySwitches } from '../../components/notifications/NotifySwitches';
import { Card } from '../../components/primitives/Card';
import { Chip, ChipGroup } from '../../components/primitives/Chip';
import { QueryState } from '../../components/primitives/QueryState';
import { Row, RowGroup } from '../../components/primitives/Rows';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';
import { useMuteOccasion, useNotificationSettings } from '../../hooks/notifications';
import { askPermission, useNotifyPrefs, usePushPermission } from '../../hooks/push';
import { push } from '../../services/device/push/push';
import { useSignedIn } from '../../store/session';

function MutedOccasions({ mutedOccasions }: Settings) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMuteOccasion();
  return (
    <Card title={t('notifications.muteTitle')}>
      <Text color="muted">{t('notifications.muteHint')}</Text>
      <ChipGroup>
        {occasions.map((occasion) => {
          const muted =
            isPending && variables.occasion === occasion
              ? variables.muted
              : mutedOccasions.includes(occasion);
          return (
            <Chip
              key={occasion}
              label={t(`vocabulary.occasions.${occasion}`)}
              icon={muted ? BellOff : undefined}
              selected={muted}
              onPress={() => mutate({ occasion, muted: !muted })}
            />
          );
        })}
      </ChipGroup>
    </Card>
  );
}

function ConsentRecord({ consents }: Settings) {
  const { t } = useTranslation();
  const { dayOf } = useFormat();
  if (consents.length === 0) return null;
  return (
    <RowGroup title={t('notifications.record')}>
      {consents.map(({ kind, granted, at }) => (
        <Row
          key={kind}
          label={t(`notifications.kinds.${kind}.label`)}
          hint={t(granted ? 'notifications.turnedOn' : 'notifications.turnedOff', { day: dayOf(at, 'full') })}
        />
      ))}
    </RowGroup>
  );
}

/** A switch set on another device, or on by default, has not brought this one's prompt. */
function ThisDevice() {
  const { t } = useTranslation();
  const state = usePushPermission()?.state;
  const anyOn = Object.values(useNotifyPrefs().prefs ?? {}).includes(true);
  if (!anyOn || !state || state === 'denied') return null;
  const words = {
    title: t('notifications.testMessage.title'),
    body: t('notifications.testMessage.body'),
    link: '/inbox',
  };
  return (
    <RowGroup title={t('notifications.testTitle')}>
      {state === 'unasked' ? (
        <Row icon={Bell} label={t('notifications.allow')} onPress={askPermission} />
      ) : (
        <Row icon={BellRing} label={t('notifications.test')} onPress={() => void push.fireTest(words)} />
      )}
    </RowGroup>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const settings = useNotificationSettings();
  return (
    <Screen title={t('notifications.title')}>
      {signedIn ? (
        <>
          <NotifySwitches />
          <ThisDevice />
          <QueryState query={settings}>
            {(data) => (
              <>
                <MutedOccasions {...data} />
                <ConsentRecord {...data} />
              </>
            )}
          </QueryState>
        </>
      ) : (
        <GuestInbox />
      )}
    </Screen>
  );
}
