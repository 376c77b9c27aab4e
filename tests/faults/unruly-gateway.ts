import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';

/** A payment gateway with books of its own. It repeats, delays and reorders its callbacks, and loses answers. */
export async function startUnrulyGateway(deliver: (body: string, headers: () => object) => Promise<unknown>) {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const payments = new Map();
  const refunds = new Map();
  const callbacks = [];
  const app = Fastify();
  const keyOf = (request) => request.headers['idempotency-key'];
  const isLost = () => Math.random() < 0.05;

  app.post('/payments', async (request, reply) => {
    if (!payments.has(keyOf(request)))
      payments.set(keyOf(request), { ...request.body, id: randomUUID(), charged: false });
    const { id } = payments.get(keyOf(request));
    return isLost() ? reply.code(503).send() : { id, url: `https://gateway.example/${id}` };
  });
  // It checks nothing but the key, so that a refund sent twice would show in the books.
  app.post('/refunds', async (request, reply) => {
    refunds.set(keyOf(request), request.body);
    return reply.code(isLost() ? 503 : 200).send({});
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  function report(type, { id: paymentId, orderId, amount, currency }, withinMs) {
    const body = JSON.stringify({ type, data: { paymentId, orderId, amount, currency } });
    const id = randomUUID();
    const headers = () => {
      const now = new Date();
      return {
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(+now / 1000)),
        'webhook-signature': new Webhook(secret).sign(id, now, body),
      };
    };
    for (let copy = 0; copy < 2; copy += 1)
      callbacks.push(sleep(Math.random() * withinMs).then(() => deliver(body, headers)));
  }

  return {
    env: { PAYMENT_GATEWAY_URL: url, PAYMENT_API_KEY: 'key', PAYMENT_CALLBACK_SECRET: secret },
    payments,
    refunds,
    /** `story` is `pay`, `refuse`, `refuseThenPay` (in either order) or `payLate`. */
    act(orderId, story) {
      const payment = [...payments.values()].find((made) => made.orderId === orderId);
      payment.charged = story !== 'refuse';
      if (story.startsWith('refuse')) report('payment.failed', payment, 50);
      if (payment.charged) report('payment.succeeded', payment, story === 'payLate' ? 5000 : 50);
    },
    /** Answers how many callbacks there were, once the shop has acknowledged them all. */
    settled: async () => (await Promise.all(callbacks)).length,
    close: () => app.close(),
  };
}
