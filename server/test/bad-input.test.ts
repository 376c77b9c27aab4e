import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addProduct, addPromotion } from './support/fixtures';
import { valuesFor } from './support/openapi-values';
import { addresses, addToCart, makeOrder } from './support/orders';
import { startTestShop } from './support/test-shop';

const requestsPerRoute = Number(process.env.BAD_INPUT_RUNS ?? 30);

const t = await startTestShop();
const { paths } = (await t.anonymous.get('/openapi.json')).body;
const product = await addProduct(t.shop, {
  variants: [{}, { stock: 500 }],
  fields: [{ type: 'name', maxLength: 12, required: false }],
});
const promotion = await addPromotion(t.shop, [product.id]);
const shopper = await t.shopper();
const staff = await t.staff();
const orders = [];
for (const status of ['pendingPayment', 'paid', 'shipped', 'delivered']) {
  orders.push((await makeOrder(t, { status, shopper, staff, product })).order);
}
const cartLineIds = (await addToCart(shopper, product.variantId)).body.lines.map(({ id }) => id);
const lineIds = [...orders.map(({ lines }) => lines[0].id), ...cartLineIds];
const orderIds = orders.map(({ id }) => id);
const variantIds = product.variants.map(({ id }) => id);

const known = {
  site: ['us', 'us', 'de', 'xx'],
  siteId: ['us', 'us', 'au', 'xx'],
  productId: [product.id],
  ids: [product.id],
  variantId: variantIds,
  exchangeVariantId: variantIds,
  orderId: orderIds,
  lineId: lineIds,
  lineIds,
  promotionId: [promotion.id],
  address: [addresses.us, addresses.de, { ...addresses.us, name: 'A\u0000\ud800' }],
  shippingMethodId: ['standard', 'constructor'],
  startTime: ['00:00', '23:59'],
  filters: [
    '{"arrivesBy":"9999-12-31"}',
    '{"arrivesBy":"0000-01-01"}',
    '{"minPrice":9007199254740991}',
    '{"categories":["__proto__"]}',
    {},
  ],
};
const idsFor = (path) => [path.includes('orders') ? orderIds : [], product.id, promotion.id, 'us'].flat();
const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed());

const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, route]) => [method, path, route]),
);

it.each(routes)('%s %s never answers 5xx', async (method, path, route) => {
  // These end the caller's sign-in, which the other routes still need.
  const endsSignIn = method === 'delete' && /session|account/.test(path);
  const isForStaff = route['x-access'] === 'staff';
  const client = endsSignIn ? await (isForStaff ? t.staff() : t.shopper()) : isForStaff ? staff : shopper;
  const parametersIn = (place) =>
    fc.record(
      Object.fromEntries(
        (route.parameters ?? [])
          .filter((parameter) => parameter.in === place)
          .map(({ name, schema }) => [name, valuesFor(schema, { ...known, id: idsFor(path) }, name)]),
      ),
      {
        requiredKeys: (route.parameters ?? [])
          .filter((parameter) => parameter.in === place && parameter.required)
          .map(({ name }) => name),
      },
    );
  const bodySchema = route.requestBody?.content['application/json']?.schema;
  const requests = fc.record({
    inPath: parametersIn('path'),
    query: parametersIn('query'),
    body: method === 'get' ? fc.constant(undefined) : valuesFor(bodySchema ?? {}, known),
  });

  for (const { inPath, query, body } of fc.sample(requests, { seed: 2027, numRuns: requestsPerRoute })) {
    const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
    const url = `${path.replace(/\{(.+?)\}/g, (_, name) => inUrl(inPath[name]))}?${search.join('&')}`;
    const headers = {
      'idempotency-key': crypto.randomUUID(),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const answer = await client[method](url, JSON.stringify(body), headers);
    const request = `${url} ${JSON.stringify(body)}`.slice(0, 1500);
    expect(answer.status, request).toBeLessThan(500);
    if (answer.status >= 400 && typeof answer.body !== 'string') {
      expect(answer.body, request).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }
  }
});

it('leaves no job that fails', async () => {
  await t.runSweeps();
  expect((await t.shop.jobs.backlog()).filter(([, waiting]) => waiting > 0)).toEqual([]);
});
