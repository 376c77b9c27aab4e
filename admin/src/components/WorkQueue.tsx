import { Drawer, type TableColumnsType } from 'antd';
import { useState, type ComponentType } from 'react';
import { useSite } from '../services/site';
import { OpenLink, useOpenRow } from './OpenLink';
import { ChoiceFilter, FilterBar } from './FilterBar';
import { PagedTable } from './PagedTable';

interface Props<Row> {
  /** Answers pages for `site` and `status`. The list starts on the status `open`. */
  path: string;
  statuses: Record<string, { label: string }>;
  /** The first column, a link that also opens a row from the keyboard. */
  link: { title: string; text(row: Row): string };
  columns: TableColumnsType<Row>;
  emptyText: string;
  drawerTitle: string;
  Detail: ComponentType<{ id: string }>;
}

/** What waits for staff on the chosen site: a status filter, a table, and a drawer whose address is `?id=`. */
export function WorkQueue<Row extends { id: string }>({
  statuses,
  link,
  columns,
  drawerTitle,
  Detail,
  ...table
}: Props<Row>) {
  const site = useSite();
  const [status, setStatus] = useState<string | undefined>('open');
  const { openId, open, close } = useOpenRow();
  const options = Object.entries(statuses).map(([value, { label }]) => ({ value, label }));
  const renderLink = (_: unknown, row: Row) => <OpenLink id={row.id}>{link.text(row)}</OpenLink>;
  return (
    <>
      <FilterBar>
        <ChoiceFilter
          aria-label="Status"
          placeholder="Any status"
          options={options}
          value={status}
          onChange={setStatus}
        />
      </FilterBar>
      <PagedTable<Row>
        {...table}
        filters={{ site: site.id, status }}
        onOpen={open}
        columns={[{ title: link.title, render: renderLink }, ...columns]}
      />
      <Drawer title={drawerTitle} size={560} open={!!openId} onClose={close}>
        {openId && <Detail key={openId} id={openId} />}
      </Drawer>
    </>
  );
}
