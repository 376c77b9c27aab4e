import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Text } from 'react-native';
import { useCart } from '../src/hooks/cart';
import { addToCart, useCartSync } from '../src/hooks/cartChanges';
import { syncCart } from '../src/services/api/cart';
import { useCartQueue } from '../src/store/cartQueue';
import { storesLoaded } from '../src/store/persisted';
import { endSession, startSession, useSession } from '../src/store/session';
import { Refusal, renderScreen, serve } from './support';

jest.mock('../src/services/device/network', () => ({ checkConnection: jest.fn() }));

const gift = {
  productId: 'us-1',
  variantId: 'us-1-1',
  title: 'Stocking',
  styleName: 'Red',
  imageUrl: null,
  artwork: null,
  fields: [],
  personalization: { name: 'Ava' },
  quantity: 1,
  listPrice: 2000,
  unitPrice: 2000,
};

function Contents() {
  useCartSync();
  const lines = useCart().data?.lines ?? [];
  return (
    <Text>
      {lines.map((line) => `${line.quantity} ${line.queued ? 'queued' : 'saved'}`).join() || 'empty'}
    </Text>
  );
}

/** A cart that applies each change id once. `faults` replace its next answers to a change. */
function serveCart(...faults: (Refusal | 'lost')[]) {
  const applied = new Set<string>();
  const cart = () => {
    const lines = applied.size > 0 ? [{ ...gift, id: 'line', quantity: applied.size }] : [];
    return { siteId: 'us', lines, notices: [], methods: [] };
  };
  const requests = serve({
    'GET /cart': cart,
    'POST /cart/merge': cart,
    'PUT /cart': ({ data }) => {
      const fault = faults.shift();
      if (fault instanceof Refusal) return fault;
      applied.add(JSON.parse(data).changes[0].id);
      if (fault) throw new AxiosError('Network Error');
      return cart();
    },
  });
  return { applied, calls: (method: string) => requests.filter((request) => request.method === method) };
}

const setOnline = (online: boolean) => act(async () => onlineManager.setOnline(online));
const add = () => act(() => addToCart(gift).catch((error) => error.code));
const queued = () => useCartQueue.getState().queue;

beforeEach(async () => {
  await storesLoaded();
  endSession();
  useCartQueue.setState({ queue: [], refused: [] });
  onlineManager.setOnline(true);
});

test('an offline add survives a restart and a lost answer, and counts once', async () => {
  const { applied, calls } = serveCart('lost');
  await setOnline(false);
  await renderScreen(Contents);
  expect(await add()).toBe('queued');
  screen.unmount();

  const stored = await AsyncStorage.getItem('giftshop.cartQueue');
  useCartQueue.setState({ queue: [] });
  await AsyncStorage.setItem('giftshop.cartQueue', stored!);
  await useCartQueue.persist.rehydrate();
  await renderScreen(Contents);
  await screen.findByText('1 queued');

  await setOnline(true);
  await act(syncCart);
  await screen.findByText('1 saved');
  expect([calls('put').length, applied.size, queued()]).toEqual([2, 1, []]);
});

test('a refusal reaches the form that waits for it, and otherwise is kept and announced', async () => {
  serveCart(new Refusal(409, 'soldOut'), new Refusal(409, 'soldOut'));
  await renderScreen(Contents);
  expect(await add()).toBe('soldOut');
  expect(useCartQueue.getState().refused).toEqual([]);

  await setOnline(false);
  await add();
  await setOnline(true);
  await screen.findByText('Stocking couldn’t be saved to your cart');
  expect(useCartQueue.getState()).toMatchObject({ queue: [], refused: [{ gift }] });
});

test.each([
  ['the same shopper gets it', 'ava', 1],
  ['another shopper does not', 'leo', 0],
])('an add that meets an expired sign-in is hidden from the guest, and %s', async (_name, userId, count) => {
  const { applied, calls } = serveCart(new Refusal(401, 'unauthorized'));
  startSession({ token: 'first', userId: 'ava' });
  await renderScreen(Contents);
  expect(await add()).toBe('queued');
  await act(syncCart);
  await screen.findByText('empty');
  expect(applied.size).toBe(0);

  const { deviceId } = useSession.getState();
  await act(async () => startSession({ token: 'second', userId }));
  await waitFor(() => expect([queued(), useSession.getState().guestDeviceId]).toEqual([[], null]));
  expect(applied.size).toBe(count);
  expect(JSON.parse(calls('post').at(-1)!.data)).toEqual({ deviceId, siteId: 'us' });
});
