import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { navigationRef } from '../src/navigation/root';
import { Checkout } from '../src/screens/checkout/Checkout';
import { placeOrder } from '../src/services/api/checkout';
import { forgetCheckout } from '../src/store/checkout';
import { storesLoaded } from '../src/store/persisted';
import { forgetGuestDevice, startSession } from '../src/store/session';
import { renderScreen, serve, usSite } from './support';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })) }));

const line: any = {
  id: 'line-1',
  variantId: 'us-1-1',
  title: 'Stocking',
  styleName: 'Red',
  artwork: null,
  fields: [],
  personalization: {},
  quantity: 2,
  listPrice: 5000,
  unitPrice: 4000,
  problem: null,
  delivery: [],
};
const request: any = { siteId: 'us', shippingMethodId: 'standard', expectedTotal: 8000 };

beforeEach(async () => {
  await storesLoaded();
  startSession({ token: 'shopper_secret', userId: 'user-1' });
  forgetGuestDevice();
  forgetCheckout();
});

test('Pay checks the address, agrees to the total and dates shown, and opens the page in a browser window', async () => {
  const expectedWindow = { etaFrom: '2027-12-20', etaTo: '2027-12-22' };
  const requests = serve({
    'GET /cart': {
      siteId: 'us',
      lines: [line],
      notices: [],
      methods: [{ ...usSite.shippingMethods[0], ...expectedWindow }],
    },
    'GET /addresses': { items: [] },
    'POST /orders': { id: 'order-1', status: 'pendingPayment' },
    'POST /orders/order-1/pay': { url: 'https://pay.test/1' },
  });
  await renderScreen(Checkout);
  await screen.findByText(/^Expected Dec 20/);
  const pay = () => fireEvent.press(screen.getByRole('button', { name: 'Pay $80.00' }));
  const typed = {
    'Full name': 'Ava Stone',
    'Street address': '12 Holly Lane',
    City: 'Albany',
    'ZIP code': '122',
  };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(screen.getByLabelText(label), text);
  pay();
  await screen.findByText('This doesn’t look right for that country');
  fireEvent.changeText(screen.getByLabelText('ZIP code'), '12207 ');
  pay();

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('OrderConfirmation'));
  expect(
    requests.filter(({ method }) => method === 'post').map(({ data }) => JSON.parse(data)),
  ).toMatchObject([
    { expectedTotal: 8000, expectedWindow, address: { postcode: '12207', country: 'US' } },
    { returnTo: 'app' },
  ]);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.test/1',
    'giftshop://orders/order-1/confirmation',
    expect.anything(),
  );
});

describe('paying again', () => {
  /** A server that makes one order for each key. */
  function serveOrders() {
    const orders: any[] = [];
    serve({
      'POST /orders': ({ headers }) => {
        const key = headers['Idempotency-Key'];
        if (!orders.some((order) => order.key === key))
          orders.push({ id: `order-${orders.length}`, key, status: 'pendingPayment' });
        return orders.find((order) => order.key === key);
      },
      'POST /orders/order-0/cancel': () => {
        if (orders[0].status === 'pendingPayment') orders[0].status = 'cancelled';
        return orders[0];
      },
    });
    return orders;
  }

  test.each([
    ['the same cart', 'pendingPayment', line, ['pendingPayment']],
    ['the same cart', 'paid', line, ['paid']],
    ['the same cart', 'paymentFailed', line, ['paymentFailed', 'pendingPayment']],
    ['a changed cart', 'pendingPayment', { ...line, quantity: 3 }, ['cancelled', 'pendingPayment']],
    ['a changed cart', 'paid', { ...line, quantity: 3 }, ['paid']],
    ['a new cart', 'paid', { ...line, id: 'line-2' }, ['paid', 'pendingPayment']],
  ])('for %s, with the first order %s, never leaves two to pay', async (_cart, status, second, statuses) => {
    const orders = serveOrders();
    await placeOrder(request, [line]);
    orders[0].status = status;
    expect((await placeOrder(request, [second])).id).toBe(orders.at(-1).id);
    expect(orders.map((order) => order.status)).toEqual(statuses);
  });
});
