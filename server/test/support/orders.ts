import { randomUUID } from 'node:crypto';
import { queryRows } from '../../src/db/database';
import { addProduct } from './fixtures';

export const addresses = {
  us: {
    name: 'Ava Stone',
    lines: ['12 Holly Lane'],
    city: 'Albany',
    region: 'NY',
    postcode: '12207',
    country: 'US',
    phone: '518 555 0142',
  },
  gb: {
    name: 'Ava Stone',
    lines: ['12 Holly Lane'],
    city: 'Leeds',
    postcode: 'LS1 1AA',
    country: 'GB',
    phone: '',
  },
  de: {
    name: 'Ava Stein',
    lines: ['Tannenweg 12'],
    city: 'Berlin',
    postcode: '10115',
    country: 'DE',
    phone: '',
  },
  au: {
    name: 'Ava Stone',
    lines: ['12 Holly Lane'],
    city: 'Sydney',
    postcode: '2000',
    country: 'AU',
    phone: '',
  },
};

function bodyOf({ status, body }) {
  if (status >= 400) throw new Error(`The shop answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const changeCart = (client, change, siteId = 'us') =>
  client.put('/cart', { siteId, changes: [{ id: randomUUID(), ...change }] });

export const addToCart = (client, variantId, { quantity = 1, personalization = {}, siteId = 'us' } = {}) =>
  changeCart(client, { kind: 'add', variantId, quantity, personalization }, siteId);

/** Orders whatever is in the cart, at its present total. */
export async function placeOrder(
  shopper,
  { siteId = 'us', shippingMethodId = 'standard', key = randomUUID(), ...rest }: any = {},
) {
  const { methods } = bodyOf(await shopper.get(`/cart?site=${siteId}`));
  const expectedTotal = methods.find(({ id }) => id === shippingMethodId)?.total ?? 0;
  const order = { siteId, address: addresses[siteId], shippingMethodId, expectedTotal, ...rest };
  return shopper.post('/orders', order, { 'idempotency-key': key });
}

/** Opens the order's payment page, and answers a function that submits it. */
export async function openPaymentPage(t, shopper, orderId) {
  const { url } = bodyOf(await shopper.post(`/orders/${orderId}/pay`));
  return (outcome = 'succeed') =>
    t.anonymous.post(new URL(url).pathname.replace('/api/v1', ''), `outcome=${outcome}`, {
      'content-type': 'application/x-www-form-urlencoded',
    });
}

const ship = { action: 'ship', carrier: 'UPS', trackingNo: '1Z999AA10123456784' };
const staffSteps = {
  inProduction: [{ action: 'startProduction' }],
  shipped: [ship],
  delivered: [ship, { action: 'deliver' }],
};

/**
 * Takes an order to `status` through the API, at the shop's present time; a cancelled one was paid first.
 * It holds `quantity` of `product`'s first style, or else `lines` of `{variantId, quantity, personalization}`.
 */
export async function makeOrder(
  t,
  { status = 'paid', quantity, personalization, lines, ...given }: any = {},
) {
  const { shippingMethodId, siteId = given.product?.siteId ?? 'us' } = given;
  const shopper = given.shopper ?? (await t.shopper());
  const product = given.product ?? (lines ? undefined : await addProduct(t.shop, { siteId }));
  bodyOf(await changeCart(shopper, { kind: 'clear' }, siteId));
  for (const { variantId, ...line } of lines ?? [
    { variantId: product.variantId, quantity, personalization },
  ]) {
    bodyOf(await addToCart(shopper, variantId, { ...line, siteId }));
  }
  const { id } = bodyOf(await placeOrder(shopper, { siteId, shippingMethodId }));
  if (status !== 'pendingPayment') {
    const submit = await openPaymentPage(t, shopper, id);
    bodyOf(await submit(status === 'paymentFailed' ? 'refuse' : 'succeed'));
  }
  if (status === 'cancelled') bodyOf(await shopper.post(`/orders/${id}/cancel`));
  const staff = staffSteps[status] && (given.staff ?? (await t.staff()));
  for (const step of staffSteps[status] ?? []) bodyOf(await staff.post(`/admin/orders/${id}/actions`, step));
  return { order: bodyOf(await shopper.get(`/orders/${id}`)), shopper, product };
}

/** What the gateway's own books say was sent back. */
export async function refundedAtGateway(t, { id }) {
  await t.runJobs();
  const [payment] = await queryRows<any>(t.shop.db, 'select refunded from stand_in.payments where key = $1', [
    id,
  ]);
  return payment.refunded;
}
