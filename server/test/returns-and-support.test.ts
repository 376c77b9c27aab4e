import { randomUUID } from 'node:crypto';
import { dayMs } from '@giftshop/contract/calendar/dates';
import { beforeEach, describe, expect, test } from 'vitest';
import { queryRows } from '../src/db/database';
import { addProduct, addPromotion } from './support/fixtures';
import { makeOrder, refundedAtGateway } from './support/orders';
import { quartersPhoto, upload } from './support/personalization';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const staff = await t.staff();
const start = t.shop.clock.now();
beforeEach(() => t.setTime(start));

const delivered = (order = {}) => makeOrder(t, { status: 'delivered', staff, ...order });
const ask = ({ shopper, order }, request = {}) =>
  shopper.post('/returns', {
    orderId: order.id,
    lineIds: [order.lines[0].id],
    kind: 'return',
    reason: 'damaged',
    ...request,
  });
const decide = ({ id }, action, details = {}) =>
  staff.post(`/admin/returns/${id}/actions`, { action, reply: 'Send it to our workshop.', ...details });
const stockOf = async ({ id }) =>
  (await queryRows<any>(t.shop.db, 'select stock from variants where id = $1', [id]))[0].stock;

describe('returns', () => {
  test('2 x 5000 at 20%, returned after the promotion: 8000 is refunded, once', async () => {
    const product = await addProduct(t.shop);
    await addPromotion(t.shop, [product.id], { endsAt: new Date(start.getTime() + 1000) });
    const bought = await delivered({ product, quantity: 2 });
    t.advance(2000);
    const request = (await ask(bought, { note: ' The heel is torn. ' })).body;
    expect(request).toMatchObject({ status: 'requested', amount: 8000, note: 'The heel is torn.' });
    expect((await decide(request, 'refund')).body.code).toBe('wrongStatus');
    await decide(request, 'approve');
    expect((await decide(request, 'receive')).body.actions).toEqual(['refund']);
    const answers = await Promise.all([decide(request, 'refund'), decide(request, 'refund')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await refundedAtGateway(t, bought.order)).toBe(8000);
    expect((await ask(bought)).body.code).toBe('lineNotReturnable');
    expect((await bought.shopper.get(`/returns?orderId=${bought.order.id}`)).body.items).toMatchObject([
      { status: 'refunded', reply: 'Send it to our workshop.' },
    ]);
  });

  test('day 99 is accepted, day 100 and an unshipped order are not', async () => {
    const [inTime, late, paid] = [await delivered(), await delivered(), await makeOrder(t)];
    expect((await ask(paid)).body.code).toBe('notShipped');
    t.advance(99 * dayMs);
    expect((await ask(inTime)).status).toBe(200);
    t.advance(dayMs);
    expect((await ask(late)).body).toMatchObject({
      code: 'returnWindowClosed',
      details: { lastDay: '2028-02-17' },
    });
  });

  test('a line has one open request, and may be asked for again after a rejection', async () => {
    const [a, b] = [await addProduct(t.shop), await addProduct(t.shop)];
    const bought = await delivered({ lines: [a, b].map(({ variantId }) => ({ variantId })) });
    const [first, second] = bought.order.lines.map(({ id }) => id);
    const answers = await Promise.all([ask(bought, { lineIds: [first, first] }), ask(bought)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const request = answers.find(({ status }) => status === 200)!.body;
    expect(request.amount).toBe(5000);
    expect((await ask(bought, { lineIds: [first, second] })).status).toBe(409);
    expect((await decide(request, 'reject', { reply: ' ' })).status).toBe(400);
    await decide(request, 'reject');
    expect((await ask(bought, { lineIds: [first, second] })).body.amount).toBe(10_000);
  });

  test('a bad request names its fault and makes nothing', async () => {
    const product = await addProduct(t.shop, { variants: [{}, { stock: 0 }] });
    const [bought, other] = [await delivered({ product }), await delivered()];
    const exchange = (exchangeVariantId?: string) => ask(bought, { kind: 'exchange', exchangeVariantId });
    expect((await exchange()).body.message).toContain('An exchange needs a style');
    expect((await exchange(other.product.variantId)).body.code).toBe('otherProduct');
    expect((await exchange(product.variants[1].id)).body.code).toBe('styleUnavailable');
    expect((await ask(bought, { lineIds: [other.order.lines[0].id] })).status).toBe(404);
    expect((await ask(bought, { lineIds: [] })).status).toBe(400);
    expect((await ask(bought, { reason: ' ' })).status).toBe(400);
    expect((await bought.shopper.get('/returns')).body.items).toEqual([]);
  });

  async function approvedExchange() {
    const product = await addProduct(t.shop, { variants: [{}, { stock: 5 }], fields: [{ type: 'name' }] });
    const bought = await delivered({ product, quantity: 2, personalization: { name: 'Ava' } });
    const style = product.variants[1];
    const request = (await ask(bought, { kind: 'exchange', exchangeVariantId: style.id })).body;
    await decide(request, 'approve');
    expect(await stockOf(style)).toBe(3);
    return { ...bought, style, request };
  }

  test('an exchange is made with the same name, shipped, and refunds nothing', async () => {
    const { order, style, request } = await approvedExchange();
    const [replacement] = (await decide(request, 'receive')).body.replacements;
    const workshopFile = async ({ id }) => (await staff.get(`/admin/order-lines/${id}/workshop/0/svg`)).body;
    expect(await workshopFile(replacement)).toContain('<path');
    expect(await workshopFile(replacement)).toBe(await workshopFile(order.lines[0]));
    expect(
      (await decide(request, 'shipExchange', { carrier: 'DHL', trackingNo: 'JD01' })).body,
    ).toMatchObject({
      status: 'exchangeShipped',
      exchangeStyleName: 'Style 2',
      trackingNo: 'JD01',
      actions: [],
    });
    expect([await stockOf(style), await refundedAtGateway(t, order)]).toEqual([3, 0]);
  });

  test('a rejected exchange gives its stock back', async () => {
    const { style, request } = await approvedExchange();
    await decide(request, 'reject');
    expect(await stockOf(style)).toBe(5);
  });

  test('deleting the account turns an open exchange into a refund', async () => {
    const { shopper, order, style, request } = await approvedExchange();
    await shopper.delete('/account');
    expect((await decide(request, 'receive')).body).toMatchObject({
      kind: 'return',
      email: null,
      actions: ['refund'],
    });
    await decide(request, 'refund');
    expect([await stockOf(style), await refundedAtGateway(t, order)]).toEqual([5, 10_000]);
  });

  test('staff see a site’s open requests, longest-waiting first', async () => {
    const requests = [];
    for (let n = 0; n < 3; n++) requests.push((await ask(await delivered({ siteId: 'gb' }))).body);
    await decide(requests[1], 'reject');
    expect((await staff.get('/admin/returns?site=gb&status=open')).body).toMatchObject({
      total: 2,
      items: [{ id: requests[0].id, currency: 'GBP' }, { id: requests[2].id }],
    });
  });
});

describe('support', async () => {
  const photo = await quartersPhoto().jpeg().toBuffer();

  test('a thread goes from open to answered to closed, and writing opens it again', async () => {
    const { shopper, order } = await makeOrder(t, { siteId: 'de' });
    const body = 'Wo ist <b>mein</b> Paket?\nDanke 🎄';
    const { id } = (await shopper.post('/support/threads', { topic: 'order', orderId: order.id, body })).body;
    expect((await staff.get('/admin/support/threads?site=de&status=open')).body).toMatchObject({
      total: 1,
      items: [{ id, orderNumber: order.number, preview: body }],
    });
    await staff.post(`/admin/support/threads/${id}/messages`, { body: 'Unterwegs.' });
    expect((await shopper.get('/support/threads')).body.items).toMatchObject([
      { status: 'answered', preview: 'Unterwegs.' },
    ]);
    expect((await staff.post(`/admin/support/threads/${id}/close`)).body.status).toBe('closed');
    expect(
      (await shopper.post(`/support/threads/${id}/messages`, { body: 'Noch nicht da.' })).body,
    ).toMatchObject({
      status: 'open',
      messages: [{ fromStaff: false, body }, { fromStaff: true }, { body: 'Noch nicht da.' }],
    });
  });

  test('a message sent twice arrives once', async () => {
    const shopper = await t.shopper();
    const twice = (path, body) => {
      const message = { messageId: randomUUID(), body };
      return Promise.all([shopper.post(path, message), shopper.post(path, message)]);
    };
    const [first, second] = await twice('/support/threads', 'Hello');
    expect(second.body.id).toBe(first.body.id);
    await twice(`/support/threads/${first.body.id}/messages`, 'Anyone?');
    expect((await shopper.get(`/support/threads/${first.body.id}`)).body.messages).toHaveLength(2);
  });

  test('a custom design keeps the draft, valid or not, and its photos outlive other uploads', async () => {
    const shopper = await t.shopper();
    const product = await addProduct(t.shop, { fields: [{ type: 'initials' }, { type: 'photo' }] });
    const keys = [];
    for (let n = 0; n < 3; n++) keys.push((await upload(shopper, photo)).body.key);
    const personalization = { initials: 'ABCD', photo: keys[0] };
    const { body } = await shopper.post('/support/threads', {
      topic: 'customDesign',
      body: 'Can you fit four?',
      photoKey: keys[1],
      design: { productId: product.id, personalization: { ...personalization, unknown: 'x' } },
    });
    expect(body.design.personalization).toEqual(personalization);
    t.advance(60 * dayMs);
    await t.runSweeps('expire-photos');
    const statuses = await Promise.all(keys.map(async (key) => (await shopper.get(`/media/${key}`)).status));
    expect(statuses).toEqual([200, 200, 404]);
  });

  test('an empty, overlong or 21st thread is refused and leaves nothing', async () => {
    const shopper = await t.shopper();
    const open = (message) => shopper.post('/support/threads', { body: 'Hello', ...message });
    for (const message of [
      { body: ' ' },
      { body: 'x'.repeat(2001) },
      { body: 'a\0' },
      { photoKey: 'none' },
    ]) {
      expect((await open(message)).status).toBe(400);
    }
    for (let n = 0; n < 20; n++) await open({});
    expect((await open({})).body.code).toBe('tooManyThreads');
    expect((await shopper.get('/support/threads')).body.items).toHaveLength(20);
  });
});
