import type { Site } from '@giftshop/contract/sites/schemas';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from '../src/components/primitives/ConfirmDialog';
import { ToastHost } from '../src/components/primitives/ToastHost';
import { startTranslations } from '../src/i18n/setup';
import { linkConfig } from '../src/navigation/links';
import { navigationRef } from '../src/navigation/root';
import { http } from '../src/services/api/client';
import { queryClient } from '../src/services/cache/queryClient';
import { storesLoaded } from '../src/store/persisted';
import { setSite } from '../src/store/site';

export const usSite: Site = {
  id: 'us',
  region: 'United States',
  currency: 'USD',
  language: 'en',
  locale: 'en-US',
  paymentsEnabled: true,
  timeZone: 'America/New_York',
  euPriceRule: false,
  closedDates: [],
  cutOffHour: null,
  extraProductionDays: 0,
  christmasDeadlineDay: 24,
  shippingMethods: [
    {
      id: 'standard',
      name: 'Standard',
      fee: 595,
      freeAbove: 6900,
      minDays: 3,
      maxDays: 5,
      countries: ['US'],
    },
  ],
};

export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {}
}

/**
 * Answers the app's requests: `serve({ 'GET /sites': [usSite], 'PUT /cart': (request) => ... })`.
 * A route that is not listed gets a 404. Returns the requests as they arrive.
 */
export function serve(routes: Record<string, unknown>): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  http.defaults.adapter = async (config) => {
    requests.push(config);
    const name = `${config.method!.toUpperCase()} ${config.url}`;
    const route = name in routes ? routes[name] : new Refusal(404, 'not_found');
    const data = typeof route === 'function' ? await route(config) : route;
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof Refusal)) return response;
    const refused = { ...response, status: data.status, data: { code: data.code, message: data.code } };
    throw new AxiosError(data.code, undefined, config, null, refused);
  };
  return requests;
}

// The cache tells screens of an answer from a timer, and a list ends its first layout a frame later. No test is there to wrap them.
notifyManager.setNotifyFunction((notify) => act(notify));
const nextFrame = global.requestAnimationFrame;
global.requestAnimationFrame = (draw) => nextFrame((time) => act(() => void draw(time)));
// Some queries set a timer for their own removal, which would keep Jest from exiting. Mutations cannot be cleared so.
afterAll(() => queryClient.clear());
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, retry: false },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});
startTranslations();

const Stack = createNativeStackNavigator();

/** Shows one screen with the app's providers and an empty cache. Other routes are blank: ask `navigationRef` where it went. */
export async function renderScreen(screen: ComponentType<any>, { params = {}, site = usSite } = {}) {
  await storesLoaded();
  queryClient.clear();
  setSite(site);
  return render(
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="UnderTest" component={screen} initialParams={params} />
            {Object.keys(linkConfig.screens).map((name) => (
              <Stack.Screen key={name} name={name} component={View} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
        <ConfirmDialog />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
}
