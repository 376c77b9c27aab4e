import 'antd/dist/reset.css';
import { consolePalette, palettes } from '@giftshop/contract/tokens/palette';
import { radius } from '@giftshop/contract/tokens/scale';
import { QueryClientProvider } from '@tanstack/react-query';
import { App, ConfigProvider, type ThemeConfig } from 'antd';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { router } from './layouts/router';
import { queryClient } from './services/query-client';
import { prefetchSites } from './services/site';

const theme: ThemeConfig = {
  token: {
    colorPrimary: consolePalette.accent,
    colorLink: consolePalette.accent,
    colorBgLayout: consolePalette.page,
    colorTextDescription: palettes.light.mutedOnGrey,
    borderRadius: radius.sm,
  },
  components: {
    Layout: { siderBg: consolePalette.sidebar, headerBg: palettes.light.card, headerPadding: '0 24px' },
    Menu: { darkItemBg: consolePalette.sidebar },
  },
};

void prefetchSites();

createRoot(document.getElementById('root') as HTMLElement).render(
  <ConfigProvider theme={theme}>
    <App>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </App>
  </ConfigProvider>,
);
