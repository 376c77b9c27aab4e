import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isGone, useErrorText } from '../../hooks/errors';
import { useOnline } from '../../hooks/network';
import { goBack } from '../../navigation/root';
import { checkConnection } from '../../services/device/network';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Loading } from './Skeleton';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  if (isGone(error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={errorText(error)}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    );
  }
  const action = { label: t('common.retry'), onPress: online ? onRetry : checkConnection };
  return online ? (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title={t('common.connectToContinue')}
      message={t('common.notSaved')}
      action={action}
    />
  );
}

/** The same for one part of a screen. Its button is busy until what `onRetry` returns has settled. */
export function RetryNotice({ error, onRetry }: { error: unknown; onRetry: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const [retrying, setRetrying] = useState(false);
  function retry() {
    setRetrying(true);
    void onRetry().finally(() => setRetrying(false));
  }
  return (
    <Notice
      icon={online ? CircleAlert : WifiOff}
      message={online ? errorText(error) : t('common.connectToContinue')}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('common.retry')}
        busy={online && retrying}
        onPress={online ? retry : () => checkConnection()}
      />
    </Notice>
  );
}

interface Props<T> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { data: T | undefined; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** The data if there is any, even stale; otherwise a skeleton, or the failure with a retry button. */
export function QueryState<T>({ query, skeleton, children }: Props<T>) {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused' || (query.error && query.fetchStatus === 'idle')) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton ?? <Loading />;
}
