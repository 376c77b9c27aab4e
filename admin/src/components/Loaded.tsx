import type { UseQueryResult } from '@tanstack/react-query';
import { Alert, Button, Skeleton } from 'antd';
import type { ReactNode } from 'react';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A failure is never shown as an empty list, and a failed reload does not take away a form in use. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const retry = <Button onClick={() => void query.refetch()}>Try again</Button>;
  return (
    <>
      {query.error && <Alert type="error" showIcon title={query.error.message} action={retry} />}
      {query.data !== undefined ? children(query.data) : !query.error && <Skeleton active />}
    </>
  );
}
