import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/root';
import { Results } from '../src/screens/catalog/Results';
import { SitePicker } from '../src/screens/sites/SitePicker';
import { followShopTime } from '../src/store/clock';
import { useSiteStore } from '../src/store/site';
import { renderScreen, serve, usSite } from './support';

const deSite = {
  ...usSite,
  id: 'de',
  region: 'Deutschland',
  currency: 'EUR',
  language: 'de',
  locale: 'de-DE',
};

test('the site changes only after the prompt is confirmed, and the language with it', async () => {
  serve({ 'GET /sites': [usSite, deSite] });
  await renderScreen(SitePicker);
  fireEvent.press(await screen.findByRole('radio', { name: /Deutschland/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  expect(useSiteStore.getState().site?.id).toBe('us');

  fireEvent.press(screen.getByRole('radio', { name: /Deutschland/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Switch region' }));
  expect(await screen.findByText('Wähle deine Region', { includeHiddenElements: true })).toBeTruthy();
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Home' } });
});

test('results show an honest card, promise Christmas only online, and open the style on the card', async () => {
  const card = {
    id: 'us-1',
    variantId: 'us-1-2',
    title: 'Knit Stocking',
    imageUrl: '/p.png',
    price: 907,
    wasPrice: 1295,
    shownPercent: 30,
    productionDays: 3,
    artwork: null,
  };
  serve({
    'GET /products': {
      items: [card],
      total: 1,
      nextCursor: null,
      facets: {},
      rewrite: null,
      pricesChangeAt: null,
    },
  });
  followShopTime('2027-12-10T15:00:00Z');
  await renderScreen(Results, { params: { q: 'stocking' } });
  const label = 'Knit Stocking, $9.07, was $12.95, 30% off';
  await screen.findByRole('button', { name: `${label}, Arrives by Christmas` }, { timeout: 10_000 });

  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Offline')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: label }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Product',
    params: { productId: 'us-1', variantId: 'us-1-2' },
  });
});
