import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { httpPaymentGateway } from './http-payment-gateway';

let received: any[];
let answer: { status: number; body?: object; headers?: Record<string, string> };
beforeEach(() => void (received = []));

const server = createServer(async (request, response) => {
  received.push({ url: request.url, headers: request.headers, body: await json(request) });
  response.writeHead(answer.status, answer.headers).end(answer.body && JSON.stringify(answer.body));
}).listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());

const url = `http://127.0.0.1:${(server.address() as any).port}/v1/`;
const settings = { url, apiKey: 'key', callbackSecret: 'whsec_c2VjcmV0' };
const gateway = httpPaymentGateway(settings);
const payment: any = { orderNumber: '100001', amount: 2980, currency: 'JPY' };
const refund = { paymentId: 'pay_1', amount: 500, currency: 'JPY' };

test('a payment and a refund are posted with the API key and their idempotency keys', async () => {
  const page = { id: 'pay_1', url: 'https://pay.example/1' };
  answer = { status: 201, body: page };
  expect(await gateway.createPayment('order-1', payment)).toEqual(page);
  answer = { status: 204 };
  await gateway.refund('refund-1', refund);

  const authorization = 'Bearer key';
  expect(received).toMatchObject([
    { url: '/v1/payments', body: payment, headers: { authorization, 'idempotency-key': 'order-1' } },
    { url: '/v1/refunds', body: refund, headers: { authorization, 'idempotency-key': 'refund-1' } },
  ]);
});

test('a gateway that is not HTTPS is refused before anything is sent', () => {
  expect(() => httpPaymentGateway({ ...settings, url: 'http://pay.example' })).toThrow('https://');
});

test.each([
  ['http://pay.example/1', 'not HTTPS'],
  ['javascript://localhost/%0Aalert(1)', 'Invalid URL'],
])('the page address %s never reaches a shopper', async (pageUrl, cause) => {
  answer = { status: 200, body: { id: 'pay_1', url: pageUrl } };
  await expect(gateway.createPayment('order-1', payment)).rejects.toThrow(cause);
});

test('a refusal is a failure, and a redirect is not followed', async () => {
  answer = { status: 422 };
  await expect(gateway.refund('refund-1', refund)).rejects.toThrow('answered 422');
  answer = { status: 307, headers: { location: '/elsewhere' } };
  await expect(gateway.refund('refund-1', refund)).rejects.toThrow();
  expect(received.map((request) => request.url)).toEqual(['/v1/refunds', '/v1/refunds']);
});
