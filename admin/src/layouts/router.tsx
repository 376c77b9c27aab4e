import { Button, Empty, Result } from 'antd';
import type { ComponentType } from 'react';
import { createBrowserRouter, Outlet, replace } from 'react-router';
import { Loaded } from '../components/Loaded';
import { pages } from '../pages';
import { SignIn } from '../pages/sign-in/SignIn';
import { useConsoleStore } from '../services/console-store';
import { useSites } from '../services/site';
import { ConsoleFrame } from './ConsoleFrame';

/** Another site starts the page afresh, so that nothing chosen or checked for one is applied to the other. */
function ForChosenSite({ Content, needsNoSite }: { Content: ComponentType; needsNoSite?: boolean }) {
  const { query, chosen } = useSites();
  return (
    <Loaded query={query}>
      {() =>
        chosen || needsNoSite ? (
          <Content key={chosen?.id} />
        ) : (
          <Empty description="The shop has no site yet. Add one under Sites." />
        )
      }
    </Loaded>
  );
}

function ForStaff() {
  const session = useConsoleStore((state) => state.session);
  if (!session) return <SignIn />;
  return (
    <ConsoleFrame username={session.username}>
      <Outlet />
    </ConsoleFrame>
  );
}

// Most often the shop was updated, and the files of this tab's version are gone.
const failure = (
  <Result
    status="error"
    title="This page could not be shown"
    extra={<Button onClick={() => location.reload()}>Reload</Button>}
  />
);

// The router loads a page's code itself: React.lazy would hold each first visit back by 300 ms.
const pageRoutes = pages.map(({ path, load, needsNoSite }) => ({
  path,
  hydrateFallbackElement: <></>,
  errorElement: failure,
  lazy: async () => ({
    element: <ForChosenSite Content={(await load()).default} needsNoSite={needsNoSite} />,
  }),
}));

export const router = createBrowserRouter(
  [
    {
      Component: ForStaff,
      children: [
        ...pageRoutes,
        { index: true, hydrateFallbackElement: <></>, loader: () => replace(pages[0]?.path ?? '') },
        { path: '*', element: <Result status="404" title="There is no such page" /> },
      ],
    },
  ],
  { basename: '/admin' },
);
