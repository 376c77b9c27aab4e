import type { ThreadStatus } from '@giftshop/contract/support/limits';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/primitives/StatusPill';

const statusTones = { open: 'gold', answered: 'success', closed: 'neutral' } as const;

export function ThreadStatusPill({ status }: { status: ThreadStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`support.statuses.${status}`)} tone={statusTones[status]} />;
}
