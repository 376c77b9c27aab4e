import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { signOut } from '../src/hooks/account';
import { useNotificationUpkeep } from '../src/hooks/notificationUpkeep';
import { useFirstOrderPrompt } from '../src/hooks/push';
import { navigationRef, onNavigatorReady } from '../src/navigation/root';
import { Profile } from '../src/screens/account/Profile';
import { syncInbox } from '../src/services/api/inbox';
import { createLocalPush } from '../src/services/device/push/localPush';
import { followShopTime } from '../src/store/clock';
import { usePushMemory } from '../src/store/notifications';
import { storesLoaded } from '../src/store/persisted';
import { endSession, startSession } from '../src/store/session';
import { setSite } from '../src/store/site';
import { renderScreen, serve, usSite } from './support';
import { system } from './systemNotifications';

jest.mock('expo-task-manager', () => ({
  defineTask: (name, run) => (require('./systemNotifications').system.task = run),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
  unregisterTaskAsync: async () => undefined,
}));

const sockets = [];
global.WebSocket = class {
  closed = false;
  sent = [];
  constructor(readonly url) {
    sockets.push(this);
  }
  send = (text) => this.sent.push(text);
  close = () => (this.closed = true);
} as any;
const signal = (type) => act(async () => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) }));

/** 10:00 in New York. */
const now = '2027-11-10T15:00:00.000Z';
const item = (id, change = {}) => ({
  id,
  kind: 'offers',
  reason: 'campaign',
  title: `Offer ${id}`,
  body: 'Hello',
  link: `/search?q=${id}`,
  imageUrl: null,
  occasion: null,
  sentAt: now,
  endsAt: null,
  read: false,
  ...change,
});
const shipped = item('7', {
  kind: 'orderUpdates',
  reason: 'order',
  title: 'Order 100001 has shipped',
  link: '/orders/o1',
});
const tonight = item('9', { sentAt: '2027-11-10T23:00:00.000Z' });

let shop;
const me = () => ({
  id: 'a',
  email: 'a@example.com',
  siteId: 'us',
  createdAt: now,
  personalizeSuggestions: true,
  notifyPrefs: shop.prefs,
});

beforeEach(async () => {
  await storesLoaded();
  endSession();
  system.reset();
  usePushMemory.setState({ asked: false });
  followShopTime(now);
  setSite(usSite);
  startSession({ token: 'shopper_a', userId: 'a' });
  shop = {
    prefs: { offers: false, newProducts: false, promos: false, orderUpdates: true },
    items: [],
    upcoming: [],
  };
  shop.requests = serve({
    'GET /me': me,
    'PATCH /me': ({ data }) => ((shop.prefs = { ...shop.prefs, ...JSON.parse(data).notifyPrefs }), me()),
    'GET /notifications': () => ({
      items: shop.items,
      unread: shop.items.length,
      nextCursor: null,
      notifyPrefs: shop.prefs,
    }),
    'POST /notifications/schedule': () => ({ items: shop.upcoming }),
    'POST /notifications/7/open': null,
  });
});

const asked = (url) => shop.requests.filter((request) => request.url === url).length;
const titlesShown = () => system.shown.map(({ content }) => content.title);

function OpenApp() {
  useNotificationUpkeep();
  return null;
}

async function subscribe() {
  system.permission = { status: 'granted' };
  shop.prefs.offers = true;
  await syncInbox();
}

test('a fresh install asks only when a switch goes on; a refusal leads to Settings and is rechecked on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(Profile);
  const offers = await screen.findByRole('switch', { name: 'Offers', disabled: false });
  expect(screen.queryByText('Off in system settings')).toBeNull();
  expect(system.prompts).toEqual([]);

  system.answer = 'denied';
  fireEvent.press(offers);
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getAllByText('Off in system settings')).toHaveLength(5);
  expect(system.prompts).toEqual([
    { channels: Platform.OS === 'android' ? ['offers', 'newProducts', 'promos', 'orderUpdates'] : [] },
  ]);
  expect(shop.prefs.offers).toBe(true);

  system.permission = { status: 'granted' };
  act(() => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  await waitFor(() => expect(screen.queryByText('Off in system settings')).toBeNull());
});

test('the first order asks once, and a yes switches no marketing on', async () => {
  const Confirmation = () => (useFirstOrderPrompt(true), null);
  await renderScreen(Confirmation);
  await waitFor(() => expect(usePushMemory.getState().asked).toBe(true));
  expect(system.prompts).toHaveLength(1);
  expect(shop.requests.filter(({ method }) => method === 'patch')).toEqual([]);
});

