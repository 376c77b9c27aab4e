import { fireEvent, screen } from '@testing-library/react-native';
import { SitePicker } from '../src/screens/sites/SitePicker';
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
  expect(await screen.findByText('Wähle deine Region')).toBeTruthy();
});
