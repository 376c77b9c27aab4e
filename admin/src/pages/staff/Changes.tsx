import type { StaffChange } from '@giftshop/contract/staff/schemas';
import { Typography } from 'antd';
import { useState } from 'react';
import { Page } from '../../components/Page';
import { FilterBar, SearchFilter } from '../../components/FilterBar';
import { PagedTable } from '../../components/PagedTable';
import { formatSiteTime, useSite } from '../../services/site';

export default function Changes() {
  const site = useSite();
  const [q, setQuery] = useState('');
  return (
    <Page title="Changes" hint={`Who changed what, on every site. Times are ${site.timeZone}.`}>
      <FilterBar>
        <SearchFilter placeholder="A username, an id or any word" onSearch={setQuery} />
      </FilterBar>
      <PagedTable<StaffChange>
        path="/admin/changes"
        filters={{ q }}
        emptyText="No changes"
        expandable={{
          rowExpandable: ({ details }) => details.length > 2,
          expandedRowRender: ({ details }) => (
            <Typography.Text style={{ wordBreak: 'break-all' }}>{details}</Typography.Text>
          ),
        }}
        columns={[
          { title: 'When', render: (_, { at }) => formatSiteTime(at, site) },
          { title: 'Who', dataIndex: 'username' },
          { title: 'What', dataIndex: 'summary' },
          { title: 'Where', dataIndex: 'target' },
        ]}
      />
    </Page>
  );
}
