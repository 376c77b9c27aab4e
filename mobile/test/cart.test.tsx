import { addLine } from '@giftshop/contract/cart/lines';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Text } from 'react-native';
import { useCart } from '../src/hooks/cart';
import { addToCart, removeCartLine, setQuantity, useCartSync } from '../src/hooks/cartChanges';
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

let shown: readonly any[] = [];

function Contents() {
  useCartSync();
  const lines = (shown = useCart().data?.lines ?? []);
  return (
    <Text>
      {lines.map((line) => `${line.quantity} ${line.queued ? 'queued' : 'saved'}`).join() || 'empty'}
    </Text>
  );
}

/** A cart that applies each change id once. `faults` replace its next answers to a change. */
function serveCart(...faults: (Refusal | 'lost')[]) {
  const applied = new Set<string>();
  let lines: readonly any[] = [];
  const cart = () => ({ siteId: 'us', lines, notices: [], methods: [] });
  function apply({ id, kind, lineId, quantity }) {
    if (applied.has(id)) return;
    applied.add(id);
    if (kind === 'add') lines = addLine(lines, { ...gift, id: `line ${applied.size}` }).lines;
    if (kind === 'remove') lines = lines.filter((line) => line.id !== lineId);
    if (kind === 'update') lines = lines.map((line) => (line.id === lineId ? { ...line, quantity } : line));
  }
  const requests = serve({
    'GET /cart': cart,
    // As when the account has the same gifts: the guest's lines join those.
    'POST /cart/merge': () => {
      lines = lines.map((line) => ({ ...line, id: `the account's ${line.id}` }));
      return cart();
    },
    'PUT /cart': ({ data }) => {
      const fault = faults.shift();
      if (fault instanceof Refusal) return fault;
      apply(JSON.parse(data).changes[0]);
      if (fault) throw new AxiosError('Network Error');
      return cart();
    },
  });
  return {
    applied,
    cart,
    calls: (method: string) => requests.filter((request) => request.method === method),
  };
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

describe('a gift that is removed stays removed', () => {
  const remove = () => act(async () => removeCartLine(shown[0]));

  async function expectEmptyOnceSent(cart: () => { lines: readonly unknown[] }) {
    await screen.findByText('empty');
    await setOnline(true);
    await act(syncCart);
    await screen.findByText('empty');
    expect([cart().lines, useCartQueue.getState()]).toEqual([[], { queue: [], refused: [] }]);
  }

  test('when the answer to its add was lost', async () => {
    const { cart } = serveCart('lost');
    await renderScreen(Contents);
    await screen.findByText('empty');
    await act(async () => {
      await addToCart(gift);
      onlineManager.setOnline(false);
    });
    await screen.findByText('1 queued');
    expect(cart().lines).toHaveLength(1);
    await remove();
    await expectEmptyOnceSent(cart);
  });

  test.each([
    ['was added twice', [add, add, remove]],
    ['was removed and added again before', [add, remove, add, remove]],
  ])('when it %s offline', async (_name, steps) => {
    const { cart } = serveCart();
    await setOnline(false);
    await renderScreen(Contents);
    for (const step of steps) await step();
    await expectEmptyOnceSent(cart);
  });

  test('without a word, when its add is refused', async () => {
    const { cart } = serveCart(new Refusal(409, 'soldOut'));
    await setOnline(false);
    await renderScreen(Contents);
    await add();
    await remove();
    await expectEmptyOnceSent(cart);
  });
});

test('a change reaches its gift after the merge has given the line another id', async () => {
  const { cart } = serveCart();
  await renderScreen(Contents);
  await add();
  await screen.findByText('1 saved');
  await setOnline(false);
  await act(async () => setQuantity(shown[0], 3));
  await act(async () => startSession({ token: 'first', userId: 'ava' }));
  await setOnline(true);
  await act(syncCart);
  await screen.findByText('3 saved');
  expect(cart().lines).toMatchObject([{ id: "the account's line 1", quantity: 3 }]);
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
