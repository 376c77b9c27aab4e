import type { Page } from '@playwright/test';

export const drawn = (page: Page) => page.locator('[data-testid=live-preview][aria-busy=false]');
export const linesOf = async (shopper) => (await shopper.get('/cart?site=us')).body.lines;

/** Sample gifts that have this type of field and show an example for `key`. */
export async function sampleCards(t, type: string, key = type) {
  const filters = encodeURIComponent(JSON.stringify({ personalizationTypes: [type] }));
  const { items } = (await t.anonymous.get(`/products?site=us&limit=100&filters=${filters}`)).body;
  return items.filter(({ artwork, soldOut }) => artwork?.preset[key] && !soldOut);
}

export const name = { type: 'name', label: 'Name', maxLength: 14 };
