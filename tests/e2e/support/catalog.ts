import { expect, type Page } from '@playwright/test';

export const cards = (scope: Pick<Page, 'getByTestId'>) =>
  scope.getByTestId('product-card').filter({ visible: true });
export const grid = (page: Page) => page.getByTestId('product-grid').filter({ visible: true });
export const list = async (t, params) =>
  (await t.anonymous.get(`/products?${new URLSearchParams({ site: 'us', ...params })}`)).body;

/** Tries until enough pages have loaded for the grid to reach so far. */
export const scrollGridTo = (page: Page, offset: number) =>
  expect
    .poll(() => grid(page).evaluate((list, top) => ((list.scrollTop = top), list.scrollTop), offset), {
      intervals: [100],
    })
    .toBe(offset);