test.each([true, false])(
  'Acceptance check 7: with the toggle %s, that decides whether the update rings, once',
  async (on) => {
    system.permission = { status: 'granted' };
    shop.prefs.orderUpdates = on;
    await renderScreen(OpenApp);
    await waitFor(() => expect(asked('/notifications')).toBe(1));
    await sockets.at(-1).onopen();
    expect(sockets.at(-1)).toMatchObject({
      url: 'wss://shop.test/api/v1/notifications/live',
      sent: ['{"token":"shopper_a"}'],
    });

    await act(syncInbox);
    shop.items = [shipped];
    await signal('changed');
    await waitFor(() => expect(asked('/notifications')).toBe(3));
    await act(syncInbox);
    const trigger = Platform.OS === 'android' ? { channelId: 'orderUpdates' } : null;
    expect(system.shown).toMatchObject(on ? [{ content: { title: shipped.title }, trigger }] : []);
  },
);

test('a tap that starts the app opens the notification’s screen', async () => {
  system.lastResponse = {
    notification: { request: { identifier: '7', content: { data: { link: shipped.link } } } },
  };
  await renderScreen(OpenApp);
  act(onNavigatorReady);
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'o1' } }),
  );
  expect([asked('/notifications/7/open'), system.lastResponse]).toEqual([1, null]);
});

test('the background task catches up, but rings for no stale offer and for none at night', async () => {
  await subscribe();
  shop.items = [item('2'), item('1', { sentAt: '2027-11-09T15:00:00.000Z' })];
  await system.task();
  followShopTime('2027-11-11T02:30:00Z');
  shop.items = [shipped, item('3'), ...shop.items];
  await system.task();
  expect(titlesShown()).toEqual(['Offer 2', shipped.title]);
});

test('a known offer is scheduled by the shop’s clock, is not shown again, and goes when the shop withdraws it', async () => {
  shop.upcoming = [tonight, item('10', { sentAt: '2027-11-11T13:00:00.000Z' })];
  await subscribe();
  expect((system.scheduled.get('9').trigger.date - Date.now()) / 3_600_000).toBeCloseTo(8, 1);
  followShopTime(tonight.sentAt);
  Object.assign(shop, { items: [tonight], upcoming: [] });
  await syncInbox();
  expect([[...system.scheduled.keys()], system.shown]).toEqual([['9'], []]);
});

test('switching off cancels what is scheduled even if the shop cannot be told', async () => {
  shop.upcoming = [tonight];
  await subscribe();
  await renderScreen(Profile);
  const offers = await screen.findByRole('switch', { name: 'Offers', checked: true });
  serve({});
  fireEvent.press(offers);
  await waitFor(() => expect(system.scheduled.size).toBe(0));
  await screen.findByRole('switch', { name: 'Offers', checked: true });
});

test('A signs out offline and B signs in: nothing of A’s reaches the phone', async () => {
  shop.upcoming = [tonight];
  await subscribe();
  await renderScreen(OpenApp);
  const lineOfA = sockets.at(-1);
  let answerA;
  const requests = serve({
    'POST /notifications/schedule': ({ headers }) => ({
      items: headers.Authorization.endsWith('_a') ? [tonight] : [],
    }),
    'GET /notifications': ({ headers }) =>
      headers.Authorization.endsWith('_a')
        ? new Promise((resolve) => (answerA = resolve))
        : { items: [], notifyPrefs: shop.prefs },
  });
  const late = syncInbox().catch(() => 'dropped');
  await waitFor(() => expect(answerA).toBeDefined());
  await act(async () => signOut());
  expect([lineOfA.closed, system.scheduled.size]).toEqual([true, 0]);

  await act(async () => startSession({ token: 'shopper_b', userId: 'b' }));
  const sentAsA = requests.length;
  await act(async () => answerA({ items: [shipped], notifyPrefs: shop.prefs }));
  await act(syncInbox);
  expect([await late, system.shown, system.scheduled.size]).toEqual(['dropped', [], 0]);
  expect(new Set(requests.slice(sentAsA).map(({ headers }) => headers.Authorization))).toEqual(
    new Set(['Bearer shopper_b']),
  );
});

test('the local version keeps the switches in memory and fires test notifications', async () => {
  const [local, heard] = [createLocalPush(), jest.fn()];
  local.onReceive(heard);
  await local.fireTest(shipped);
  await local.setPrefs(shop.prefs);
  await local.fireTest(shipped);
  await local.show(item('1') as any);
  expect(heard.mock.calls).toEqual([[{ ...shipped, id: 'test' }, false]]);
  expect([await local.requestPermission(), await local.getToken()]).toEqual([true, 'shopper_a']);
});
