import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'react-router';

/** The row that a page shows in its drawer. It is kept in the address, so that it can be linked to. */
export function useOpenRow() {
  const [search, setSearch] = useSearchParams();
  return {
    openId: search.get('id'),
    open: ({ id }: { id: string }) => setSearch({ id }),
    close: () => setSearch({}),
  };
}

/** Lets the keyboard open a row, as a click on it does. */
export function OpenLink({ id, children }: { id: string; children: ReactNode }) {
  return (
    <Link to={`?id=${id}`} onClick={(event) => event.stopPropagation()}>
      {children}
    </Link>
  );
}
