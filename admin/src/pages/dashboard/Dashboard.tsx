import { dashboardDays, type Dashboard as Overview } from '@giftshop/contract/dashboard/schemas';
import { formatMoney } from '@giftshop/contract/money/format';
import { space } from '@giftshop/contract/tokens/scale';
import { Badge, Card, Empty, Flex } from 'antd';
import { Link } from 'react-router';
import { Figures } from '../../components/Figures';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useRead } from '../../services/hooks';
import { useSite } from '../../services/site';

type Todo = Overview['todo'];

const tasks: Record<keyof Todo, { label: string; to: string }> = {
  ordersLate: { label: 'Orders that are late or at risk', to: '/production' },
  ordersToStart: { label: 'Paid orders to start', to: '/production' },
  messagesWaiting: { label: 'Shoppers waiting for a reply', to: '/support' },
  returnsWaiting: { label: 'Open returns and exchanges', to: '/returns' },
  parcelsOverdue: { label: 'Parcels past their promised date', to: '/orders' },
  refundsUnconfirmed: { label: 'Refunds that the gateway has not confirmed', to: '/orders' },
  productsSoldOut: { label: 'Products with a sold-out style', to: '/products?state=soldOut' },
  compareAtHidden: {
    label: 'Products whose compare-at price is hidden for being over 30% off',
    to: '/products?state=compareAtHidden',
  },
};

function TodoList({ todo }: { todo: Todo }) {
  const due = (Object.keys(tasks) as (keyof Todo)[]).filter((task) => todo[task] > 0);
  return (
    <Card title="To do">
      {due.length === 0 && <Empty image={Empty.PRESENTED_IMAGE_SIMPLE} description="Nothing is waiting" />}
      <Flex vertical gap={space.md}>
        {due.map((task) => (
          <Flex key={task} justify="space-between">
            <Link to={tasks[task].to}>{tasks[task].label}</Link>
            <Badge count={todo[task]} overflowCount={99_999} color="blue" />
          </Flex>
        ))}
      </Flex>
    </Card>
  );
}

export default function Dashboard() {
  const site = useSite();
  return (
    <Page title="Dashboard" hint="Sales are paid orders that were not cancelled, before returns.">
      <Loaded query={useRead<Overview>('/admin/dashboard', { site: site.id })}>
        {({ today, recent, activeProducts, todo }) => (
          <>
            <Figures
              figures={[
                { title: 'Orders today', value: today.orders },
                { title: 'Sales today', value: formatMoney(today.amount, site) },
                {
                  title: `Sales in ${dashboardDays} days`,
                  value: formatMoney(recent.amount, site),
                  note: `Orders: ${recent.orders}`,
                },
                { title: 'Active products', value: activeProducts },
              ]}
            />
            <TodoList todo={todo} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
