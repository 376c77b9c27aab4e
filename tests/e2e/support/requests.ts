import type { Page, Route } from '@playwright/test';

/** The next request for `url`, which waits until the test continues or answers it. */
export const hold = (page: Page, url: string | RegExp) =>
  new Promise<Route>((resolve) => void page.route(url, resolve, { times: 1 }));
