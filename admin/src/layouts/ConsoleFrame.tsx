import { palettes } from '@giftshop/contract/tokens/palette';
import { consoleSidebarWidth, fontSize, space } from '@giftshop/contract/tokens/scale';
import { Button, Flex, Layout, Menu, Select, Typography } from 'antd';
import { Gift } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { pages } from '../pages';
import { menuGroups } from '../pages/console-page';
import { api } from '../services/api';
import { useConsoleStore } from '../services/console-store';
import { useSites } from '../services/site';
import { useLeave } from '../services/unsaved';
import { useLeaveGuard } from './leave-guard';

const menuItems = menuGroups.map((group) => ({
  type: 'group' as const,
  label: group,
  children: pages.flatMap(({ path, menu, load }) =>
    menu?.group === group
      ? [
          {
            key: path,
            icon: <menu.icon size={16} />,
            label: <Link to={path}>{menu.label}</Link>,
            // The page's code is fetched while the pointer is still on its way.
            onMouseEnter: () => void load().catch(() => undefined),
          },
        ]
      : [],
  ),
}));

const signOut = () => api.delete('/admin/session').finally(() => useConsoleStore.setState({ session: null }));

export function ConsoleFrame({ username, children }: { username: string; children: ReactNode }) {
  const section = `/${useLocation().pathname.split('/')[1] ?? ''}`;
  const { sites, chosen } = useSites();
  const leave = useLeave();
  useLeaveGuard();
  return (
    <Layout style={{ minHeight: '100vh' }}>
      <Layout.Sider width={consoleSidebarWidth} breakpoint="lg" collapsedWidth={0}>
        <Flex align="center" gap={space.sm} style={{ padding: space.lg, color: palettes.light.onNight }}>
          <Gift color={palettes.light.gold} />
          <strong style={{ fontSize: fontSize.section }}>Giftshop</strong>
        </Flex>
        <Menu theme="dark" mode="inline" selectedKeys={[section]} items={menuItems} />
      </Layout.Sider>
      <Layout>
        <Layout.Header>
          <Flex justify="space-between" align="center" style={{ height: '100%' }}>
            <Select
              aria-label="Site"
              style={{ width: 240 }}
              value={chosen?.id}
              options={sites.map(({ id, region, currency }) => ({
                value: id,
                label: `${region} (${currency})`,
              }))}
              onChange={(siteId) => leave(() => useConsoleStore.setState({ siteId }))}
            />
            <Flex align="center" gap={space.sm}>
              <Typography.Text type="secondary">{username}</Typography.Text>
              <Button onClick={() => leave(() => void signOut())}>Sign out</Button>
            </Flex>
          </Flex>
        </Layout.Header>
        <Layout.Content style={{ padding: space.lg }}>{children}</Layout.Content>
      </Layout>
    </Layout>
  );
}
