import { Empty, Result, Skeleton } from 'antd';
import { lazy, Suspense, type ComponentType } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { Loaded } from '../components/Loaded';
import { pages } from '../pages';
import { SignIn } from '../pages/sign-in/SignIn';
import { useConsoleStore } from '../services/console-store';
import { useSites } from '../services/site';
import { ConsoleFrame } from './ConsoleFrame';

const routes = pages.map((page) => ({ ...page, Content: lazy(page.load) }));

function ForChosenSite({ Content, needsNoSite }: { Content: ComponentType; needsNoSite?: boolean }) {
  const { query, chosen } = useSites();
  return (
    <Loaded query={query}>
      {() =>
        chosen || needsNoSite ? (
          <Suspense fallback={<Skeleton active />}>
            <Content key={chosen?.id} />
          </Suspense>
        ) : (
          <Empty description="The shop has no site yet. Add one under Sites." />
        )
      }
    </Loaded>
  );
}

export function ConsoleRoutes() {
  const session = useConsoleStore((state) => state.session);
  if (!session) return <SignIn />;
  return (
    <ConsoleFrame username={session.username}>
      <Routes>
        {routes.map(({ path, Content, needsNoSite }) => (
          <Route
            key={path}
            path={path}
            element={<ForChosenSite Content={Content} needsNoSite={needsNoSite} />}
          />
        ))}
        <Route path="/" element={<Navigate to={pages[0]?.path ?? ''} replace />} />
        <Route path="*" element={<Result status="404" title="There is no such page" />} />
      </Routes>
    </ConsoleFrame>
  );
}
