import type { Page } from '@playwright/test';

export const cards = (scope: Pick<Page, 'getByTestId'>) =>
  scope.getByTestId('product-card').filter({ visible: true });
export const grid = (page: Page) => page.getByTestId('product-grid').filter({ visible: true });
export const list = async (t, params) =>
  (await t.anonymous.get(`/products?${new URLSearchParams({ site: 'us', ...params })}`)).body;
