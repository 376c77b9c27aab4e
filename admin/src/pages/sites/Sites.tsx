import type { Site } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Card, Flex, Table } from 'antd';
import { useState } from 'react';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useRead } from '../../services/hooks';
import { useSites } from '../../services/site';
import { CategoryDialog } from './CategoryDialog';
import { SiteDialog } from './SiteDialog';

export default function Sites() {
  const [open, setOpen] = useState<{ site?: Site; categories?: true }>();
  const close = () => setOpen(undefined);
  const asShoppersSee = useSites().sites;
  const ordering = ({ id, paymentsEnabled }: Site) => {
    if (!paymentsEnabled) return 'Off';
    return asShoppersSee.some((site) => site.id === id && !site.paymentsEnabled)
      ? 'Waits for a payment gateway'
      : 'On';
  };
  return (
    <Page
      title="Sites"
      hint="Each site has its own catalogue, promotions and delivery terms."
      actions={
        <Button type="primary" onClick={() => setOpen({})}>
          New site
        </Button>
      }
    >
      <Card>
        <Loaded query={useRead<Site[]>('/admin/sites')}>
          {(sites) => (
            <Table
              rowKey="id"
              pagination={false}
              dataSource={sites}
              columns={[
                { title: 'Id', dataIndex: 'id' },
                { title: 'Region', dataIndex: 'region' },
                { title: 'Currency', dataIndex: 'currency' },
                { title: 'Locale', dataIndex: 'locale' },
                { title: 'Time zone', dataIndex: 'timeZone' },
                { title: 'Ordering', render: (_, site) => ordering(site) },
                {
                  render: (_, site) => (
                    <Flex gap={space.xs}>
                      <Button size="small" onClick={() => setOpen({ site })}>
                        Edit
                      </Button>
                      <Button size="small" onClick={() => setOpen({ site, categories: true })}>
                        Categories
                      </Button>
                    </Flex>
                  ),
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {open &&
        (open.site && open.categories ? (
          <CategoryDialog site={open.site} onClose={close} />
        ) : (
          <SiteDialog site={open.site} onClose={close} />
        ))}
    </Page>
  );
}
