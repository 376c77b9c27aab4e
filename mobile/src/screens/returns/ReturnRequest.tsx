import {
  isInReturnWindow,
  lastReturnDay,
  returnableLines,
  returnDays,
} from '@giftshop/contract/returns/rules';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { useNow } from '../../hooks/clock';
import { useFormat } from '../../hooks/format';
import { useOrder } from '../../hooks/orders';
import { useReturns } from '../../hooks/returns';
import { goBack } from '../../navigation/root';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { ReturnForm } from './ReturnForm';

export function ReturnRequest({ route }: ScreenProps<'ReturnRequest'>) {
  const { t } = useTranslation();
  const { date } = useFormat();
  const now = useNow();
  const signedIn = useSignedIn();
  const order = useOrder(route.params.orderId);
  const requests = useReturns(route.params.orderId);

  const inWindow = !!order.data && isInReturnWindow(order.data, now);
  const lines = order.data && requests.data ? returnableLines(order.data.lines, requests.data) : [];
  if (order.data && inWindow && lines.length > 0) return <ReturnForm order={order.data} lines={lines} />;

  const lastDay = order.data && lastReturnDay(order.data);
  const outOfWindow = lastDay
    ? t('returns.ended', { days: returnDays, date: date(lastDay, 'full') })
    : t('returns.notYet');
  return (
    <Screen title={t('returns.title')}>
      {signedIn ? (
        <QueryState<unknown> query={order.data ? requests : order}>
          {() => (
            <EmptyState
              icon={Undo2}
              title={inWindow ? t('returns.nothingLeft') : outOfWindow}
              action={{ label: t('common.back'), onPress: goBack }}
            />
          )}
        </QueryState>
      ) : (
        <SignInPrompt icon={Undo2} title={t('returns.guestTitle')} />
      )}
    </Screen>
  );
}
